import { greatest } from "d3-array";
import { decode } from "iso-8859-15";
import { z } from "zod";
import { formatStationName } from "@/domain/stations";
import type { StationReading, WeatherStation } from "@/types/stations";
import { mapInTimeSlices, yieldToEventLoop } from "@/utils";
import { isProviderError, ProviderError } from "../../http";
import { convertWindSpeed } from "../convertWindSpeed";
import type { KeyedRequest } from "../keyedRequest";
import { fetchAemetData } from "./transport";
import { visitJsonRows } from "./visitJsonRows";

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
  const rowsById = new Map<string, z.infer<typeof stationRowSchema>>();
  await visitJsonRows(bytes, (rawRow) => {
    const row = stationRowSchema.safeParse(rawRow).data;
    if (row) rowsById.set(row.idema, row);
  });
  if (rowsById.size === 0) throw new ProviderError("aemet", "invalidResponse");
  await yieldToEventLoop();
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
