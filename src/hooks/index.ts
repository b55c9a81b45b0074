export * from "./useAction";
export * from "./useForecast";
export * from "./useIsOnline";
export * from "./usePlaceSearch";
export * from "./usePlaces";
export * from "./useRefreshTask";
export * from "./useStoredQuery";
