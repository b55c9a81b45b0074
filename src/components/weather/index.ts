export * from "./WeatherIcon";
