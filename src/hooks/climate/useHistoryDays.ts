import { useServices } from "@/contexts";
import {
  compareYearWithNormal,
  limitRange,
  type DateRange,
  type HistoryDay,
  type YearComparison,
} from "@/domain/climate";
import { archiveTable, provisionalDaysTable, summaryTable } from "@/services/climate";
import type { IsoDate, Site } from "@/types";
import { useClimateQuery } from "./useClimateQuery";
import { useLastHistoryDate } from "./useLocalDate";

/** Returns one row per date of `range`, reading only the decades that it touches. */
export function useHistoryDays(site: Site, range: DateRange): HistoryDay[] | null | undefined {
  const { climate } = useServices();
  return useClimateQuery({
    key: ["days", range],
    siteId: site.id,
    tables: [archiveTable, provisionalDaysTable],
    keepsPreviousData: true,
    loadData: () => climate.listDays(site.id, range),
  });
}

/** Returns the month and day of `date` in every year, or null until every year is stored. */
export function useDateAcrossYears(site: Site, date: IsoDate): HistoryDay[] | null | undefined {
  const { climate } = useServices();
  return useClimateQuery({
    key: ["dateAcrossYears", date],
    siteId: site.id,
    tables: [archiveTable],
    keepsPreviousData: true,
    loadData: () => climate.listDateAcrossYears(site, date),
  });
}

/** Returns `year` against normal up to yesterday, or null without normals. */
export function useYearComparison(site: Site, year: number): YearComparison | null | undefined {
  const { climate } = useServices();
  const range = limitRange(
    { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    useLastHistoryDate(site),
  );
  return useClimateQuery({
    key: ["yearComparison", range],
    siteId: site.id,
    tables: [archiveTable, provisionalDaysTable, summaryTable],
    keepsPreviousData: true,
    async loadData() {
      const summary = await climate.getSummary(site.id);
      const days = await climate.listDays(site.id, range, ["core"]);
      return summary && days.length > 0 ? compareYearWithNormal(days, summary.normals) : null;
    },
  });
}
