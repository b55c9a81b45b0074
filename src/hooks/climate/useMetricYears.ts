import { useServices } from "@/contexts";
import type { ClimateMetric, MetricYear } from "@/domain/climate";
import { totalsTable } from "@/services/climate";
import type { Site } from "@/types";
import { useClimateQuery } from "./useClimateQuery";

/** Returns the stored years of `metric`, oldest first. They are all there once its dataset is downloaded. */
export function useMetricYears(site: Site, metric: ClimateMetric): MetricYear[] | null | undefined {
  const { climate } = useServices();
  return useClimateQuery({
    key: ["metricYears", metric],
    siteId: site.id,
    tables: [totalsTable],
    loadData: () => climate.listMetricYears(site, metric),
  });
}
