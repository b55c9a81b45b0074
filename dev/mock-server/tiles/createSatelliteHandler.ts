import { z } from "zod";
import { clampValue, HOUR_MS } from "@/utils";
import { createSimulator } from "../simulation/createSimulator";
import type { MockHandler, MockResponse } from "../types";
import { renderTile, sampleTexture } from "./renderTile";
import { WORLD_SIZE_M } from "./worldSize";

const LAYER_NAME = "mumi:worldcloudmap_ir108";
const IMAGE_INTERVAL_MS = 3 * HOUR_MS;

const sideLengthSchema = z.coerce.number().int().min(1).max(1024);
const metresSchema = z.coerce.number<string>();

const getMapSchema = z.object({
  service: z.literal("WMS"),
  request: z.literal("GetMap"),
  crs: z.literal("EPSG:3857"),
  // The dev entry's endpoint names no layer.
  layers: z.literal(LAYER_NAME).optional(),
  bbox: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.tuple([metresSchema, metresSchema, metresSchema, metresSchema])),
  width: sideLengthSchema,
  height: sideLengthSchema,
  time: z.iso.datetime().optional(),
});

/** EUMETView's WMS: opaque greyscale infrared images, and errors as XML with status 200. */
export function createSatelliteHandler(): MockHandler {
  return (request) => {
    const { data: query, error } = getMapSchema.safeParse(request.query);
    if (error) return buildServiceException(String(error.issues[0].path[0]));

    const [minX, minY, maxX, maxY] = query.bbox.map((metres) => metres / WORLD_SIZE_M);
    const time = query.time ? Date.parse(query.time) : request.now - (request.now % IMAGE_INTERVAL_MS);
    const response = renderTile(query, {
      area: { left: minX + 0.5, top: 0.5 - maxY, width: maxX - minX, height: maxY - minY },
      sampleValue(coordinates) {
        const { cloudPercent } = createSimulator({ ...coordinates, elevationM: 0 }, request).getHour(time);
        return cloudPercent * (0.75 + sampleTexture(coordinates, time));
      },
      getPixel(cloudPercent) {
        const brightness = clampValue(2.55 * cloudPercent, 0, 255);
        return [brightness, brightness, brightness, 255];
      },
    });
    if (query.time) return response;
    const warning = `99 Default value used: time=${new Date(time).toISOString()} ISO8601 (${LAYER_NAME})`;
    return { ...response, headers: { ...response.headers, warning, "cache-control": "no-store" } };
  };
}

function buildServiceException(parameterName: string): MockResponse {
  const code = parameterName === "layers" ? "LayerNotDefined" : "InvalidParameterValue";
  return {
    status: 200,
    headers: { "content-type": "text/xml" },
    body:
      '<?xml version="1.0" encoding="UTF-8"?><ServiceExceptionReport version="1.3.0">' +
      `<ServiceException code="${code}" locator="${parameterName}"/></ServiceExceptionReport>`,
  };
}
