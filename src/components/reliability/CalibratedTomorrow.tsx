import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { ForecastDay } from "@/types";
import type { CalibratedDay, Calibration } from "@/types/reliability";
import { AppText } from "../ui";
import { CalibratedValues, CalibratedValuesHeader } from "./CalibratedValues";
import { ErrorReductionTag } from "./ErrorReductionTag";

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
  const { t } = useLocalization();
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
      <View>
        <CalibratedValuesHeader />
        <CalibratedValues day={day} providerDay={providerDay} />
      </View>
    </View>
  );
}
