import type { WidgetAdapter } from "@/types/adapters/widgets";

export type FakeWidgets = WidgetAdapter;

export function createFakeWidgets(): FakeWidgets {
  return {};
}
