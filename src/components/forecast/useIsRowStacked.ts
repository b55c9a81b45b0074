import { useLayout } from "@/contexts";

/** The window width, in units of scaled text, that the columns of a day or an hour need. */
const SINGLE_LINE_MIN_WIDTH = 350;

/** Returns true when a forecast row must continue on a second line. */
export function useIsRowStacked(): boolean {
  const { windowWidth, textScale } = useLayout();
  return windowWidth / textScale < SINGLE_LINE_MIN_WIDTH;
}
