import type { Grid, GridWindow } from "@/domain/map";
import type { CoreServices } from "../createCoreServices";
import {
  fetchRadarFrames,
  fetchSatelliteImage,
  type RadarFrame,
  type SatelliteImage,
} from "../providers/tiles";
import { createGridLoader } from "./createGridLoader";
import { createRadarLimiter, type RadarLimiter } from "./createRadarLimiter";

/** With a phone's 12 tiles, the newest frame and one run of the animation fit a minute's rate limit. */
const RADAR_FRAME_COUNT = 6;

export interface MapService extends RadarLimiter {
  /** Requests only the points that are not cached. */
  loadGrid(gridWindow: GridWindow, signal?: AbortSignal): Promise<Grid>;
  /** Returns every second frame, ending with the newest. */
  loadRadarFrames(): Promise<RadarFrame[]>;
  loadSatelliteImage(): Promise<SatelliteImage>;
}

export function createMapService({ adapters, clock, http, openMeteo }: CoreServices): MapService {
  return {
    ...createRadarLimiter(adapters),
    loadGrid: createGridLoader(openMeteo, clock),
    loadSatelliteImage: () => fetchSatelliteImage(http, adapters.network.endpoints),

    async loadRadarFrames() {
      const frames = await fetchRadarFrames(http);
      return frames.filter((_, index) => (frames.length - 1 - index) % 2 === 0).slice(-RADAR_FRAME_COUNT);
    },
  };
}
