import { z } from "zod";
import type { Coordinates } from "./common";

export const siteSchema = z.object({
  id: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Null lets the provider use its own terrain model. */
  elevationM: z.number().nullable(),
  timezone: z.string(),
  countryCode: z.string().nullable(),
  postalCode: z.string().nullable(),
  /** The second administrative level, such as a French département. */
  district: z.string().nullable(),
  /** The geocoder's name, which labels a site that no place refers to any more. */
  name: z.string(),
  createdAt: z.number(),
  /** The number of distinct local dates on which this site was the current location. */
  visitDayCount: z.int().nonnegative(),
  lastVisitDate: z.iso.date().nullable(),
});

/** The owner of weather data. Several places can refer to one site. */
export type Site = z.infer<typeof siteSchema>;

export const placeSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  /** The site id of the place's own coordinates. It differs from `siteId` after adopting a nearby site. */
  sourceSiteId: z.string(),
  name: z.string().min(1),
  /** In the language of the search. Shown only when the site's `countryCode` has no name. */
  countryName: z.string().nullable(),
  isCurrentLocation: z.boolean(),
  sortIndex: z.int(),
  createdAt: z.number(),
});

export type PlaceRecord = z.infer<typeof placeSchema>;

/** A place joined with its site, which holds the coordinates, country code and time zone. */
export interface Place extends PlaceRecord {
  site: Site;
}

/** The fields that a weather request needs. A `Site` and a `GeocodingResult` both have them. */
export interface WeatherLocation extends Coordinates {
  elevationM: number | null;
  timezone: string;
}

export interface Address {
  name: string;
  region: string | null;
  district: string | null;
  postalCode: string | null;
  countryName: string | null;
  countryCode: string | null;
}

export interface GeocodingResult extends WeatherLocation, Address {}

export const namedLocationSchema = siteSchema.pick({
  name: true,
  lat: true,
  lon: true,
  elevationM: true,
  timezone: true,
});

/** A location that the user picked for one screen, without saving it as a place. */
export type NamedLocation = z.infer<typeof namedLocationSchema>;
