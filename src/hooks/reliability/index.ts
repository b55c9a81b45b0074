export * from "./useReliabilitySummary";
export * from "./useTrackRecord";
