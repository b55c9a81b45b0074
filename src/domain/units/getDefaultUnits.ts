import type { DeviceLocale, Units } from "@/types";

export function getDefaultUnits({
  measurementSystem,
  temperatureUnit,
}: Pick<DeviceLocale, "measurementSystem" | "temperatureUnit">): Units {
  const isUsCustomary = measurementSystem === "us";
  const usesFahrenheit = temperatureUnit ? temperatureUnit === "fahrenheit" : isUsCustomary;
  return {
    tempUnit: usesFahrenheit ? "F" : "C",
    windUnit: isUsCustomary || measurementSystem === "uk" ? "mph" : "kmh",
    rainUnit: isUsCustomary ? "in" : "mm",
    pressureUnit: isUsCustomary ? "inHg" : "hPa",
  };
}
