import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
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
    <View aria-hidden className="w-full max-w-xs self-center">
      <View className="mx-3 h-6 justify-center">
        <View className="h-1.5 rounded-full bg-track" />
        <View
          className="absolute top-0 -ml-3 h-6 w-6 rounded-full border-2 bg-canvas"
          style={{ left: convertToPercent(targetAltitudeDeg), borderColor: targetColor }}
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
