import type { Unsubscribe } from "@/types";

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Returns a function that starts `operation`, or joins the one in flight under the same `key`. */
export function createSingleFlight<T>(): (key: string, operation: () => Promise<T>) => Promise<T> {
  const inFlight = new Map<string, Promise<T>>();
  return (key, operation) => {
    const promise = inFlight.get(key) ?? operation().finally(() => inFlight.delete(key));
    inFlight.set(key, promise);
    return promise;
  };
}

/** Ends the current JavaScript task, so that touches and frames are handled during a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Rejects when `promise` has not settled within `timeoutMs`. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
