import type { Place } from "@/types";

export function AirQualityCard(_props: { place: Place }): null {
  return null;
}
