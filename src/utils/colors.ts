import { scaleLinear } from "d3-scale";
import { anomalyStops, temperatureStops } from "@/theme";

export const getTemperatureColor: (temperatureC: number) => string = scaleLinear<string>(
  temperatureStops.valuesC,
  temperatureStops.colors,
).clamp(true);

export const getAnomalyColor: (anomalyC: number) => string = scaleLinear<string>(
  anomalyStops.valuesC,
  anomalyStops.colors,
).clamp(true);

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
