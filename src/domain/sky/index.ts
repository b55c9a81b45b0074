export * from "./moonPhase";
export * from "./solarSystem";
