import { bisectRight, range } from "d3-array";
import { radarStops } from "@/theme";
import type { Instant } from "@/types";
import { isStale, MINUTE_MS } from "@/utils";
import { createSimulator } from "../simulation/createSimulator";
import { hashToUnit } from "../simulation/noise";
import { buildJsonResponse, type MockHandler, type MockRequest, type MockResponse } from "../types";
import { buildPngResponse, renderTile, sampleTexture, type Pixel } from "./renderTile";

const FRAME_COUNT = 13;
const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_ZOOM = 7;
const MAX_REQUESTS_PER_MINUTE = 100;

const TILE_PATH_PATTERN = /^(\/v2\/radar\/\w+)\/(256|512)\/(\d+)\/(\d+)\/(\d+)\/2\/[01]_[01]\.png$/;

const TRANSPARENT_PIXEL = [0, 0, 0, 0];
const NOTICE_PIXEL = [128, 128, 128, 255];
const RAIN_PIXELS: Pixel[] = [
  TRANSPARENT_PIXEL,
  ...radarStops.colors.map((color) => Buffer.from(`${color.slice(1)}ff`, "hex")),
];

/** RainViewer: the index at the base URL, and its frames' tiles. The rate limit follows `isQuotaEnforced`. */
export function createRadarHandler(): MockHandler {
  let requestTimes: Instant[] = [];
  return (request) => {
    requestTimes = requestTimes.filter((time) => !isStale(time, MINUTE_MS, request.now));
    if (request.controls.isQuotaEnforced && requestTimes.length >= MAX_REQUESTS_PER_MINUTE)
      return { status: 429, body: "Too Many Requests" };
    requestTimes.push(request.now);
    return request.path === "" ? buildIndexResponse(request) : buildTileResponse(request);
  };
}

function listFrames(now: Instant, frameCount: number): { time: number; path: string }[] {
  const newestIndex = Math.floor(now / FRAME_INTERVAL_MS);
  return range(newestIndex - frameCount + 1, newestIndex + 1).map((index) => ({
    time: (index * FRAME_INTERVAL_MS) / 1000,
    path: `/v2/radar/${hashToUnit(41, index).toString(16).slice(2)}`,
  }));
}

function buildIndexResponse({ now, baseUrl }: MockRequest): MockResponse {
  return buildJsonResponse({
    version: "2.0",
    generated: Math.floor(now / 1000),
    host: baseUrl,
    radar: { past: listFrames(now, FRAME_COUNT), nowcast: [] },
    satellite: { infrared: [] },
  });
}

function buildTileResponse(request: MockRequest): MockResponse {
  const [, framePath, ...numbers] = TILE_PATH_PATTERN.exec(request.path) ?? [];
  // A frame outlives its entry in the index, which a client can hold for minutes.
  const frame = listFrames(request.now, FRAME_COUNT + 1).find(({ path }) => path === framePath);
  if (!frame) return { status: 404, body: "Not found" };

  const [sideLength, z, x, y] = numbers.map(Number);
  const size = { width: sideLength, height: sideLength };
  // Grey stripes take the place of the provider's "zoom level not supported" image.
  if (z > MAX_ZOOM)
    return buildPngResponse(size, (column, row) =>
      (column + row) % 32 < 8 ? NOTICE_PIXEL : TRANSPARENT_PIXEL,
    );

  const time = frame.time * 1000;
  const tileWidth = 2 ** -z;
  return renderTile(size, {
    area: { left: x * tileWidth, top: y * tileWidth, width: tileWidth, height: tileWidth },
    sampleValue(coordinates) {
      const { precipMm } = createSimulator({ ...coordinates, elevationM: 0 }, request).getHour(time);
      return precipMm * 60 ** (sampleTexture(coordinates, time) - 0.15);
    },
    getPixel: (rateMmPerHour) => RAIN_PIXELS[bisectRight(radarStops.valuesMmPerHour, rateMmPerHour)],
  });
}
