import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { Measurement, SkyState } from "@/types";
import { AppText, useScaledFont } from "../ui";
import { WeatherIcon } from "../weather";

const ICON_SIZE = 32;

/** At text size 1. */
const COLUMN_WIDTH = 40;

/** A lower probability is left out, so that wet rows stand out. A missing one shows as missing. */
const MIN_SHOWN_PROBABILITY = 20;

interface SkyAndRainChanceProps {
  skyState: SkyState | null;
  isDay: boolean;
  /** Omit it for a time that has passed. */
  precipProb?: Measurement;
}

/** An icon above the chance of rain. Its size is the same with and without the chance. */
export function SkyAndRainChance({ skyState, isDay, precipProb }: SkyAndRainChanceProps): ReactNode {
  const { display } = useLocalization();
  const { textScale } = useLayout();
  const { lineHeight } = useScaledFont("caption");
  const isChanceShown = precipProb === null || (precipProb ?? 0) >= MIN_SHOWN_PROBABILITY;
  return (
    <View
      className="items-center justify-center"
      style={{ minWidth: COLUMN_WIDTH * textScale, minHeight: ICON_SIZE + lineHeight }}
    >
      <WeatherIcon skyState={skyState} isDay={isDay} size={ICON_SIZE} />
      {isChanceShown && (
        <AppText
          variant="caption"
          color={precipProb === null ? colors.caption : colors.cyan}
          className="-mt-0.5"
        >
          {display.formatPercent(precipProb)}
        </AppText>
      )}
    </View>
  );
}
