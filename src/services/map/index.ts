import type { CoreServices } from "../createCoreServices";

export type MapService = object;

export function createMapService(_core: CoreServices): MapService {
  return {};
}
