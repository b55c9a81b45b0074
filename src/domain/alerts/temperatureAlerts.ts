import type { Forecast, ForecastDay, Instant, IsoDate } from "@/types";
import { addDays, getLocalDate, HOUR_MS, isStale } from "@/utils";
import { compareWithNormal, findPossibleRecords, type ClimateSummary, type PossibleRecord } from "../climate";

/** A forecast that could not be refreshed for this long raises no alert. */
const MAX_FORECAST_AGE_MS = 3 * HOUR_MS;

export interface AnomalyAlert {
  type: "warm" | "cold";
  date: IsoDate;
  anomalyC: number;
  day: ForecastDay;
}

export interface RecordAlert {
  type: PossibleRecord["kind"];
  date: IsoDate;
  record: PossibleRecord;
}

export type TemperatureAlert = AnomalyAlert | RecordAlert;

/** What makes two alerts of one site the same. */
export type AlertIdentity = Pick<TemperatureAlert, "type" | "date">;

export function canRaiseAlerts(forecast: Forecast, now: Instant): boolean {
  return !isStale(forecast.fetchedAt, MAX_FORECAST_AGE_MS, now);
}

export function listAnomalyAlerts(
  forecast: Forecast,
  summary: ClimateSummary,
  now: Instant,
  thresholdC: number,
): AnomalyAlert[] {
  return listTodayAndTomorrow(forecast, now).flatMap((day) => {
    const anomalyC = compareWithNormal(summary, day)?.anomalyC;
    if (anomalyC === undefined || Math.abs(anomalyC) < thresholdC) return [];
    return { type: anomalyC > 0 ? "warm" : "cold", date: day.date, anomalyC, day };
  });
}

export function listRecordAlerts(forecast: Forecast, summary: ClimateSummary, now: Instant): RecordAlert[] {
  return listTodayAndTomorrow(forecast, now).flatMap((day) =>
    findPossibleRecords(summary, day).map((record) => ({ type: record.kind, date: day.date, record })),
  );
}

export function excludeSentAlerts<Alert extends AlertIdentity>(
  alerts: Alert[],
  sentAlerts: AlertIdentity[],
): Alert[] {
  return alerts.filter(
    ({ type, date }) => !sentAlerts.some((sent) => sent.type === type && sent.date === date),
  );
}

function listTodayAndTomorrow(forecast: Forecast, now: Instant): ForecastDay[] {
  const today = getLocalDate(now, forecast.timezone);
  const dates = [today, addDays(today, 1)];
  return forecast.days.filter(({ date }) => dates.includes(date));
}
