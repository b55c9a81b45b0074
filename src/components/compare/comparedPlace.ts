import type { PresentWeather } from "@/domain/forecast";
import { colors } from "@/theme";
import type { Forecast } from "@/types";

export interface ComparedPlace {
  name: string;
  forecast: Forecast;
  weather: PresentWeather;
}

/** The first place is solid and the second dotted or hollow, so that they differ by more than colour. */
export const SERIES_STYLES = [
  { color: colors.amber, isDashed: false, isHollow: false },
  { color: colors.violet, isDashed: true, isHollow: true },
] as const;
