import type { Place } from "@/types";

export function AnnualAirQualityReport(_props: { place: Place }): null {
  return null;
}
