import type { Place } from "@/types";

export function StationCard(_props: { place: Place }): null {
  return null;
}
