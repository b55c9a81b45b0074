import { clampValue } from "@/utils";

/** Sizes in dp at a scale of 1. */
export const FRAME = { padding: 14, headerHeight: 20, footerHeight: 16 };
const DESIGN_SIZE = { smallWidth: 158, mediumWidth: 320, height: 158 };

const MEDIUM_MIN_WIDTH = 250;
const SCALE_RANGE = { min: 0.65, max: 1.4 };

/** The space between a widget's header and its footer. */
export interface ContentArea {
  size: "small" | "medium";
  /** Multiplies every size of the design, so that a layout fits whatever the user resizes it to. */
  scale: number;
  width: number;
  height: number;
}

export interface ContentProps<Content> {
  content: Content;
  area: ContentArea;
}

export function computeContentArea(widgetWidth: number, widgetHeight: number): ContentArea {
  const size = widgetWidth >= MEDIUM_MIN_WIDTH ? "medium" : "small";
  const designWidth = size === "medium" ? DESIGN_SIZE.mediumWidth : DESIGN_SIZE.smallWidth;
  const fittingScale = Math.min(widgetWidth / designWidth, widgetHeight / DESIGN_SIZE.height);
  const scale = clampValue(fittingScale, SCALE_RANGE.min, SCALE_RANGE.max);
  return {
    size,
    scale,
    width: widgetWidth - 2 * FRAME.padding * scale,
    height: widgetHeight - (FRAME.padding + FRAME.headerHeight + FRAME.footerHeight) * scale,
  };
}
