import { sum } from "d3-array";
import { useMemo, useState, type ReactNode } from "react";
import {
  buildCountTable,
  DownloadProgressCard,
  MeasurePicker,
  type CountMeasure,
} from "@/components/history";
import { CreditLink } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { DATASET_START_YEARS, getMetricDataset } from "@/domain/climate";
import { useAnnualAirQuality } from "@/hooks/air-quality";
import { useHistoryDownload, useMetricYears } from "@/hooks/climate";
import { LoadFailureCard } from "../shared";
import { HistoryDownloadCard } from "./HistoryDownloadCard";
import { TableSegment, type TableSegmentProps } from "./TableSegment";

/** The monthly counts of one measure, year by year. */
export function CountSegment(props: TableSegmentProps): ReactNode {
  const [measure, setMeasure] = useState<CountMeasure>("hotDays");
  const chips = (
    <>
      {props.chips}
      <MeasurePicker selectedMeasure={measure} onSelect={setMeasure} />
    </>
  );
  return measure === "dustHazeDays" ? (
    <DustHazeTable {...props} chips={chips} />
  ) : (
    <WeatherCountTable {...props} chips={chips} measure={measure} />
  );
}

interface WeatherCountTableProps extends TableSegmentProps {
  measure: Exclude<CountMeasure, "dustHazeDays">;
}

function WeatherCountTable({ measure, ...props }: WeatherCountTableProps): ReactNode {
  const localization = useLocalization();
  const dataset = getMetricDataset(measure);
  const download = useHistoryDownload(props.site, { dataset });
  const years = useMetricYears(props.site, measure);
  const sourceStartYear = DATASET_START_YEARS[dataset];
  const model = useMemo(
    () => (years?.length ? buildCountTable({ measure, years, sourceStartYear }, localization) : null),
    [measure, years, sourceStartYear, localization],
  );
  return (
    <TableSegment {...props} model={model} hasFailed={download.error !== null}>
      <HistoryDownloadCard site={props.site} download={download} />
    </TableSegment>
  );
}

/** A component of its own, because mounting it starts the download of the air-quality years. */
function DustHazeTable(props: TableSegmentProps): ReactNode {
  const localization = useLocalization();
  const { years: airYears, expectedYears, isLoading, error, retryDownload } = useAnnualAirQuality(props.site);
  const [sourceStartYear] = expectedYears;
  const model = useMemo(() => {
    const years = airYears.map(({ year, dustHazeDayCounts: months }) => ({
      year,
      months,
      value: months.includes(null) ? null : sum(months),
    }));
    return years.length > 0
      ? buildCountTable({ measure: "dustHazeDays", years, sourceStartYear }, localization)
      : null;
  }, [airYears, sourceStartYear, localization]);

  const stateCard = error ? (
    <LoadFailureCard
      title={localization.t("history.download.failed")}
      error={error}
      onRetry={retryDownload}
    />
  ) : (
    <DownloadProgressCard fraction={airYears.length / expectedYears.length} />
  );
  return (
    <TableSegment
      {...props}
      model={model}
      hasFailed={error !== null}
      credit={<CreditLink label={localization.t("airQuality.credit")} />}
    >
      {!isLoading && airYears.length < expectedYears.length && stateCard}
    </TableSegment>
  );
}
