import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { HistoryDay } from "@/domain/climate";
import type { TrackRecord } from "@/types/reliability";
import { AppText, Card } from "../../ui";
import { ComparisonRows, type ComparisonRow } from "../ComparisonRows";

interface SavedForecastCardProps {
  day: HistoryDay;
  /** The snapshots and observations of `day`. */
  trackRecord: TrackRecord;
}

/** The forecast at each lead, from the earliest, down to what happened. */
export function SavedForecastCard({ day, trackRecord }: SavedForecastCardProps): ReactNode {
  const { t } = useLocalization();
  const { snapshots, observations, station } = trackRecord;
  if (snapshots.length === 0) {
    return (
      <Card title={t("history.forecast.title")}>
        <AppText variant="secondary">{t("history.forecast.empty")}</AppText>
      </Card>
    );
  }

  const measured = station && observations.find(({ stationId }) => stationId === station.id);
  const forecastRows = snapshots.map(({ leadDays: count, ...values }): ComparisonRow => {
    const label = {
      text: t("history.dayCount", { count }),
      spoken: t("history.forecast.daysBefore", { count }),
    };
    return { label: count === 0 ? t("history.forecast.sameDay") : label, values };
  });
  const rows = [
    ...forecastRows.reverse(),
    {
      label: t(day.isProvisional ? "history.source.provisional" : "history.source.estimated"),
      values: day,
      isEmphasized: true,
    },
    ...(measured ? [{ label: t("history.source.measured"), values: measured, isEmphasized: true }] : []),
  ];
  const notes = [
    measured && t("history.forecast.stationNote", { name: station.name }),
    snapshots.some(({ isBackfilled }) => isBackfilled) && t("history.forecast.backfillNote"),
  ].filter(Boolean);
  return (
    <Card isStretched title={t("history.forecast.title")}>
      <AppText variant="secondary">{t("history.forecast.intro")}</AppText>
      <ComparisonRows rows={rows} />
      {notes.length > 0 && <AppText variant="caption">{notes.join(" ")}</AppText>}
    </Card>
  );
}
