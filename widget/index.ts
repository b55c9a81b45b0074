import type { WidgetAdapter } from "@/types/adapters/widgets";

export function createWidgetAdapter(): WidgetAdapter {
  return {};
}
