import { least } from "d3-array";
import { BRIEF_VISIT_RETENTION_DAYS, REGULAR_VISIT_DAY_COUNT, SITE_REUSE_RADIUS_KM } from "@/config";
import type { Coordinates, GeocodingResult, Instant, PlaceRecord, Site } from "@/types";
import { computeDistanceKm, countDaysBetween, getLocalDate, roundCoordinates } from "@/utils";

/** The id follows from the coordinates, so that the same site has the same keys on every device. */
export function buildSiteId(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat}_${lon}`;
}

export function parseSiteId(siteId: string): Coordinates {
  const [lat, lon] = siteId.split("_").map(Number);
  return { lat, lon };
}

export function buildSite(source: GeocodingResult, now: Instant): Site {
  const { elevationM, timezone, countryCode, postalCode, district, name } = source;
  return {
    id: buildSiteId(source),
    ...roundCoordinates(source),
    elevationM,
    timezone,
    countryCode,
    postalCode,
    district,
    name,
    createdAt: now,
    visitDayCount: 0,
    lastVisitDate: null,
  };
}

/** Returns the nearest site within the reuse radius. */
export function findNearbySite(sites: Site[], coordinates: Coordinates): Site | null {
  const nearest = least(sites, (site: Site) => computeDistanceKm(site, coordinates));
  return nearest && computeDistanceKm(nearest, coordinates) <= SITE_REUSE_RADIUS_KM ? nearest : null;
}

/**
 * A favourite adopts the site at its coordinates, or a nearby one that only the current location used.
 * A site in another country has other warnings and can have another time zone, so it is not adopted.
 */
export function findAdoptableSite(
  sites: Site[],
  places: PlaceRecord[],
  location: Pick<Site, "lat" | "lon" | "countryCode">,
): Site | null {
  const favouriteSiteIds = new Set(
    places.filter((place) => !place.isCurrentLocation).map((place) => place.siteId),
  );
  const candidates = sites
    .filter((site) => !favouriteSiteIds.has(site.id))
    .filter(
      ({ countryCode }) => !countryCode || !location.countryCode || countryCode === location.countryCode,
    );
  return sites.find((site) => site.id === buildSiteId(location)) ?? findNearbySite(candidates, location);
}

/** Supplies what a current-location site lacks when it was created without a connection. */
export function completeSite(site: Site, result: GeocodingResult): Site {
  const { elevationM, timezone, name, countryCode, postalCode, district } = result;
  return {
    ...site,
    ...(site.elevationM === null && { elevationM, timezone }),
    ...(site.countryCode === null && { name, countryCode, postalCode, district }),
  };
}

export function recordVisit(site: Site, now: Instant): Site {
  const today = getLocalDate(now, site.timezone);
  return site.lastVisitDate === today
    ? site
    : { ...site, lastVisitDate: today, visitDayCount: site.visitDayCount + 1 };
}

/** Lists the earlier current-location sites that were visited briefly and long ago. */
export function listExpiredSites(sites: Site[], places: PlaceRecord[], now: Instant): Site[] {
  return sites.filter(
    (site) =>
      !places.some((place) => place.siteId === site.id) &&
      site.lastVisitDate !== null &&
      site.visitDayCount < REGULAR_VISIT_DAY_COUNT &&
      countDaysBetween(site.lastVisitDate, getLocalDate(now, site.timezone)) > BRIEF_VISIT_RETENTION_DAYS,
  );
}
