import { Mutex } from "async-mutex";
import QuickLRU from "quick-lru";
import {
  GRID_HOUR_COUNT,
  listGridCoordinates,
  type Grid,
  type GridPoint,
  type GridWindow,
} from "@/domain/map";
import { buildSiteId } from "@/domain/places";
import type { Clock, Coordinates, Instant } from "@/types";
import { HOUR_MS, isPresent, isStale } from "@/utils";
import { ProviderError } from "../http";
import type { OpenMeteoClient } from "../providers/open-meteo";
import { fetchGridPoints } from "../providers/open-meteo/grid";

const POINT_MAX_AGE_MS = HOUR_MS;
const CACHED_POINT_COUNT = 1_000;

/** The cache is in memory only: the map is off when offline, and the areas viewed leave no record. */
export function createGridLoader(
  openMeteo: OpenMeteoClient,
  clock: Clock,
): (gridWindow: GridWindow, signal?: AbortSignal) => Promise<Grid> {
  const cache = new QuickLRU<string, GridPoint & { fetchedAt: Instant }>({ maxSize: CACHED_POINT_COUNT });
  // One load at a time, so that overlapping windows never request a point twice.
  const lock = new Mutex();

  // A request is charged once it is sent, so it is never aborted: its points serve the next window.
  async function downloadPoints(coordinates: Coordinates[], now: Instant): Promise<void> {
    const endTime = now + POINT_MAX_AGE_MS + GRID_HOUR_COUNT * HOUR_MS;
    const points = await fetchGridPoints(openMeteo, { coordinates, startTime: now, endTime });
    points.forEach((point, index) =>
      cache.set(buildSiteId(coordinates[index]), { ...point, fetchedAt: now }),
    );
  }

  return (gridWindow, signal) =>
    lock.runExclusive(async () => {
      if (signal?.aborted) throw new ProviderError("forecast", "cancelled");
      const now = clock.now();
      const coordinates = listGridCoordinates(gridWindow);
      const staleCoordinates = coordinates.filter((position) =>
        isStale(cache.get(buildSiteId(position))?.fetchedAt, POINT_MAX_AGE_MS, now),
      );
      if (staleCoordinates.length > 0) await downloadPoints(staleCoordinates, now);
      const points = coordinates.map((position) => cache.get(buildSiteId(position))).filter(isPresent);
      return { ...gridWindow, points };
    });
}
