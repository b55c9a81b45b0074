export * from "./createRadarHandler";
export * from "./createSatelliteHandler";
