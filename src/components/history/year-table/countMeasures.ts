import { DUST_HAZE_CONCENTRATION } from "@/domain/air-quality";
import { DAY_THRESHOLDS } from "@/domain/climate";
import type { QuantityKind } from "@/domain/units";
import { colors } from "@/theme";
import type { IconName } from "../../ui";

interface MeasureStyle {
  icon: IconName;
  color: string;
  /** The default is a number of days. */
  unit?: "hours" | "percent";
  threshold?: [QuantityKind, number];
}

const MEASURE_STYLES = {
  hotDays: { icon: "thermometer-high", color: colors.coral, threshold: ["temperature", DAY_THRESHOLDS.hotC] },
  frostDays: {
    icon: "snowflake-thermometer",
    color: colors.blue,
    threshold: ["temperature", DAY_THRESHOLDS.frostC],
  },
  heavyRainDays: {
    icon: "weather-pouring",
    color: colors.cyan,
    threshold: ["rain", DAY_THRESHOLDS.heavyRainMm],
  },
  sunshine: { icon: "white-balance-sunny", color: colors.amber, unit: "hours" },
  snowDays: { icon: "snowflake", color: colors.violet, threshold: ["snow", DAY_THRESHOLDS.snowCm] },
  stormDays: { icon: "weather-lightning", color: colors.purple },
  strongWindDays: {
    icon: "weather-windy",
    color: colors.green,
    threshold: ["wind", DAY_THRESHOLDS.strongGustKmh],
  },
  // "elevation" formats metres or feet. In miles the threshold would round to 1.
  fogDays: {
    icon: "weather-fog",
    color: colors.secondary,
    threshold: ["elevation", DAY_THRESHOLDS.fogVisibilityM],
  },
  dustHazeDays: {
    icon: "weather-dust",
    color: colors.orange,
    threshold: ["concentration", DUST_HAZE_CONCENTRATION],
  },
  soilMoisture: { icon: "sprout-outline", color: colors.lime, unit: "percent" },
} satisfies Record<string, MeasureStyle>;

export type CountMeasure = keyof typeof MEASURE_STYLES;

export const COUNT_MEASURES = Object.keys(MEASURE_STYLES) as CountMeasure[];

export function getMeasureStyle(measure: CountMeasure): MeasureStyle {
  return MEASURE_STYLES[measure];
}
