import type { OrientationAdapter } from "@/types/adapters/orientation";

export function createBrowserOrientation(): OrientationAdapter {
  return {};
}
