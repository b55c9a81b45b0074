export * from "./WidgetGuideCard";
export * from "./WidgetKindCard";
