export * from "./planPlaceImport";
export * from "./settings";
