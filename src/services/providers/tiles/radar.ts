import { sort } from "d3-array";
import { z } from "zod";
import { buildTileUrl, TILE_SIZE } from "@/domain/map";
import type { Instant } from "@/types";
import type { HttpClient } from "../../http";
import { probeTile } from "./probeTile";

/** Above this zoom the provider sends a notice instead of radar. */
export const RADAR_MAX_ZOOM = 7;

/** Colour scheme 2, smoothed, and snow in the colours of rain, so that one legend explains every pixel. */
const TILE_OPTIONS = "2/1_0.png";

const indexSchema = z.object({
  host: z.string(),
  // A path is an opaque hash. Its leading slash keeps every frame on `host`.
  radar: z.object({ past: z.array(z.object({ time: z.number(), path: z.string().startsWith("/") })).min(1) }),
});

export interface RadarFrame {
  time: Instant;
  urlTemplate: string;
}

/** Parses an index in RainViewer's format. Returns its frames from the oldest to the newest. */
export function parseRadarIndex(body: unknown): RadarFrame[] {
  const { host, radar } = indexSchema.parse(body);
  return sort(radar.past, (frame) => frame.time).map(({ time, path }) => ({
    time: time * 1000,
    urlTemplate: `${host}${path}/${TILE_SIZE}/{z}/{x}/{y}/${TILE_OPTIONS}`,
  }));
}

export async function fetchRadarFrames(http: HttpClient): Promise<RadarFrame[]> {
  const frames = await http.getJson({ providerId: "radar", url: "", parse: parseRadarIndex });
  await probeTile(http, "radar", buildTileUrl(frames[frames.length - 1].urlTemplate, { x: 0, y: 0, z: 0 }));
  return frames;
}
