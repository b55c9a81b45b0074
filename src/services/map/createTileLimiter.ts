import QuickLRU from "quick-lru";
import type { Clock, Instant } from "@/types";
import { isStale, MINUTE_MS } from "@/utils";
import { ProviderError } from "../http";

/** RainViewer allows 100. The rest is for the index, the probe and tiles that pass by during a pan. */
const MAX_TILES_PER_MINUTE = 85;
const REMEMBERED_TILE_COUNT = 500;

/**
 * Returns a function that waits until the tiles at `urls` fit the rate limit, and counts them.
 * The native map does the loading. It caches each tile, so a URL counts only once.
 */
export function createTileLimiter(clock: Clock): (urls: string[], signal?: AbortSignal) => Promise<void> {
  const requestTimes = new QuickLRU<string, Instant>({ maxSize: REMEMBERED_TILE_COUNT });

  return async function reserveTiles(urls, signal) {
    if (signal?.aborted) throw new ProviderError("radar", "cancelled");
    const now = clock.now();
    const newUrls = urls.filter((url) => !requestTimes.has(url));
    const recentTimes = [...requestTimes.values()].filter((time) => !isStale(time, MINUTE_MS, now));
    if (recentTimes.length > 0 && recentTimes.length + newUrls.length > MAX_TILES_PER_MINUTE) {
      await clock.sleep(Math.min(...recentTimes) + MINUTE_MS - now);
      await reserveTiles(urls, signal);
      return;
    }
    for (const url of newUrls) requestTimes.set(url, now);
  };
}
