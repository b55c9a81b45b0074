export * from "./aggregateYear";
export * from "./concentrationUnits";
export * from "./coverage";
export * from "./indices";
export * from "./outlook";
