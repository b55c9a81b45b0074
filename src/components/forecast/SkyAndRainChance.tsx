import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { Measurement, SkyState } from "@/types";
import { AppText } from "../ui";
import { WeatherIcon } from "../weather";

const CHANCE_WIDTH = 36;

/** A lower probability is left out, so that wet rows stand out. A missing one shows as missing. */
const MIN_SHOWN_PROBABILITY = 20;

interface SkyAndRainChanceProps {
  skyState: SkyState | null;
  isDay?: boolean;
  precipProb: Measurement;
}

export function SkyAndRainChance({ skyState, isDay, precipProb }: SkyAndRainChanceProps): ReactNode {
  const { display } = useLocalization();
  const { textScale } = useLayout();
  const isChanceShown = precipProb === null || precipProb >= MIN_SHOWN_PROBABILITY;
  return (
    <View className="flex-row items-center gap-1">
      <WeatherIcon skyState={skyState} isDay={isDay} size={32} />
      <AppText
        variant="caption"
        color={precipProb === null ? colors.caption : colors.cyan}
        style={{ minWidth: CHANCE_WIDTH * textScale }}
      >
        {isChanceShown && display.formatPercent(precipProb)}
      </AppText>
    </View>
  );
}
