import { useLayout } from "@/contexts";
import { spacing } from "@/theme";

const NARROW_PANE_WIDTH = 330;

/** Estimates the width of one pane of a `TwoPaneLayout`, without waiting for a layout pass. */
export function usePaneWidth(): number {
  const { windowWidth, isTablet } = useLayout();
  return windowWidth / (isTablet ? 2 : 1) - 2 * spacing.page;
}

/** True on a small phone whose rows do not stack, where a line of text has to be shortened to fit. */
export function useIsPaneNarrow(): boolean {
  const { isCompact, textScale } = useLayout();
  return usePaneWidth() / textScale < NARROW_PANE_WIDTH && !isCompact;
}
