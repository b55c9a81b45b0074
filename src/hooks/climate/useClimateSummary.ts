import { useServices } from "@/contexts";
import type { ClimateSummary } from "@/domain/climate";
import { summaryTable } from "@/services/climate";
import { useClimateQuery } from "./useClimateQuery";

/** Returns undefined while storage is read, and null until the normals are downloaded. */
export function useClimateSummary(siteId: string): ClimateSummary | null | undefined {
  const { climate } = useServices();
  return useClimateQuery({
    key: ["summary"],
    siteId,
    tables: [summaryTable],
    loadData: () => climate.getSummary(siteId),
  });
}
