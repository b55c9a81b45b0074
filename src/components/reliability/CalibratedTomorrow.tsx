import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { TEMPERATURE_VARIABLES } from "@/domain/reliability";
import { joinSentences } from "@/i18n";
import type { ForecastDay } from "@/types";
import type { CalibratedDay, Calibration } from "@/types/reliability";
import { AppText, SpokenGroup } from "../ui";
import { CalibratedPair, describeCalibratedPair } from "./CalibratedPair";
import { ErrorReductionTag } from "./ErrorReductionTag";
import { VARIABLE_STYLES } from "./presentation";

interface CalibratedTomorrowProps {
  calibration: Calibration;
  day: CalibratedDay;
  providerDay: ForecastDay | null;
  stationName: string;
}

export function CalibratedTomorrow({
  calibration,
  day,
  providerDay,
  stationName,
}: CalibratedTomorrowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const pairs = TEMPERATURE_VARIABLES.map((variable) => ({
    variable,
    providerC: providerDay?.[variable] ?? null,
    calibrated: day[variable],
  }));
  return (
    <View className="gap-2 rounded-control bg-raised p-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText weight="medium" className="shrink">
            {t("reliability.calibration.tomorrow")}
          </AppText>
          <ErrorReductionTag calibration={calibration} />
        </View>
        <AppText variant="label">{stationName}</AppText>
      </View>
      <SpokenGroup
        label={joinSentences(pairs.map((pair) => describeCalibratedPair(pair, localization)))}
        className="flex-row gap-2"
      >
        {pairs.map((pair) => (
          <View key={pair.variable} className="flex-1">
            <AppText variant="caption">{t(VARIABLE_STYLES[pair.variable].labelKey)}</AppText>
            <CalibratedPair {...pair} />
          </View>
        ))}
      </SpokenGroup>
    </View>
  );
}
