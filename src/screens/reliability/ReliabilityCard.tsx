import type { Place } from "@/types";

export function ReliabilityCard(_props: { place: Place }): null {
  return null;
}
