import type { CoreServices } from "../createCoreServices";
import type { Table } from "../storage";

export const CLOTHING_USER_TABLES: Table<unknown>[] = [];

export type ClothingService = object;

export function createClothingService(_core: CoreServices): ClothingService {
  return {};
}
