import type { CoreServices } from "../createCoreServices";

export type CompareService = object;

export function createCompareService(_core: CoreServices): CompareService {
  return {};
}
