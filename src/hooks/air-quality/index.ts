export * from "./useAnnualAirQuality";
