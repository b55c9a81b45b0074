export * from "./calibration";
export * from "./constants";
export * from "./observations";
export * from "./rainScore";
export * from "./snapshots";
export * from "./summary";
export * from "./temperatureScores";
