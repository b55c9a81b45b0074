export * from "./WeatherScene";
