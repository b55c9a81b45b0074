import { useMemo, type ReactNode } from "react";
import { buildAnomalyTable } from "@/components/history";
import { useLocalization } from "@/contexts";
import { computeMonthlyAnomalies } from "@/domain/climate";
import { useClimateSummary, useHistoryDownload, useMetricYears } from "@/hooks/climate";
import { HistoryDownloadCard } from "./HistoryDownloadCard";
import { TableSegment, type TableSegmentProps } from "./TableSegment";

/** Every month's temperature against normal. */
export function AnomalySegment(props: TableSegmentProps): ReactNode {
  const { site } = props;
  const localization = useLocalization();
  const download = useHistoryDownload(site, {});
  const normals = useClimateSummary(site.id)?.normals;
  const years = useMetricYears(site, "meanTemperature");
  const model = useMemo(
    () =>
      normals && years?.length
        ? buildAnomalyTable(computeMonthlyAnomalies(years, normals), localization)
        : null,
    [years, normals, localization],
  );
  return (
    <TableSegment {...props} model={model} hasFailed={download.error !== null}>
      <HistoryDownloadCard site={site} download={download} />
    </TableSegment>
  );
}
