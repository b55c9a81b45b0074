export * from "./AdviceSummary";
export { describeTimeRange } from "./describeAdvice";
export * from "./FeedbackPanel";
export * from "./GarmentRow";
