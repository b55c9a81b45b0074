export * from "./useClimateQuery";
export * from "./useClimateSummary";
export * from "./useHistoryDays";
export * from "./useHistoryDownload";
export * from "./useLocalDate";
export * from "./useMetricYears";
export * from "./useRetryWhenPossible";
export * from "./useSpells";
