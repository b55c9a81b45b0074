import { z } from "zod";
import type { GeocodingResult, Language } from "@/types";
import { resolveTimeZone, roundCoordinates } from "@/utils";
import type { HttpClient } from "../../http";

/** GeoNames marks an unknown elevation with ±9999. */
const MAX_VALID_ELEVATION_M = 9000;

// The provider omits empty and zero fields, a coordinate of 0 included.
const responseSchema = z.object({
  generationtime_ms: z.number().optional(),
  results: z
    .array(
      z.object({
        name: z.string(),
        latitude: z.number().default(0),
        longitude: z.number().default(0),
        elevation: z.number().optional(),
        timezone: z.string().optional(),
        country: z.string().optional(),
        country_code: z.string().optional(),
        admin1: z.string().optional(),
        admin2: z.string().optional(),
        postcodes: z.array(z.string()).default([]),
      }),
    )
    .default([]),
});

export function parseGeocodingResults(body: unknown): GeocodingResult[] {
  return responseSchema.parse(body).results.map((result) => ({
    ...roundCoordinates({ lat: result.latitude, lon: result.longitude }),
    name: result.name,
    elevationM:
      result.elevation !== undefined && Math.abs(result.elevation) < MAX_VALID_ELEVATION_M
        ? result.elevation
        : null,
    timezone: resolveTimeZone(result.timezone, result.longitude),
    region: result.admin1 ?? null,
    district: result.admin2 ?? null,
    postalCode: result.postcodes[0] ?? null,
    countryName: result.country ?? null,
    countryCode: result.country_code ?? null,
  }));
}

export function fetchGeocodingResults(
  http: HttpClient,
  name: string,
  language: Language,
  signal?: AbortSignal,
): Promise<GeocodingResult[]> {
  return http.getJson({
    providerId: "geocoding",
    url: "/v1/search",
    params: { name, language },
    signal,
    parse: parseGeocodingResults,
  });
}
