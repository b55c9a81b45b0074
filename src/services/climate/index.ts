export * from "./createClimateService";
export * from "./tables";
