export type WidgetAdapter = object;
