import { describeVerdict } from "@/components/reliability";
import {
  describeLastWeek,
  describeLatestHeatWaves,
  describeRainDifference,
  describeRecordHigh,
  describeTripPlan,
  describeYearAgo,
} from "@/components/useful";
import { useLocalization } from "@/contexts";
import { getHistoryYears, getLastWeekRange, subtractYears } from "@/domain/climate";
import type { Phrase } from "@/i18n";
import type { Place } from "@/types";
import { useClimateSummary, useHistoryDays, useLocalDate, useSpells, useYearComparison } from "../climate";
import { useComparisonPreview } from "../compare";
import { useReliabilitySummary } from "../reliability";
import { useStoredDay } from "./useStoredDay";
import { useTripPlan } from "./useTripPlan";

export type EntryRoute =
  | "Reliability"
  | "Records"
  | "YearVsNormal"
  | "Waves"
  | "Compare"
  | "TripPlanner"
  | "AnyDay"
  | "ShareSummary";

/** Returns one line for each entry whose data is stored. It starts no download. */
export function useEntryPreviews(place: Place): Record<EntryRoute, Phrase | string | null | undefined> {
  const localization = useLocalization();
  const { site } = place;
  const today = useLocalDate(site);
  const reliability = useReliabilitySummary(site.id);
  const summary = useClimateSummary(site.id);
  const year = useYearComparison(site, getHistoryYears(today).endYear);
  const spells = useSpells(site);
  const comparison = useComparisonPreview(place);
  const plan = useTripPlan();
  const yearAgo = useStoredDay(site, subtractYears(today, 1));
  const lastWeek = useHistoryDays(site, getLastWeekRange(today));
  return {
    Reliability: reliability && describeVerdict(reliability.verdict, localization.t),
    Records: summary?.records && describeRecordHigh(summary.records, today, localization),
    YearVsNormal: year && describeRainDifference("preview", year, localization),
    Waves: spells && describeLatestHeatWaves(spells.heatWave, localization),
    Compare: comparison,
    TripPlanner: describeTripPlan({ plan, normals: summary?.normals, today }, localization),
    AnyDay: yearAgo && describeYearAgo(yearAgo, localization),
    ShareSummary: summary && lastWeek && describeLastWeek(lastWeek, summary.normals, localization),
  };
}
