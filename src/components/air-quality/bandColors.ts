import type { AqiRating } from "@/domain/air-quality";
import { colors, severityColors } from "@/theme";

/** One colour per band. The US index prescribes its own sequence. */
export const BAND_COLORS = {
  europeanIndex: severityColors,
  usIndex: [colors.green, colors.yellow, colors.orange, colors.red, colors.purple, colors.maroon],
} as const;

export function getRatingColor({ scale, bandIndex }: AqiRating): string {
  return BAND_COLORS[scale][bandIndex];
}
