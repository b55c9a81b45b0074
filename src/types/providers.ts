export const PROVIDER_IDS = [
  "forecast",
  "geocoding",
  "archive",
  "previousRuns",
  "historicalForecast",
  "airQuality",
  "metar",
  "aemet",
  "meteoFrance",
  "openaq",
  "radar",
  "satellite",
] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

/** The base URL of each provider, or null when the build does not configure it. */
export type Endpoints = Record<ProviderId, string | null>;
