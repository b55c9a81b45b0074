export * from "./ReliabilityScreen";
export * from "./ReliabilityCard";
