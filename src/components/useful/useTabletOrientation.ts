import { useLayout } from "@/contexts";

/** Returns null on a phone. */
export function useTabletOrientation(): "landscape" | "portrait" | null {
  const { isTablet, windowWidth, windowHeight } = useLayout();
  if (!isTablet) return null;
  return windowWidth > windowHeight ? "landscape" : "portrait";
}
