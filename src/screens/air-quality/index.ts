export * from "./AirQualityCard";
export * from "./AirQualityScreen";
export * from "./AnnualAirQualityReport";
export * from "./useAnnualAirQualityHelp";
