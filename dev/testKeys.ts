import type { ApiKeyProvider } from "@/types/apiKeys";

/** The keys that the mock server accepts. No live provider does. */
export const TEST_KEYS: Record<ApiKeyProvider, string> = {
  spain: "test-key-aemet",
  france: "test-key-meteo-france",
  openaq: "test-key-openaq",
};

/** A Météo-France key that is subscribed to the warnings but not to the observations. */
export const WARNINGS_ONLY_FRANCE_KEY = "test-key-vigilance-only";
