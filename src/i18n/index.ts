export * from "./createLocalization";
export * from "./translate";
export * from "./describeSkyState";
