import { z } from "zod";

export const API_KEY_PROVIDERS = ["spain", "france", "openaq"] as const;

export type ApiKeyProvider = (typeof API_KEY_PROVIDERS)[number];

/** The weather services that give warnings and national stations. */
export type NationalProvider = Exclude<ApiKeyProvider, "openaq">;

export const apiKeySchema = z.object({
  value: z.string(),
  /** The result of the last test. No provider tells an expired key from a wrong one: both are `rejected`. */
  status: z.enum(["valid", "rejected", "unreachable"]),
  testedAt: z.number(),
  /** Météo-France needs one subscription per API, so a valid key can lack a feature. */
  unsubscribedFeatures: z.array(z.enum(["warnings", "stations"])),
});

export type ApiKey = z.infer<typeof apiKeySchema>;

export type ApiKeyFeature = ApiKey["unsubscribedFeatures"][number];

/** What screens know about a key: everything but its value. `unreadable` is a failure of the secure store. */
export type ApiKeyState = Omit<ApiKey, "value"> | { status: "missing" } | { status: "unreadable" };
