import { airQualityHourSchema, type AirQualityHour } from "@/types/airQuality";
import { HOUR_MS } from "@/utils";

const EMPTY_HOUR = Object.fromEntries(Object.keys(airQualityHourSchema.shape).map((field) => [field, null]));

/** Builds consecutive hours from `startTime`. A field that `values` leaves out is null. */
export function buildAirHours(startTime: string, values: Partial<AirQualityHour>[]): AirQualityHour[] {
  return values.map(
    (fields, index) =>
      ({ ...EMPTY_HOUR, ...fields, time: Date.parse(startTime) + index * HOUR_MS }) as AirQualityHour,
  );
}
