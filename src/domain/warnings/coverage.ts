import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";

/** The current location has no country on a phone whose geocoder is absent or offline. */
const COUNTRY_CODES_BY_TIMEZONE: Partial<Record<string, string>> = {
  "Europe/Madrid": "ES",
  "Atlantic/Canary": "ES",
  "Africa/Ceuta": "ES",
  "Europe/Paris": "FR",
};

/** Returns the weather service of a site. Météo-France's warning map leaves out the overseas territories. */
export function findNationalProvider(
  site: Pick<Site, "countryCode" | "timezone" | "lat" | "lon">,
): NationalProvider | null {
  const countryCode = site.countryCode ?? COUNTRY_CODES_BY_TIMEZONE[site.timezone];
  if (countryCode === "ES") return "spain";
  const isInEurope = site.lat > 41 && site.lon > -6;
  return countryCode === "FR" && isInEurope ? "france" : null;
}
