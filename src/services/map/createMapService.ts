import { buildTileUrl, listVisibleTiles, type Grid, type GridWindow, type Viewport } from "@/domain/map";
import type { CoreServices } from "../createCoreServices";
import {
  fetchRadarFrames,
  fetchSatelliteImage,
  RADAR_MAX_ZOOM,
  type RadarFrame,
  type SatelliteImage,
} from "../providers/tiles";
import { createGridLoader } from "./createGridLoader";
import { createTileLimiter } from "./createTileLimiter";

export interface MapService {
  /** Requests only the points that are not cached. */
  loadGrid(gridWindow: GridWindow, signal?: AbortSignal): Promise<Grid>;
  /** Returns every second frame, ending with the newest, which halves the tiles of an animation. */
  loadRadarFrames(): Promise<RadarFrame[]>;
  /** Resolves when the map can load the tiles of `frame` within the provider's rate limit. */
  reserveRadarTiles(frame: RadarFrame, viewport: Viewport, signal?: AbortSignal): Promise<void>;
  loadSatelliteImage(): Promise<SatelliteImage>;
}

export function createMapService({ adapters, clock, http, openMeteo }: CoreServices): MapService {
  const reserveTiles = createTileLimiter(clock);
  return {
    loadGrid: createGridLoader(openMeteo, clock),

    async loadRadarFrames() {
      const frames = await fetchRadarFrames(http);
      return frames.filter((_, index) => (frames.length - 1 - index) % 2 === 0);
    },

    reserveRadarTiles: ({ urlTemplate }, viewport, signal) =>
      reserveTiles(
        listVisibleTiles(viewport, RADAR_MAX_ZOOM).map((tile) => buildTileUrl(urlTemplate, tile)),
        signal,
      ),

    loadSatelliteImage: () => fetchSatelliteImage(http, adapters.network.endpoints),
  };
}
