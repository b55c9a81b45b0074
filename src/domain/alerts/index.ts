export * from "./temperatureAlerts";
