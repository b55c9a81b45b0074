export * from "./ConditionsPanel";
export * from "./TodayLayout";
