export * from "./createForecastService";
