import type { ReactNode } from "react";
import type { WidgetInstance, WidgetKind } from "../widgets";
import type { WidgetTimelineEntry } from "../widgetViewModels";

export interface WidgetTimeline {
  widgetId: string;
  /** In order of time. The first entry is for the present. */
  entries: WidgetTimelineEntry[];
}

export interface WidgetConfigurationProps {
  widget: WidgetInstance;
  onFinish(result: "ok" | "cancel"): void;
}

export interface WidgetHandlers {
  /** A widget of `kind` was added or resized, or its periodic update is due. */
  onUpdateRequested(kind: WidgetKind): Promise<void>;
  onRemoved(widget: WidgetInstance): Promise<void>;
  renderConfigurationScreen(props: WidgetConfigurationProps): ReactNode;
}

export interface WidgetAdapter {
  /** iOS shows future timeline entries by itself. Android shows one entry, and asks the app for the next. */
  platform: "ios" | "android";
  /** Lists the widgets that the user has added on Android, and every slot on iOS. */
  listWidgets(kind: WidgetKind): Promise<WidgetInstance[]>;
  /** `timelines` has one item for each widget of `kind`. */
  drawWidgets(kind: WidgetKind, timelines: WidgetTimeline[]): Promise<void>;
  /** Android only. Called once, synchronously at module scope. */
  registerHandlers?(handlers: WidgetHandlers): void;
  /** Android only. Asks the launcher to add a widget, and returns false when it cannot. */
  requestPin?(kind: WidgetKind): Promise<boolean>;
}
