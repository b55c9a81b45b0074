export * from "./createWidgetService";
export * from "./tables";
