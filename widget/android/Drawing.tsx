import type { ReactNode } from "react";
import { SvgWidget } from "react-native-android-widget";

/** The library records an SVG at its stated size in whole pixels, so a larger size keeps its proportions exact. */
const PIXELS_PER_DP = 3;

interface DrawingProps {
  width: number;
  height: number;
  /** SVG elements, with coordinates in dp. */
  elements: string[];
}

export function Drawing({ width, height, elements }: DrawingProps): ReactNode {
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXELS_PER_DP}" height="${height * PIXELS_PER_DP}" viewBox="0 0 ${width} ${height}">`,
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${elements.join("")}</g>`,
    "</svg>",
  ].join("");
  return <SvgWidget svg={svg} style={{ width, height }} />;
}
