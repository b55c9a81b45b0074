import { difference, sum } from "d3-array";
import { buildTileUrl, listVisibleTiles, type Viewport } from "@/domain/map";
import type { Adapters, Instant } from "@/types";
import { isStale, MINUTE_MS } from "@/utils";
import { ProviderError } from "../http";
import { RADAR_MAX_ZOOM, type RadarFrame } from "../providers/tiles";

/** RainViewer allows 100. The rest is for the index, the probe and tiles that pass by during a pan. */
const MAX_TILES_PER_MINUTE = 85;

/** The native map downloads the tiles and reports nothing, so the limiter counts what each frame will need. */
export interface RadarLimiter {
  /** Resolves when the map can show `frame` within the provider's rate limit. */
  reserveRadarTiles(frame: RadarFrame, viewport: Viewport, signal?: AbortSignal): Promise<void>;
  /** Records that the map has dropped every frame, so that their tiles count again. */
  releaseRadarTiles(): void;
}

export function createRadarLimiter({ clock, map }: Pick<Adapters, "clock" | "map">): RadarLimiter {
  let charges: { time: Instant; tileCount: number }[] = [];
  /** The frames that the map holds. The last one is visible. */
  let loadedFrames: { urlTemplate: string; viewportKey: string; tileUrls: string[] }[] = [];

  async function chargeTiles(tileCount: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) throw new ProviderError("radar", "cancelled");
    const now = clock.now();
    charges = charges.filter(({ time }) => !isStale(time, MINUTE_MS, now));
    const chargedCount = sum(charges, (charge) => charge.tileCount);
    if (chargedCount > 0 && chargedCount + tileCount > MAX_TILES_PER_MINUTE) {
      await clock.sleep(charges[0].time + MINUTE_MS - now);
      await chargeTiles(tileCount, signal);
    } else {
      charges.push({ time: now, tileCount });
    }
  }

  return {
    async reserveRadarTiles({ urlTemplate }, viewport, signal) {
      const tileUrls = listVisibleTiles(viewport, RADAR_MAX_ZOOM).map((tile) =>
        buildTileUrl(urlTemplate, tile),
      );
      const newTileCount = difference(tileUrls, ...loadedFrames.map((frame) => frame.tileUrls)).size;
      await chargeTiles(newTileCount, signal);

      const viewportKey = JSON.stringify(viewport);
      const keptFrames = loadedFrames.filter(
        (frame) =>
          map.keepsShownFrames && frame.viewportKey === viewportKey && frame.urlTemplate !== urlTemplate,
      );
      loadedFrames = [...keptFrames, { urlTemplate, viewportKey, tileUrls }];
    },

    releaseRadarTiles() {
      loadedFrames = [];
    },
  };
}
