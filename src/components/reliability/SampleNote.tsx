import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { SampleCounts } from "@/domain/reliability";
import { colors } from "@/theme";
import type { ReferenceStation } from "@/types/reliability";
import { Card, ListRow, RowList } from "../ui";
import { getSourceKey } from "./presentation";

interface SampleNoteProps {
  counts: SampleCounts;
  station: ReferenceStation | null;
}

/** What the scores are based on, with the credit for the observations. */
export function SampleNote({
  counts: { dayCount, savedCount, backfilledCount },
  station,
}: SampleNoteProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  return (
    <Card>
      <RowList>
        <ListRow
          icon={station ? "airport" : "earth"}
          iconColor={station ? colors.blue : colors.violet}
          title={buildPhrase((formatter) =>
            station
              ? t("reliability.note.measured", {
                  dayCount,
                  station: station.name,
                  distance: formatter.formatDistance(station.distanceKm),
                })
              : t("reliability.note.estimated", { dayCount }),
          )}
          subtitle={t(`reliability.note.credit.${getSourceKey(station)}`)}
        />
        <ListRow
          icon="calendar-check-outline"
          iconColor={colors.green}
          title={t("reliability.note.forecasts", { forecastCount: savedCount + backfilledCount })}
          subtitle={t("reliability.note.origins", { savedCount, backfilledCount })}
        />
      </RowList>
    </Card>
  );
}
