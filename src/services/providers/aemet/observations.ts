import { greatest, range } from "d3-array";
import { decode } from "iso-8859-15";
import { z } from "zod";
import { formatStationName } from "@/domain/stations";
import type { StationReading, WeatherStation } from "@/types/stations";
import { isPresent, mapInTimeSlices } from "@/utils";
import { isProviderError, ProviderError } from "../../http";
import { convertWindSpeed } from "../convertWindSpeed";
import type { KeyedRequest } from "../keyedRequest";
import { fetchAemetData } from "./transport";

const DECODING_CHUNK_BYTES = 50_000;

const stationRowSchema = z.object({
  idema: z.string().regex(/^\w+$/),
  ubi: z.string(),
  lat: z.number(),
  lon: z.number(),
  alt: z.number(),
  ta: z.number(),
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

/** Lists the stations that report a temperature. Each has one row per hour. */
export async function parseAemetStations(bytes: Uint8Array): Promise<WeatherStation[]> {
  const textChunks = await mapInTimeSlices(range(0, bytes.length, DECODING_CHUNK_BYTES), (start) =>
    decode(bytes.subarray(start, start + DECODING_CHUNK_BYTES)),
  );
  const rawRows = z.array(z.unknown()).parse(JSON.parse(textChunks.join("")));
  const rows = await mapInTimeSlices(rawRows, (row) => stationRowSchema.safeParse(row).data);
  const rowsById = new Map(rows.filter(isPresent).map((row) => [row.idema, row]));
  if (rowsById.size === 0) throw new ProviderError("aemet", "invalidResponse");
  return mapInTimeSlices([...rowsById.values()], ({ idema, ubi, lat, lon, alt }) => ({
    stationId: idema,
    name: formatStationName(ubi),
    lat,
    lon,
    elevationM: alt,
  }));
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
