import type { Units } from "@/types";

/** Values are stored in °C, km/h, mm of rain, cm of snow, hPa, km of distance, m of elevation and µg/m³. */
export type QuantityKind =
  | "temperature"
  | "temperatureDifference"
  | "wind"
  | "rain"
  | "snow"
  | "pressure"
  | "distance"
  | "elevation"
  | "percent"
  | "angle"
  | "concentration";

type UnitName = Units[keyof Units] | "cm" | "km" | "mi" | "m" | "ft" | "percent" | "angle" | "concentration";

interface Quantity {
  value: number;
  unit: UnitName;
  /** The number of decimals that is meaningful at this size. */
  decimalCount: number;
}

const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;
const METRES_PER_FOOT = 0.3048;
const KMH_PER_WIND_UNIT = { kmh: 1, ms: 3.6, mph: KM_PER_MILE, kn: 1.852 };
const HPA_PER_PRESSURE_UNIT = { hPa: 1, inHg: 33.86389, mmHg: 1.333224 };

/** Converts a stored value to the user's unit. Distances follow the wind unit, and snow the rain unit. */
export function convertQuantity(kind: QuantityKind, value: number, units: Units): Quantity {
  const { tempUnit, windUnit, rainUnit, pressureUnit } = units;
  switch (kind) {
    case "temperature":
      return buildQuantity(tempUnit === "F" ? value * 1.8 + 32 : value, tempUnit);
    case "temperatureDifference":
      return buildQuantity(tempUnit === "F" ? value * 1.8 : value, tempUnit);
    case "wind":
      return buildQuantity(value / KMH_PER_WIND_UNIT[windUnit], windUnit);
    case "rain":
      return rainUnit === "in"
        ? buildQuantity(value / MM_PER_INCH, "in", Math.abs(value) < MM_PER_INCH ? 2 : 1)
        : buildQuantity(value, "mm", Math.abs(value) < 10 ? 1 : 0);
    case "snow":
      return rainUnit === "in"
        ? buildQuantity((value * 10) / MM_PER_INCH, "in", 1)
        : buildQuantity(value, "cm", Math.abs(value) < 10 ? 1 : 0);
    case "pressure":
      return buildQuantity(
        value / HPA_PER_PRESSURE_UNIT[pressureUnit],
        pressureUnit,
        pressureUnit === "inHg" ? 2 : 0,
      );
    case "distance":
      return windUnit === "mph" ? buildQuantity(value / KM_PER_MILE, "mi") : buildQuantity(value, "km");
    case "elevation":
      return windUnit === "mph" ? buildQuantity(value / METRES_PER_FOOT, "ft") : buildQuantity(value, "m");
    default:
      return buildQuantity(value, kind);
  }
}

function buildQuantity(value: number, unit: UnitName, decimalCount = 0): Quantity {
  return { value, unit, decimalCount };
}
