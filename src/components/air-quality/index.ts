export * from "./AirForecastCard";
export * from "./AirHistoryCard";
export * from "./AirOverviewCard";
export * from "./AirQualitySummary";
export * from "./AnnualAirChartCard";
export * from "./AnnualAirExtremes";
export * from "./PollenCard";
export * from "./PollutantsCard";
