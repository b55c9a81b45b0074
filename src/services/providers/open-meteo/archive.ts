import type { Instant, IsoDate, WeatherLocation } from "@/types";
import { countDaysBetween, getFixedOffsetZone, getUtcDate, getUtcOffsetMs, getYear, HOUR_MS } from "@/utils";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import type { RequestPriority } from "./rateLimiter";

interface ArchiveRequest<Result> {
  location: WeatherLocation;
  startDate: IsoDate;
  endDate: IsoDate;
  dailyVariables: readonly string[];
  priority: RequestPriority;
  now: Instant;
  signal?: AbortSignal;
  parse(body: unknown): Result;
}

/**
 * Returns the fixed zone of the location's standard time. With an IANA zone the provider applies the
 * offset at request time, so that a summer and a winter download would split the days differently.
 */
export function getArchiveTimeZone(timezone: string, now: Instant): string {
  const year = getYear(getUtcDate(now));
  const offsetsMs = [`${year}-01-01`, `${year}-07-01`].map((date) =>
    getUtcOffsetMs(Date.parse(date), timezone),
  );
  return getFixedOffsetZone(Math.trunc(Math.min(...offsetsMs) / HOUR_MS));
}

/** Requests daily ERA5 values. Its last 5 or 6 days are null. */
export function fetchArchive<Result>(
  client: OpenMeteoClient,
  request: ArchiveRequest<Result>,
): Promise<Result> {
  const { location, startDate, dailyVariables, priority, now, signal, parse } = request;
  // East of Greenwich the local date can be past the UTC date, which the provider rejects.
  const endDate = request.endDate < getUtcDate(now) ? request.endDate : getUtcDate(now);
  return client.sendRequest({
    api: "archive",
    priority,
    dayCount: countDaysBetween(startDate, endDate) + 1,
    signal,
    params: {
      ...buildLocationParams(location),
      timezone: getArchiveTimeZone(location.timezone, now),
      models: "era5",
      start_date: startDate,
      end_date: endDate,
      daily: dailyVariables.join(),
    },
    parse,
  });
}
