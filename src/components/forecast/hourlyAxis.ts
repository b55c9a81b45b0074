import { capitalizeText, type Formatter } from "@/i18n";
import type { ForecastHour, Instant } from "@/types";
import { getLocalDate, getLocalHour, HOUR_MS } from "@/utils";
import type { ChartTick } from "../charts";

const NOON_HOUR = 12;
const HOUR_TICK_STEP = 6;

export interface HourlySeries {
  hours: ForecastHour[];
  now: Instant;
  timezone: string;
}

export function findNowIndex({ hours, now }: HourlySeries): number {
  return hours.findIndex(({ time }) => now < time + HOUR_MS);
}

/** Labels every sixth hour, and each midnight with its weekday. */
export function listHourTicks({ hours, timezone }: HourlySeries, display: Formatter): ChartTick[] {
  return hours.flatMap(({ time }, index) => {
    const localHour = getLocalHour(time, timezone);
    if (localHour === 0) return [{ index, label: formatWeekday(time, timezone, display) }];
    return localHour % HOUR_TICK_STEP === 0 ? [{ index, label: display.formatHour(time, timezone) }] : [];
  });
}

/** Labels the middle of each day with its weekday. */
export function listWeekdayTicks({ hours, timezone }: HourlySeries, display: Formatter): ChartTick[] {
  return hours.flatMap(({ time }, index) =>
    getLocalHour(time, timezone) === NOON_HOUR
      ? [{ index, label: formatWeekday(time, timezone, display) }]
      : [],
  );
}

function formatWeekday(time: Instant, timezone: string, display: Formatter): string {
  return capitalizeText(display.formatDate(getLocalDate(time, timezone), "weekdayShort"));
}
