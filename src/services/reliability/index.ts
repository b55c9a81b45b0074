export * from "./createReliabilityService";
export { dailyUpdateTable } from "./dailyUpdate";
export * from "./loadReliabilityReport";
export { readRows, saveRows } from "./monthlyTable";
export * from "./tables";
export * from "./trackRecord";
