import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { IsoDate } from "@/types";
import type { ReferenceStation, ReliabilitySummary } from "@/types/reliability";
import { addDays } from "@/utils";
import { AppText, RichText } from "../ui";
import { getSourceKey } from "./presentation";

interface LatestHighRowProps {
  latestHigh: NonNullable<ReliabilitySummary["latestHigh"]>;
  station: ReferenceStation | null;
  today: IsoDate;
}

/** Yesterday's high against its forecast. ERA5 arrives days later, so an older day shows its date. */
export function LatestHighRow({
  latestHigh: { date, forecastC, observedC },
  station,
  today,
}: LatestHighRowProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const label = buildPhrase((formatter) =>
    date === addDays(today, -1)
      ? t("reliability.latest.yesterday")
      : t("reliability.latest.earlier", { date: formatter.formatDate(date, "dayMonthShort") }),
  );
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="secondary" phrase={label} className="shrink" />
      <RichText
        variant="secondary"
        className="shrink"
        textKey={`reliability.latest.${getSourceKey(station)}`}
        getValues={(formatter) => ({
          forecast: formatter.formatTemperature(forecastC),
          observed: formatter.formatTemperature(observedC),
        })}
      />
    </View>
  );
}
