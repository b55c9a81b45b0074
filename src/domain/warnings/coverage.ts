import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";

/** Returns the weather service of a site. Météo-France's warning map leaves out the overseas territories. */
export function findNationalProvider({
  countryCode,
  lat,
  lon,
}: Pick<Site, "countryCode" | "lat" | "lon">): NationalProvider | null {
  if (countryCode === "ES") return "spain";
  const isInEurope = lat > 41 && lon > -6;
  return countryCode === "FR" && isInEurope ? "france" : null;
}
