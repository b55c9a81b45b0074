import type { Pollutant } from "@/types/airQuality";

/** µg/m³ per part per billion at 20 °C, the European reference: the molar mass divided by 24.06. */
const MICROGRAMS_PER_PPB = { o3: 2.0, no2: 1.91, so2: 2.66, co: 1.16 };

/** Returns the factor from `unit` to µg/m³, or null when `unit` is unknown or does not apply to `pollutant`. */
export function getMicrogramsPerUnit(pollutant: Pollutant, unit: string): number | null {
  if (unit === "µg/m³") return 1;
  if (pollutant === "pm25" || pollutant === "pm10") return null;
  if (unit === "ppb") return MICROGRAMS_PER_PPB[pollutant];
  return unit === "ppm" ? MICROGRAMS_PER_PPB[pollutant] * 1000 : null;
}
