import type { OrientationAdapter } from "@/types/adapters/orientation";

export function createOrientationAdapter(): OrientationAdapter {
  return {};
}
