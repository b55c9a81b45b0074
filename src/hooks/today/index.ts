export * from "./useSceneState";
export * from "./useTodayWeather";
