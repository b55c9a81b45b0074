import type { MapAdapter } from "@/types/adapters/map";

export function createBrowserMap(): MapAdapter {
  return {};
}
