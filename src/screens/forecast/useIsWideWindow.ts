import { useLayout } from "@/contexts";

/** In units of scaled text. A tablet reaches it in landscape, but not in portrait. */
const WIDE_WINDOW_MIN_WIDTH = 1000;

export function useIsWideWindow(): boolean {
  const { windowWidth, textScale } = useLayout();
  return windowWidth / textScale >= WIDE_WINDOW_MIN_WIDTH;
}
