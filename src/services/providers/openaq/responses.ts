import { z } from "zod";
import { getMicrogramsPerUnit } from "@/domain/air-quality";
import type { Measurement } from "@/types";
import { POLLUTANTS, type AirStationListing, type Pollutant, type SensorAggregate } from "@/types/airQuality";
import { isPresent } from "@/utils";

/** Reads `local`, because east of Greenwich the `utc` form of midnight falls on the previous day or year. */
const localDateSchema = z.object({ local: z.string() }).transform(({ local }) => local.slice(0, 10));

const parameterSchema = z.object({ name: z.string(), units: z.string() });

const locationsSchema = z.object({
  results: z.array(
    z.object({
      id: z.int(),
      name: z.string().nullish(),
      locality: z.string().nullish(),
      provider: z.object({ name: z.string() }),
      coordinates: z.object({ latitude: z.number(), longitude: z.number() }),
      sensors: z.array(z.object({ id: z.int(), parameter: parameterSchema })),
      datetimeFirst: localDateSchema.nullish(),
      datetimeLast: localDateSchema.nullish(),
    }),
  ),
});

const aggregatesSchema = z.object({
  results: z.array(
    z.object({
      value: z.number().nullable(),
      parameter: parameterSchema,
      period: z.object({ datetimeFrom: localDateSchema }),
      summary: z.object({ max: z.number().nullish() }).nullish(),
      coverage: z.object({ percentComplete: z.number() }).nullish(),
    }),
  ),
});

/** Returns null for a parameter that the app does not show, or whose unit it cannot convert. */
function resolveParameter({
  name,
  units,
}: z.infer<typeof parameterSchema>): { pollutant: Pollutant; microgramsPerUnit: number } | null {
  const pollutant = POLLUTANTS.find((candidate) => candidate === name);
  const microgramsPerUnit = pollutant && getMicrogramsPerUnit(pollutant, units);
  return pollutant && microgramsPerUnit ? { pollutant, microgramsPerUnit } : null;
}

export function parseStationListings(body: unknown): AirStationListing[] {
  return locationsSchema.parse(body).results.map((location) => ({
    id: location.id,
    name: location.name ?? location.locality ?? null,
    providerName: location.provider.name,
    lat: location.coordinates.latitude,
    lon: location.coordinates.longitude,
    firstDate: location.datetimeFirst ?? null,
    lastDate: location.datetimeLast ?? null,
    sensorIds: location.sensors.filter(({ parameter }) => resolveParameter(parameter)).map(({ id }) => id),
  }));
}

export function parseSensorAggregates(body: unknown, sensorId: number): SensorAggregate[] {
  return aggregatesSchema.parse(body).results.flatMap((row) => {
    const parameter = resolveParameter(row.parameter);
    if (!parameter) return [];
    const convertValue = (value: Measurement | undefined): Measurement =>
      isPresent(value) ? value * parameter.microgramsPerUnit : null;
    return {
      sensorId,
      pollutant: parameter.pollutant,
      date: row.period.datetimeFrom,
      mean: convertValue(row.value),
      max: convertValue(row.summary?.max),
      percentComplete: row.coverage?.percentComplete ?? 0,
    };
  });
}
