export * from "./createAirQualityService";
export * from "./tables";
