import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@/config";
import { getAlternativeSpelling, normalizeText } from "@/domain/places";
import type { GeocodingResult, Language } from "@/types";
import type { HttpClient } from "../http";
import { fetchGeocodingResults } from "../providers/open-meteo";
import { PlaceError } from "./PlaceError";

export async function searchPlaces(
  http: HttpClient,
  text: string,
  language: Language,
  signal?: AbortSignal,
): Promise<GeocodingResult[]> {
  // Phone keyboards type a curly apostrophe, and the geocoder's names have a straight one.
  const query = normalizeText(text).replace(/[‘’]/g, "'");
  if (query.length < MIN_SEARCH_LENGTH) return [];
  if (query.length > MAX_SEARCH_LENGTH) throw new PlaceError("queryTooLong");

  const results = await fetchGeocodingResults(http, query, language, signal);
  const alternativeQuery = results.length === 0 ? getAlternativeSpelling(query) : null;
  return alternativeQuery ? fetchGeocodingResults(http, alternativeQuery, language, signal) : results;
}
