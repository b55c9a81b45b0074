export * from "./AlertRow";
export * from "./StatusRow";
export * from "./ThresholdSlider";
