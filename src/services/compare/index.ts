export * from "./createCompareService";
export * from "./tables";
