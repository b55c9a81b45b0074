import type { MapAdapter } from "@/types/adapters/map";

export type FakeMap = MapAdapter;

export function createFakeMap(): FakeMap {
  return {};
}
