export type { ComparedPlace } from "./comparedPlace";
export * from "./ConditionsCard";
export * from "./DailyComparisonCards";
export { describeComparisonPreview } from "./describeDifference";
export * from "./HourlyComparisonCard";
export * from "./PlacePairPicker";
