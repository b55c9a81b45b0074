import type { ReactNode } from "react";
import { AppState } from "react-native";
import { WidgetConfigurationScreen } from "@/screens/widgets";
import type { Services } from "@/services";
import { startWidgetUpdates } from "@/services/widgets/startWidgetUpdates";

/** Connects the widgets to the app's data, and to Android's requests and configuration activity. */
export function registerWidgets(
  { adapters, store, widgets }: Services,
  wrapInProviders: (screen: ReactNode) => ReactNode,
): void {
  adapters.widgets.registerHandlers?.({
    onUpdateRequested: (kind) => widgets.updateWidgets([kind]),
    onRemoved: widgets.removeWidget,
    renderConfigurationScreen: (props) => wrapInProviders(<WidgetConfigurationScreen {...props} />),
  });

  const { flushPendingUpdate } = startWidgetUpdates(store, widgets);
  AppState.addEventListener("change", (state) => {
    if (state !== "active") flushPendingUpdate();
  });
}
