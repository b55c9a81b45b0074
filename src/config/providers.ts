import type { Endpoints, ProviderId } from "@/types";

interface ProviderConfig {
  /** The organisation that runs the service, as credited to users. Null for a source set by the build. */
  operator: string | null;
  timeoutMs: number;
  /** The pause after a 429 whose headers name none. */
  rateLimitPauseMs: number;
  /** The provider serves images from other hosts of its own domain. */
  hasTileHosts?: boolean;
}

// Open-Meteo omits Retry-After only when too many requests run at once, which clears within seconds.
const OPEN_METEO = { operator: "Open-Meteo", rateLimitPauseMs: 3_000 };

/** The allowlist: the HTTP client contacts nothing else, and the privacy screen describes each entry. */
export const PROVIDERS: Record<ProviderId, ProviderConfig> = {
  forecast: { ...OPEN_METEO, timeoutMs: 10_000 },
  geocoding: { ...OPEN_METEO, timeoutMs: 8_000 },
  archive: { ...OPEN_METEO, timeoutMs: 45_000 },
  previousRuns: { ...OPEN_METEO, timeoutMs: 25_000 },
  historicalForecast: { ...OPEN_METEO, timeoutMs: 45_000 },
  airQuality: { ...OPEN_METEO, timeoutMs: 25_000 },
  metar: { operator: "NOAA Aviation Weather Center", timeoutMs: 12_000, rateLimitPauseMs: 60_000 },
  aemet: { operator: "AEMET", timeoutMs: 25_000, rateLimitPauseMs: 60_000 },
  meteoFrance: { operator: "Météo-France", timeoutMs: 15_000, rateLimitPauseMs: 60_000 },
  openaq: { operator: "OpenAQ", timeoutMs: 20_000, rateLimitPauseMs: 60_000 },
  radar: { operator: null, timeoutMs: 10_000, rateLimitPauseMs: 60_000, hasTileHosts: true },
  satellite: { operator: null, timeoutMs: 15_000, rateLimitPauseMs: 60_000 },
};

/** Radar and satellite are build settings without a default. */
export const LIVE_ENDPOINTS: Endpoints = {
  forecast: "https://api.open-meteo.com",
  geocoding: "https://geocoding-api.open-meteo.com",
  archive: "https://archive-api.open-meteo.com",
  previousRuns: "https://previous-runs-api.open-meteo.com",
  historicalForecast: "https://historical-forecast-api.open-meteo.com",
  airQuality: "https://air-quality-api.open-meteo.com",
  metar: "https://aviationweather.gov",
  aemet: "https://opendata.aemet.es",
  meteoFrance: "https://public-api.meteofrance.fr",
  openaq: "https://api.openaq.org",
  radar: null,
  satellite: null,
};

export const OPEN_METEO_LICENCE_URL = "https://open-meteo.com/en/licence";
