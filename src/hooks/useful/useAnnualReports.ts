import { useServices } from "@/contexts";
import { buildAnnualReport, type AnnualMetric, type AnnualReport } from "@/domain/climate";
import { totalsTable } from "@/services/climate";
import type { Site } from "@/types";
import { useClimateQuery } from "../climate";

/** Returns a report of the stored years for each of `metrics`, so that switching between them is immediate. */
export function useAnnualReports(
  site: Site,
  metrics: readonly AnnualMetric[],
): AnnualReport[] | null | undefined {
  const { climate } = useServices();
  return useClimateQuery({
    key: ["annualReports", metrics],
    siteId: site.id,
    tables: [totalsTable],
    async loadData() {
      const reports: AnnualReport[] = [];
      for (const metric of metrics)
        reports.push(buildAnnualReport(await climate.listMetricYears(site, metric)));
      return reports;
    },
  });
}
