export * from "./useNearestObservation";
