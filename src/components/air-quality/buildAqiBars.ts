import { AQI_BAND_LIMITS, rateAqi } from "@/domain/air-quality";
import type { Formatter } from "@/i18n";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import type { IndexScale } from "@/types/airQuality";
import { applyOpacity } from "@/utils";
import type { ChartModel } from "../charts";
import { getRatingColor } from "./bandColors";

const CHART_HEIGHT = 140;
const DIMMED_OPACITY = 0.35;

/** The axis spans at least this many bands, so that clean air has short bars. */
const MIN_AXIS_BAND_COUNT = 3;

interface AqiBarsOptions {
  scale: IndexScale;
  values: Measurement[];
  /** The number of leading bars that are in the past. */
  dimmedBarCount?: number;
}

/** Returns the part of a chart that draws index values as bars in the colours of their bands. */
export function buildAqiBars(
  { scale, values, dimmedBarCount = 0 }: AqiBarsOptions,
  formatter: Formatter,
): Pick<ChartModel, "series" | "audioValues" | "includedValues" | "formatYTick" | "height"> {
  function getColor(aqi: number, index: number): string {
    return applyOpacity(getRatingColor(rateAqi(scale, aqi)), index < dimmedBarCount ? DIMMED_OPACITY : 1);
  }
  return {
    series: [{ kind: "bars", values, color: colors.green, getColor }],
    audioValues: values,
    includedValues: [AQI_BAND_LIMITS[scale][MIN_AXIS_BAND_COUNT - 1]],
    formatYTick: formatter.formatNumber,
    height: CHART_HEIGHT,
  };
}
