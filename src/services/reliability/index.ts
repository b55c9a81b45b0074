export * from "./createReliabilityService";
export { dailyUpdateTable } from "./dailyUpdate";
export { readRows, saveRows } from "./monthlyTable";
export * from "./tables";
export * from "./trackRecord";
