export * from "./createCompareService";
