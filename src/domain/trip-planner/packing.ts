import type { Measurement } from "@/types";
import { DAY_THRESHOLDS, DAYS_PER_WEEK, type WeekNormal } from "../climate";
import { listGarmentsForRange, selectOutfit, type Garment } from "../clothing";

export interface PackingList {
  garments: Garment[];
  /** The usual low and the usual high call for different clothes. */
  needsLayers: boolean;
}

/** Returns the usual number of rainy days in the week, as a whole number. */
export function countUsualWetDays({ wetDayPercent }: WeekNormal): Measurement {
  return wetDayPercent === null ? null : Math.round((wetDayPercent / 100) * DAYS_PER_WEEK);
}

/** Packs for the usual low and high, and for rain when the week usually has a rainy day. */
export function buildPackingList(normal: WeekNormal, comfortOffsetC: number): PackingList | null {
  const { tMin: minC, tMax: maxC } = normal;
  if (minC === null || maxC === null) return null;
  const garments = listGarmentsForRange({ minC, maxC }, comfortOffsetC);
  const rainGear = maxC <= DAY_THRESHOLDS.frostC ? "boots" : "umbrella";
  return {
    garments: countUsualWetDays(normal) ? [...garments, rainGear] : garments,
    needsLayers: selectOutfit({ minC, maxC }, comfortOffsetC).needsLayers,
  };
}
