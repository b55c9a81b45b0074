import type { Clock, Instant } from "@/types";
import { createSingleFlight, isStale } from "@/utils";

type SharedDownload<T> = (key: string, maxAgeMs: number, download: () => Promise<T>) => Promise<T>;

/** Lets several sites use one download: the one in flight under `key`, or a result younger than `maxAgeMs`. */
export function createSharedDownload<T>(clock: Clock): SharedDownload<T> {
  const results = new Map<string, { fetchedAt: Instant; value: T }>();
  const joinOrStart = createSingleFlight<T>();
  return async (key, maxAgeMs, download) => {
    const result = results.get(key);
    if (result && !isStale(result.fetchedAt, maxAgeMs, clock.now())) return result.value;
    const value = await joinOrStart(key, download);
    results.set(key, { fetchedAt: clock.now(), value });
    return value;
  };
}
