import { greatest } from "d3-array";
import { dsvFormat } from "d3-dsv";
import { z } from "zod";
import { formatStationName } from "@/domain/stations";
import type { StationReading, WeatherStation } from "@/types/stations";
import { isPresent, mapInTimeSlices, roundTo, yieldToEventLoop } from "@/utils";
import { ProviderError } from "../../http";
import { convertWindSpeed } from "../convertWindSpeed";
import type { KeyedRequest } from "../keyedRequest";
import { buildRequest } from "./buildRequest";

const ZERO_CELSIUS_KELVIN = 273.15;

const numberCellSchema = z.string().min(1).pipe(z.coerce.number());

const stationRowSchema = z
  .object({
    Id_station: z.string().regex(/^\d{8}$/),
    Nom_usuel: z.string(),
    Latitude: numberCellSchema,
    Longitude: numberCellSchema,
    Altitude: numberCellSchema.nullable().catch(null),
  })
  .transform((row): WeatherStation => ({
    stationId: row.Id_station,
    name: formatStationName(row.Nom_usuel),
    lat: row.Latitude,
    lon: row.Longitude,
    elevationM: row.Altitude,
  }));

const readingRowSchema = z.object({
  validity_time: z.iso.datetime({ offset: true }),
  /** Kelvin. */
  t: z.number().nullable(),
  ff: z.number().nullable(),
  /** Pa. */
  pmer: z.number().nullable(),
});

export function fetchMeteoFranceStations(request: KeyedRequest): Promise<WeatherStation[]> {
  return request.http.getText({
    ...buildRequest(request, "/DPObs/v2/liste-stations"),
    parse: parseMeteoFranceStations,
  });
}

/** Returns null for a station without a recent temperature. */
export function fetchMeteoFranceReading(
  request: KeyedRequest,
  stationId: string,
): Promise<StationReading | null> {
  return request.http.getJson({
    ...buildRequest(request, "/DPObs/v2/station/infrahoraire-6m"),
    params: { id_station: stationId, format: "json" },
    parse: parseMeteoFranceReading,
  });
}

/** Lists the stations that have coordinates. */
export async function parseMeteoFranceStations(csv: string): Promise<WeatherStation[]> {
  // Trimming also removes a byte order mark.
  const rows = dsvFormat(";").parse(csv.trim());
  await yieldToEventLoop();
  const stations = (await mapInTimeSlices(rows, (row) => stationRowSchema.safeParse(row).data)).filter(
    isPresent,
  );
  // The list is kept for a month, so one that is cut before its last column must not pass.
  if (stations.length === 0 || !rows.at(-1)?.Pack) throw new ProviderError("meteoFrance", "invalidResponse");
  return stations;
}

export function parseMeteoFranceReading(body: unknown): StationReading | null {
  const readings = z
    .array(readingRowSchema)
    .parse(body)
    .flatMap(({ validity_time, t, ff, pmer }) => {
      if (t === null) return [];
      return {
        time: Date.parse(validity_time),
        tempC: roundTo(t - ZERO_CELSIUS_KELVIN, 1),
        windKmh: convertWindSpeed(ff),
        pressureHPa: isPresent(pmer) ? pmer / 100 : null,
      };
    });
  return greatest(readings, ({ time }) => time) ?? null;
}
