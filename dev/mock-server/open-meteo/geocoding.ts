import { CITIES, type City } from "../cities";
import { buildJsonResponse, type MockRequest, type MockResponse } from "../types";

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\p{Diacritic}/gu, "")
    .toLowerCase()
    .replace(/ø/g, "o");
}

function isMatch(city: City, query: string, countryName: string): boolean {
  const [name, qualifier] = foldText(query)
    .split(",")
    .map((part) => part.trim());
  const isNameMatch = city.searchNames
    .map(foldText)
    .some((candidate) => (name.length >= 3 ? candidate.startsWith(name) : candidate === name));
  return isNameMatch && (!qualifier || [countryName, city.region].map(foldText).includes(qualifier));
}

export function handleGeocodingRequest({ path, query }: MockRequest): MockResponse {
  const { name, language = "en", count = "10" } = query;
  if (path !== "/v1/search") return buildJsonResponse({ error: true, reason: "Not Found" }, 404);
  if (name === undefined)
    return buildJsonResponse({ error: true, reason: "Parameter 'name' is required" }, 400);

  const countryNames = new Intl.DisplayNames(language, { type: "region" });
  const getCountryName = (city: City): string => countryNames.of(city.countryCode) ?? city.countryCode;
  const results = CITIES.filter((city) => isMatch(city, name, getCountryName(city)))
    .slice(0, Number(count))
    // Like the provider's protobuf encoding, this omits empty and zero fields.
    .map((city) => ({
      id: CITIES.indexOf(city) + 1,
      name: city.name,
      latitude: city.lat || undefined,
      longitude: city.lon || undefined,
      elevation: city.elevationM || undefined,
      feature_code: "PPL",
      timezone: city.timezone,
      country_code: city.countryCode,
      country: getCountryName(city),
      admin1: city.region || undefined,
      admin2: city.district || undefined,
      postcodes: city.postalCode ? [city.postalCode] : undefined,
    }));
  return buildJsonResponse({ results: results.length > 0 ? results : undefined, generationtime_ms: 0.5 });
}
