export * from "./useComparison";
export * from "./useComparisonRefresh";
