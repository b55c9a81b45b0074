import "./global.css";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { createServices } from "@/services";
import type { Adapters } from "@/types";
import { App, AppProviders } from "./App";
import { registerWidgets } from "./registerWidgets";

/**
 * The composition root. An entry calls it synchronously at module scope, because the OS can start the
 * bundle for the background task or a widget without mounting any view.
 */
export function registerApp(adapters: Adapters, overlay?: ReactNode): void {
  const services = createServices(adapters);
  services.background.registerBackgroundTask();
  registerWidgets(services, (screen) => <AppProviders services={services}>{screen}</AppProviders>);
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} overlay={overlay} />);
}
