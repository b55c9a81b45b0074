import { MoonPhase as computeElongationDeg, SearchMoonPhase } from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";
import { RADIANS_PER_DEGREE } from "@/utils";

const PRINCIPAL_PHASE_NAMES = ["new", "firstQuarter", "full", "lastQuarter"] as const;
const INTERMEDIATE_PHASE_NAMES = [
  "waxingCrescent",
  "waxingGibbous",
  "waningGibbous",
  "waningCrescent",
] as const;

/** About half a day of the Moon's motion, so that each principal phase names one night. */
const PRINCIPAL_PHASE_HALF_WIDTH_DEG = 7;

const NEW_AND_FULL_ELONGATIONS_DEG = [0, 180];
const MAX_LUNATION_DAY_COUNT = 31;

export interface MoonPhase {
  name: (typeof PRINCIPAL_PHASE_NAMES)[number] | (typeof INTERMEDIATE_PHASE_NAMES)[number];
  /** From 0 at new moon to 1 at full moon. */
  illuminatedFraction: number;
  /** A waxing Moon is lit on the right north of the equator, and on the left south of it. */
  litSide: "left" | "right";
  /** South of the equator the Moon's surface appears rotated by 180°. */
  isSouthUp: boolean;
}

export function computeMoonPhase({ lat }: Coordinates, time: Instant): MoonPhase {
  const elongationDeg = computeElongationDeg(new Date(time));
  const isWaxing = elongationDeg < 180;
  const isSouthUp = lat < 0;
  return {
    name: getPhaseName(elongationDeg),
    illuminatedFraction: (1 - Math.cos(elongationDeg * RADIANS_PER_DEGREE)) / 2,
    litSide: isWaxing === isSouthUp ? "left" : "right",
    isSouthUp,
  };
}

function getPhaseName(elongationDeg: number): MoonPhase["name"] {
  const nearestQuarter = Math.round(elongationDeg / 90);
  return Math.abs(elongationDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_HALF_WIDTH_DEG
    ? PRINCIPAL_PHASE_NAMES[nearestQuarter % 4]
    : INTERMEDIATE_PHASE_NAMES[Math.floor(elongationDeg / 90)];
}

/** Lists the instants of the next new moon and the next full moon, the earlier one first. */
export function listNextNewAndFullMoon(time: Instant): Instant[] {
  return NEW_AND_FULL_ELONGATIONS_DEG.flatMap(
    (elongationDeg) =>
      SearchMoonPhase(elongationDeg, new Date(time), MAX_LUNATION_DAY_COUNT)?.date.getTime() ?? [],
  ).sort((first, second) => first - second);
}
