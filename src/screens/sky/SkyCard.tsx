import type { Place } from "@/types";

export function SkyCard(_props: { place: Place }): null {
  return null;
}
