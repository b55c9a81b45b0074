import { useLayout } from "@/contexts";
import { spacing } from "@/theme";

/** Estimates the width of one pane of a `TwoPaneLayout`, without waiting for a layout pass. */
export function usePaneWidth(): number {
  const { windowWidth, isTablet } = useLayout();
  return windowWidth / (isTablet ? 2 : 1) - 2 * spacing.page;
}
