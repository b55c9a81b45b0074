import type { Place } from "@/types";

export function WarningList(_props: { place: Place }): null {
  return null;
}
