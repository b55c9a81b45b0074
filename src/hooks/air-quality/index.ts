export * from "./useAirQuality";
export * from "./useAirStation";
export * from "./useAnnualAirQuality";
