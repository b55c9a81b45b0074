import type { Place } from "@/types";

export function PossibleRecordBanner(_props: { place: Place }): null {
  return null;
}
