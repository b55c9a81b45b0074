export * from "./async";
export * from "./colors";
export * from "./dates";
export * from "./deepLinks";
export * from "./geometry";
export * from "./numbers";
export * from "./timeSlices";
export * from "./timeZones";
