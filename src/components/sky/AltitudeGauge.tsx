import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { AIM_TOLERANCE_DEG } from "@/domain/sky";
import { AppText } from "../ui";

interface AltitudeGaugeProps {
  deviceAltitudeDeg: number;
  targetAltitudeDeg: number;
  targetColor: string;
}

function convertToPercent(altitudeDeg: number): `${number}%` {
  return `${(100 * altitudeDeg) / 90}%`;
}

/** A dot that follows the device's tilt, and the ring to bring it into. The guidance text says the same. */
export function AltitudeGauge({
  deviceAltitudeDeg,
  targetAltitudeDeg,
  targetColor,
}: AltitudeGaugeProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View aria-hidden className="w-full max-w-sm self-center px-7">
      <View className="h-6 justify-center">
        <View className="h-1.5 rounded-full bg-track" />
        <View
          className="absolute top-0 h-6 rounded-full border-2 bg-canvas"
          style={{
            left: convertToPercent(targetAltitudeDeg - AIM_TOLERANCE_DEG),
            width: convertToPercent(2 * AIM_TOLERANCE_DEG),
            borderColor: targetColor,
          }}
        />
        <View
          className="absolute top-1.5 -ml-1.5 h-3 w-3 rounded-full bg-primary"
          style={{ left: convertToPercent(deviceAltitudeDeg) }}
        />
      </View>
      <View className="flex-row justify-between">
        <AppText variant="caption">{t("sky.compass.horizon")}</AppText>
        <AppText variant="caption">{t("sky.compass.zenith")}</AppText>
      </View>
    </View>
  );
}
