import type { ReactNode } from "react";
import type { Services } from "@/services";

export function registerWidgets(
  _services: Services,
  _wrapInProviders: (screen: ReactNode) => ReactNode,
): void {}
