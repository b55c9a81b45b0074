export * from "./calibration";
export * from "./calibrationSummary";
export * from "./constants";
export * from "./leadReports";
export * from "./observations";
export * from "./rainScore";
export * from "./snapshots";
export * from "./temperatureScores";
