import { useLayout, useLocalization } from "@/contexts";
import { HOUR_MS } from "@/utils";

/** At text size 1. */
const CHARACTER_WIDTH = 9;

/** 22:00 UTC has the most characters in both the 12-hour and the 24-hour format. */
const WIDEST_TIME = 22 * HOUR_MS;

/** Returns a width that holds any time of day in body text. */
export function useTimeWidth(): number {
  const { display } = useLocalization();
  const { textScale } = useLayout();
  return display.formatTime(WIDEST_TIME, "UTC").length * CHARACTER_WIDTH * textScale;
}
