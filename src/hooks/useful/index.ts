export * from "./useAnnualReports";
export * from "./useEntryPreviews";
export * from "./useStoredDay";
export * from "./useTripPlan";
export * from "./useWeekNormals";
