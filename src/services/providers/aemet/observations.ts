import { greatest } from "d3-array";
import { decode } from "iso-8859-15";
import { z } from "zod";
import { formatStationName } from "@/domain/stations";
import type { StationReading, WeatherStation } from "@/types/stations";
import { yieldToEventLoop } from "@/utils";
import { isProviderError } from "../../http";
import { convertWindSpeed } from "../convertWindSpeed";
import type { KeyedRequest } from "../keyedRequest";
import { fetchAemetData } from "./transport";

const DECODING_CHUNK_BYTES = 50_000;
const VALIDATION_CHUNK_ROW_COUNT = 500;

const stationRowSchema = z.object({
  idema: z.string().regex(/^\w+$/),
  ubi: z.string(),
  lat: z.number(),
  lon: z.number(),
  alt: z.number(),
  ta: z.number().optional(),
});

const readingRowSchema = z.object({
  // UTC, with the offset "+0000" or with none.
  fint: z
    .string()
    .transform((text) => Date.parse(`${text.slice(0, 19)}Z`))
    .pipe(z.number()),
  ta: z.number().optional(),
  vv: z.number().optional(),
  /** The wind of an ultrasonic sensor. */
  vvu: z.number().optional(),
  pres_nmar: z.number().optional(),
});

/** Downloads the last 12 hours of every station, about 3.6 MB, because AEMET has no list of reporting stations. */
export function fetchAemetStations(request: KeyedRequest): Promise<WeatherStation[]> {
  return fetchAemetData(request, "/observacion/convencional/todas", parseAemetStations);
}

/** Returns null for a station without a recent temperature. */
export async function fetchAemetReading(
  request: KeyedRequest,
  stationId: string,
): Promise<StationReading | null> {
  try {
    return await fetchAemetData(
      request,
      `/observacion/convencional/datos/estacion/${stationId}`,
      parseAemetReading,
    );
  } catch (error) {
    if (isProviderError(error, "notFound")) return null;
    throw error;
  }
}

/** Lists the stations that report a temperature. */
export async function parseAemetStations(bytes: Uint8Array): Promise<WeatherStation[]> {
  let text = "";
  for (let start = 0; start < bytes.length; start += DECODING_CHUNK_BYTES) {
    text += decode(bytes.subarray(start, start + DECODING_CHUNK_BYTES));
    await yieldToEventLoop();
  }
  const rows = z.array(z.unknown()).min(1).parse(JSON.parse(text));
  const stations = new Map<string, WeatherStation>();
  for (const [index, row] of rows.entries()) {
    if (index % VALIDATION_CHUNK_ROW_COUNT === 0) await yieldToEventLoop();
    const { idema, ubi, lat, lon, alt, ta } = stationRowSchema.parse(row);
    if (ta !== undefined && !stations.has(idema))
      stations.set(idema, { stationId: idema, name: formatStationName(ubi), lat, lon, elevationM: alt });
  }
  return [...stations.values()];
}

export function parseAemetReading(bytes: Uint8Array): StationReading | null {
  const readings = z
    .array(readingRowSchema)
    .parse(JSON.parse(decode(bytes)))
    .flatMap(({ fint, ta, vv, vvu, pres_nmar }) =>
      ta === undefined
        ? []
        : { time: fint, tempC: ta, windKmh: convertWindSpeed(vv ?? vvu), pressureHPa: pres_nmar ?? null },
    );
  return greatest(readings, ({ time }) => time) ?? null;
}
