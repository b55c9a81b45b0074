export * from "./ForecastScreen";
