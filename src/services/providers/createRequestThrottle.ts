import { Mutex } from "async-mutex";
import type { Clock } from "@/types";

/** 30 requests a minute. AEMET allows 40 but blocks a burst of about 10; OpenAQ and Météo-France allow 50 or more. */
const REQUEST_INTERVAL_MS = 2_000;

interface RequestThrottle {
  /** Resolves when the caller may send its request: at once, or an interval after the previous caller. */
  waitForInterval(): Promise<void>;
  /** Makes the next caller wait until at least `durationMs` from now. */
  extendInterval(durationMs: number): void;
}

/** Spaces out the requests that use the user's own key, because a provider can block or ban it. */
export function createRequestThrottle(clock: Clock): RequestThrottle {
  const lock = new Mutex();
  let interval = { start: 0, durationMs: 0 };
  return {
    waitForInterval: () =>
      lock.runExclusive(async () => {
        // The elapsed time is negative after the device clock was set back.
        const elapsedMs = Math.max(0, clock.now() - interval.start);
        if (elapsedMs < interval.durationMs) await clock.sleep(interval.durationMs - elapsedMs);
        interval = { start: clock.now(), durationMs: REQUEST_INTERVAL_MS };
      }),

    extendInterval(durationMs) {
      interval = { start: clock.now(), durationMs: Math.max(durationMs, REQUEST_INTERVAL_MS) };
    },
  };
}
