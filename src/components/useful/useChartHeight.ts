import { useLayout } from "@/contexts";

const PHONE_CHART_HEIGHT = 236;
const TABLET_CHART_HEIGHT = 340;

/** Returns the height of a chart that has a pane to itself on a tablet. */
export function useChartHeight(): number {
  return useLayout().isTablet ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT;
}
