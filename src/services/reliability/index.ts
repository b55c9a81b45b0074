export * from "./createReliabilityService";
export * from "./monthlyTable";
export * from "./tables";
export * from "./trackRecord";
