import type { OrientationAdapter } from "@/types/adapters/orientation";

export type FakeOrientation = OrientationAdapter;

export function createFakeOrientation(): FakeOrientation {
  return {};
}
