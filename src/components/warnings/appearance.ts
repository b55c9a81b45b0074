import { colors } from "@/theme";
import type { Phenomenon, WarningLevel } from "@/types/warnings";
import type { IconName } from "../ui";

export const LEVEL_COLORS: Record<WarningLevel, string> = {
  yellow: colors.yellow,
  orange: colors.orange,
  red: colors.red,
};

/** `advice` names an entry of `alerts.advice` in the catalogues. */
export const PHENOMENON_APPEARANCES = {
  rain: { icon: "weather-pouring", advice: "water" },
  rainFlood: { icon: "weather-pouring", advice: "water" },
  flood: { icon: "home-flood", advice: "water" },
  thaw: { icon: "snowflake-melt", advice: "water" },
  snow: { icon: "snowflake", advice: "snow" },
  snowIce: { icon: "snowflake", advice: "snow" },
  avalanche: { icon: "landslide", advice: "avalanche" },
  wind: { icon: "weather-windy", advice: "wind" },
  storm: { icon: "weather-lightning", advice: "storm" },
  heat: { icon: "sun-thermometer", advice: "heat" },
  cold: { icon: "snowflake-thermometer", advice: "cold" },
  fog: { icon: "weather-fog", advice: "fog" },
  dust: { icon: "weather-dust", advice: "dust" },
  coastal: { icon: "waves", advice: "coast" },
  galerna: { icon: "weather-windy", advice: "coast" },
  rissaga: { icon: "waves-arrow-up", advice: "coast" },
  other: { icon: "alert", advice: "other" },
} as const satisfies Record<Phenomenon, { icon: IconName; advice: string }>;
