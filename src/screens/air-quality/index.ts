export * from "./AirQualityScreen";
export * from "./AirQualityCard";
export * from "./AnnualAirQualityReport";
