export * from "./getSourceDomain";
export * from "./radar";
export * from "./satellite";
