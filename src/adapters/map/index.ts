import type { MapAdapter } from "@/types/adapters/map";

export function createMapAdapter(): MapAdapter {
  return {};
}

export function getTileEndpoints(): { radar: string | null; satellite: string | null } {
  return { radar: null, satellite: null };
}
