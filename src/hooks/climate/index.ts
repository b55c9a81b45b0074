export * from "./useClimateSummary";
