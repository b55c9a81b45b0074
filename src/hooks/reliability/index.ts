export * from "./useBackfillStatus";
export * from "./useReliabilityReport";
export * from "./useReliabilitySummary";
export * from "./useTrackRecord";
