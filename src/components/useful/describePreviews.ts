import {
  getDayNormal,
  getRecordsOfDate,
  summarizePeriod,
  type DateRecords,
  type HistoryDay,
  type Normals,
  type Spell,
} from "@/domain/climate";
import { getTripWeek } from "@/domain/trip-planner";
import type { Localization, Phrase } from "@/i18n";
import { mapPhrase } from "@/i18n/mapPhrase";
import type { TripPlan } from "@/services/trip-planner";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { describeDateRange } from "./describeDateRange";

export function describeRecordHigh(
  records: DateRecords,
  today: IsoDate,
  { t, buildPhrase }: Localization,
): Phrase | null {
  const { hottest } = getRecordsOfDate(records, today);
  if (!hottest) return null;
  return buildPhrase(({ formatTemperature }) =>
    t("useful.previews.record", { high: formatTemperature(hottest.value), year: getYear(hottest.date) }),
  );
}

/** Counts the heat waves of the latest year that had one. */
export function describeLatestHeatWaves(heatWaves: Spell[], { t }: Localization): string | null {
  const years = heatWaves.map(({ startDate }) => getYear(startDate));
  const year = years.at(-1);
  if (year === undefined) return null;
  return t("useful.waves.heatWave.inYear", { count: years.filter((other) => other === year).length, year });
}

interface TripPreviewInput {
  plan: TripPlan | null | undefined;
  /** Those of the selected place. */
  normals: Normals | undefined;
  today: IsoDate;
}

/** Names the chosen destination and week, or else the usual high of the selected place. */
export function describeTripPlan(
  { plan, normals, today }: TripPreviewInput,
  localization: Localization,
): Phrase | null {
  const { t, buildPhrase } = localization;
  if (plan?.destination) {
    const { name } = plan.destination;
    const dates = describeDateRange(getTripWeek(plan.week, today), localization);
    return mapPhrase(dates, (value) => t("useful.point", { name, value }));
  }
  if (!normals) return null;
  return buildPhrase(({ formatTemperature }) =>
    t("useful.previews.usualHigh", { high: formatTemperature(getDayNormal(normals, today).tMax) }),
  );
}

export function describeYearAgo({ tMin, tMax }: HistoryDay, { t, buildPhrase }: Localization): Phrase {
  return buildPhrase(({ formatTemperature }) =>
    t("useful.previews.yearAgo", { low: formatTemperature(tMin), high: formatTemperature(tMax) }),
  );
}

export function describeLastWeek(
  days: HistoryDay[],
  normals: Normals,
  { t, buildPhrase }: Localization,
): Phrase | null {
  const { coldestDay, hottestDay } = summarizePeriod(days, normals);
  if (!coldestDay || !hottestDay) return null;
  return buildPhrase(({ formatTemperature }) =>
    t("useful.previews.lastWeek", {
      low: formatTemperature(coldestDay.tMin),
      high: formatTemperature(hottestDay.tMax),
    }),
  );
}
