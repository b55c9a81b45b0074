import type { ApiKeyProvider } from "@/types/apiKeys";

/** The keys that the mock server accepts. No live provider does. */
export const TEST_KEYS: Record<ApiKeyProvider, string> = {
  spain: "test-key-aemet",
  france: "test-key-meteo-france",
  openaq: "test-key-openaq",
};
