import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Measurement } from "@/types";
import { getTemperatureColor } from "@/utils";
import type { TemperatureScale } from "./temperatureScale";

const BAR_HEIGHT = 6;

interface RangeBarProps {
  lowC: Measurement;
  highC: Measurement;
  /** Marked with a dot. */
  currentC: Measurement;
  scale: TemperatureScale;
}

export function RangeBar({ lowC, highC, currentC, scale }: RangeBarProps): ReactNode {
  return (
    <View className="h-3 flex-1 justify-center">
      <View className="rounded-full bg-track" style={{ height: BAR_HEIGHT }}>
        {lowC !== null && highC !== null && (
          <LinearGradient
            colors={[
              getTemperatureColor(lowC),
              getTemperatureColor((lowC + highC) / 2),
              getTemperatureColor(highC),
            ]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{
              left: `${scale(lowC)}%`,
              width: `${scale(highC) - scale(lowC)}%`,
              minWidth: BAR_HEIGHT,
              height: BAR_HEIGHT,
              borderRadius: BAR_HEIGHT / 2,
            }}
          />
        )}
      </View>
      {currentC !== null && (
        <View
          className="absolute -ml-1.5 h-3 w-3 rounded-full border-2 border-card bg-primary"
          style={{ left: `${scale(currentC)}%` }}
        />
      )}
    </View>
  );
}
