export * from "./formatStationName";
export * from "./nearestStations";
