export * from "./useClimateSummary";
export * from "./useHistoryDays";
export * from "./useHistoryDownload";
export * from "./useLocalDate";
export * from "./useMetricYears";
export * from "./useNormalPeriod";
export * from "./useSpells";
