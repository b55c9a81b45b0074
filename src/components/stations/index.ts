export * from "./StationSummary";
