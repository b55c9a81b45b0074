export * from "./UsefulThingsScreen";
export * from "./AnnualReportsScreen";
export * from "./RecordsScreen";
export * from "./YearVsNormalScreen";
export * from "./WavesScreen";
export * from "./AnyDayScreen";
export * from "./TripPlannerScreen";
export * from "./ShareSummaryScreen";
