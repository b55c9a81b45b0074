import type { IsoDate } from "@/types";
import { addDays, getLocalDate, getUtcDate, getUtcOffsetMs, isKnownTimeZone, resolveTimeZone } from "@/utils";
import { findNearestCity } from "../cities";
import type { SimulatedLocation } from "../simulation/simulateDay";
import type { MockRequest } from "../types";

const CITY_RADIUS_KM = 15;
const TIME_ZONE_RADIUS_KM = 500;

/** Becomes a 400 response with the message as its `reason`. */
export class QueryError extends Error {}

export interface DateLimits {
  defaultForecastDayCount: number;
  getDateRange(utcDate: IsoDate): [IsoDate, IsoDate];
}

export interface QueryLocation extends SimulatedLocation {
  timezone: string;
  /** The offset at request time, which applies to the whole response. */
  utcOffsetMs: number;
  startDate: IsoDate;
  endDate: IsoDate;
}

export function splitList(list: string | undefined): string[] {
  return list ? list.split(",") : [];
}

export function parseLocations(request: MockRequest, limits: DateLimits): QueryLocation[] {
  const { query, now } = request;
  const longitudes = splitList(query.longitude).map(Number);
  const elevations = splitList(query.elevation).map(Number);
  if (!query.latitude) throw new QueryError("Parameter 'latitude' is required");

  return splitList(query.latitude).map((latitude, index) => {
    const coordinates = { lat: Number(latitude), lon: longitudes[index] };
    if (!(Math.abs(coordinates.lat) <= 90))
      throw new QueryError(`Latitude must be in range of -90 to 90°. Given: ${coordinates.lat}.`);
    if (!(Math.abs(coordinates.lon) <= 180))
      throw new QueryError(`Longitude must be in range of -180 to 180°. Given: ${coordinates.lon}.`);
    const timezone =
      query.timezone === "auto"
        ? resolveTimeZone(findNearestCity(coordinates, TIME_ZONE_RADIUS_KM)?.timezone, coordinates.lon)
        : (query.timezone ?? "GMT");
    if (!isKnownTimeZone(timezone)) throw new QueryError("Invalid timezone");
    const elevationM = (elevations[index] ?? findNearestCity(coordinates, CITY_RADIUS_KM)?.elevationM) || 0;
    return {
      ...coordinates,
      elevationM,
      timezone,
      utcOffsetMs: getUtcOffsetMs(now, timezone),
      ...parseDates(request, timezone, limits),
    };
  });
}

function parseDates(
  { query, now }: MockRequest,
  timezone: string,
  limits: DateLimits,
): Pick<QueryLocation, "startDate" | "endDate"> {
  const {
    start_date: startDate,
    end_date: endDate,
    past_days: pastDays,
    forecast_days: forecastDays,
  } = query;
  const [minDate, maxDate] = limits.getDateRange(getUtcDate(now));

  function assertInRange(name: string, date: IsoDate): void {
    if (date < minDate || date > maxDate)
      throw new QueryError(`Parameter '${name}' is out of allowed range from ${minDate} to ${maxDate}`);
  }

  if (startDate && endDate) {
    if (pastDays ?? forecastDays)
      throw new QueryError("Parameter 'past_days' is mutually exclusive with 'start_date' and 'end_date'");
    if (endDate < startDate) throw new QueryError("End-date must be larger or equals than start-date");
    assertInRange("start_date", startDate);
    assertInRange("end_date", endDate);
    return { startDate, endDate };
  }
  const [startOffset, endOffset] = [
    -Number(pastDays ?? 0),
    Number(forecastDays ?? limits.defaultForecastDayCount) - 1,
  ];
  assertInRange("past_days", addDays(getUtcDate(now), startOffset));
  assertInRange("forecast_days", addDays(getUtcDate(now), endOffset));
  const today = getLocalDate(now, timezone);
  return { startDate: addDays(today, startOffset), endDate: addDays(today, endOffset) };
}
