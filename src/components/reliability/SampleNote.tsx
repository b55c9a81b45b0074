import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { SampleCounts } from "@/domain/reliability";
import type { ReferenceStation } from "@/types/reliability";
import { AppText } from "../ui";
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
  const lines = [
    buildPhrase((formatter) =>
      station
        ? t("reliability.note.measured", {
            dayCount,
            station: station.name,
            distance: formatter.formatDistance(station.distanceKm),
          })
        : t("reliability.note.estimated", { dayCount }),
    ),
    t("reliability.note.forecasts", { savedCount, backfilledCount }),
    t(`reliability.note.credit.${getSourceKey(station)}`),
  ];
  return (
    <View className="gap-1.5 px-2 pt-1">
      {lines.map((line, index) => (
        <AppText key={index} variant="caption" phrase={line} className="text-center" />
      ))}
    </View>
  );
}
