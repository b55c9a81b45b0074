export * from "./alignForecasts";
export * from "./mergeForecasts";
