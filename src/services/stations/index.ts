export * from "./createStationService";
export { getStationReportRef } from "./tables";
