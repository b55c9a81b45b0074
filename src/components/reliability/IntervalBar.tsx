import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { Measurement } from "@/types";
import type { CalibratedValue } from "@/types/reliability";
import { applyOpacity } from "@/utils";
import { Legend } from "./Legend";

const PROVIDER_MARK_CLASS_NAME = "h-4 w-0.5 rounded-full bg-primary";
const CALIBRATED_MARK_CLASS_NAME = "h-3 w-3 rounded-full";
const INTERVAL_OPACITY = 0.4;

interface IntervalBarProps {
  providerC: Measurement;
  calibrated: CalibratedValue;
  color: string;
  /** Maps a temperature to its position on the track, from 0 to 100. */
  getPercent(valueC: number): number;
}

/** The prediction interval as a band, with a dot at the calibrated value and a tick at the provider's. */
export function IntervalBar({ providerC, calibrated, color, getPercent }: IntervalBarProps): ReactNode {
  return (
    <View className="h-4 justify-center px-1.5">
      <View className="absolute inset-x-0 top-1 h-2 rounded-full bg-raised" />
      <View className="h-4">
        <View
          className="absolute top-1 -mx-1 h-2 rounded-full"
          style={{
            left: `${getPercent(calibrated.lower)}%`,
            right: `${100 - getPercent(calibrated.upper)}%`,
            backgroundColor: applyOpacity(color, INTERVAL_OPACITY),
          }}
        />
        <View
          className={`absolute top-0.5 -ml-1.5 ${CALIBRATED_MARK_CLASS_NAME}`}
          style={{ left: `${getPercent(calibrated.value)}%`, backgroundColor: color }}
        />
        {providerC !== null && (
          <View
            className={`absolute -ml-px ${PROVIDER_MARK_CLASS_NAME}`}
            style={{ left: `${getPercent(providerC)}%` }}
          />
        )}
      </View>
    </View>
  );
}

export function IntervalBarLegend({ color }: Pick<IntervalBarProps, "color">): ReactNode {
  const { t } = useLocalization();
  return (
    <Legend
      entries={[
        {
          label: t("reliability.calibration.labels.standard"),
          swatch: <View className={PROVIDER_MARK_CLASS_NAME} />,
        },
        {
          label: t("reliability.calibration.labels.corrected"),
          swatch: <View className={CALIBRATED_MARK_CLASS_NAME} style={{ backgroundColor: color }} />,
        },
        {
          label: t("reliability.calibration.labels.range"),
          swatch: (
            <View
              className="h-2 w-5 rounded-full"
              style={{ backgroundColor: applyOpacity(color, INTERVAL_OPACITY) }}
            />
          ),
        },
      ]}
    />
  );
}
