import type { MapAdapter } from "@/types/adapters/map";
import { getDevState } from "../../devState";
import { SvgMap } from "./SvgMap";

export function createBrowserMap(): MapAdapter {
  return { isAvailable: () => getDevState().hasMapKey, keepsShownFrames: false, MapView: SvgMap };
}
