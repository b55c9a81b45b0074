import { greatest } from "d3-array";
import { subtractMeasurements } from "@/utils";
import type { DayOutlook } from "./dayOutlook";
import { isPrecipitation } from "./skyState";

/** Today and six more days, so that a weekday names one date. */
const WEEK_DAY_COUNT = 7;
const MIN_TREND_C = 3;

interface HighTrend {
  direction: "rising" | "falling" | "steady";
  /** The day whose high differs most from today's, or today when the trend is steady. */
  day: DayOutlook;
}

export interface WeekSummary {
  firstWetDay: DayOutlook | null;
  wettestDay: DayOutlook | null;
  /** Every day of the week has a rain amount, and none is wet. */
  isDry: boolean;
  trend: HighTrend | null;
}

export function summarizeWeek(days: DayOutlook[]): WeekSummary {
  const week = days.filter((day) => day.leadDays < WEEK_DAY_COUNT);
  const wetDays = week.filter((day) => day.skyState !== null && isPrecipitation(day.skyState));
  const knownDayCount = week.filter((day) => day.precipMm !== null).length;
  return {
    firstWetDay: wetDays.at(0) ?? null,
    wettestDay: greatest(wetDays, (day) => day.precipMm ?? 0) ?? null,
    isDry: wetDays.length === 0 && knownDayCount === WEEK_DAY_COUNT,
    trend: computeHighTrend(week),
  };
}

function computeHighTrend([firstDay, ...laterDays]: DayOutlook[]): HighTrend | null {
  const changes = laterDays.flatMap((day) => {
    const changeC = subtractMeasurements(day.tMax, firstDay.tMax);
    return changeC === null ? [] : [{ day, changeC }];
  });
  const largest = greatest(changes, ({ changeC }) => Math.abs(changeC));
  if (!largest) return null;
  if (Math.abs(largest.changeC) < MIN_TREND_C) return { direction: "steady", day: firstDay };
  return { direction: largest.changeC > 0 ? "rising" : "falling", day: largest.day };
}
