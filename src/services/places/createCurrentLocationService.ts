import { LOCATION_TIMEOUT_MS } from "@/config";
import { buildSite, findNearbySite, recordVisit } from "@/domain/places";
import type { Adapters, Address, Coordinates, Site } from "@/types";
import { applyTimeout, createSingleFlight, resolveTimeZone, roundCoordinates } from "@/utils";
import { forecastTable, type ForecastService } from "../forecast";
import type { SettingsService } from "../settings";
import type { Store } from "../storage";
import type { PlaceService } from "./createPlaceService";
import { PlaceError } from "./PlaceError";
import { CURRENT_LOCATION_PLACE_ID, placeTable, siteTable } from "./tables";

const REVERSE_GEOCODING_TIMEOUT_MS = 4_000;

interface Dependencies {
  adapters: Pick<Adapters, "clock" | "device" | "location">;
  store: Store;
  settings: SettingsService;
  places: PlaceService;
  forecast: ForecastService;
}

export interface CurrentLocationService {
  /** Asks for the permission, then adds and selects the current location. Throws a `PlaceError` otherwise. */
  enableCurrentLocation(): Promise<void>;
  /** Removes the place and keeps its site, which is then listed in the storage settings. */
  disableCurrentLocation(): Promise<void>;
  /** Moves the current-location place to the device's position, if it is on. Never prompts. */
  updateCurrentLocation(): Promise<void>;
}

export function createCurrentLocationService({
  adapters,
  store,
  settings,
  places,
  forecast,
}: Dependencies): CurrentLocationService {
  const { clock, device, location } = adapters;
  const placeRef = placeTable.getRef({ id: CURRENT_LOCATION_PLACE_ID });
  const joinOrStart = createSingleFlight<void>();

  async function getRoundedPosition(): Promise<Coordinates> {
    try {
      return roundCoordinates(await applyTimeout(location.getPosition(), LOCATION_TIMEOUT_MS));
    } catch (cause) {
      throw new PlaceError("locationUnavailable", { cause });
    }
  }

  /** Returns null when the system geocoder is offline or absent; the next update asks again. */
  function findAddress(position: Coordinates): Promise<Address | null> {
    return applyTimeout(location.reverseGeocode(position), REVERSE_GEOCODING_TIMEOUT_MS).catch(() => null);
  }

  async function createSite(position: Coordinates): Promise<Site> {
    // The first forecast also gives the time zone, which the device can have wrong after a flight.
    // If it fails, the refresh that follows requests it again and reports the error.
    const firstForecast = await forecast
      .downloadForecast({ ...position, elevationM: null, timezone: "auto" })
      .catch(() => null);
    const timezone = resolveTimeZone(firstForecast?.timezone ?? device.getLocale().timezone, position.lon);
    const site = buildSite(
      {
        ...position,
        ...buildUnnamedAddress(position),
        elevationM: firstForecast?.elevationM ?? null,
        timezone,
      },
      clock.now(),
    );
    store.reopenSite(site.id);
    await store.write(siteTable.getRef({ siteId: site.id }), recordVisit(site, clock.now()));
    if (firstForecast)
      await store.write(forecastTable.getRef({ siteId: site.id }), { ...firstForecast, timezone });
    return site;
  }

  async function resolveSite(): Promise<Site> {
    const position = await getRoundedPosition();
    const nearbySite = findNearbySite(await places.listSites(), position);
    if (nearbySite && nearbySite.name !== buildUnnamedAddress(nearbySite).name) return nearbySite;

    const [site, address] = await Promise.all([nearbySite ?? createSite(position), findAddress(position)]);
    if (!address) return site;
    const { name, countryCode, postalCode, district } = address;
    return { ...site, name, countryCode, postalCode, district };
  }

  function moveToSite(site: Site): Promise<void> {
    return places.runExclusive(async () => {
      if (!(await settings.getSettings()).currentLocationOn) return;
      await store.update(siteTable.getRef({ siteId: site.id }), () => recordVisit(site, clock.now()));
      await store.update(placeRef, (stored) =>
        stored?.siteId === site.id && stored.name === site.name
          ? stored
          : {
              id: CURRENT_LOCATION_PLACE_ID,
              siteId: site.id,
              sourceSiteId: site.id,
              name: site.name,
              countryName: null,
              isCurrentLocation: true,
              sortIndex: -1,
              createdAt: clock.now(),
            },
      );
    });
  }

  function disableCurrentLocation(): Promise<void> {
    return places.runExclusive(async () => {
      await store.remove(placeRef);
      await settings.updateSettings({ currentLocationOn: false });
    });
  }

  return {
    async enableCurrentLocation() {
      if ((await location.requestPermission()) !== "granted") throw new PlaceError("locationDenied");
      const site = await resolveSite();
      await settings.updateSettings({ currentLocationOn: true });
      await moveToSite(site);
      await places.selectPlace(CURRENT_LOCATION_PLACE_ID);
    },

    disableCurrentLocation,

    updateCurrentLocation: () =>
      joinOrStart(CURRENT_LOCATION_PLACE_ID, async () => {
        if (!(await settings.getSettings()).currentLocationOn) return;
        if ((await location.getPermission()) === "granted") await moveToSite(await resolveSite());
        else await disableCurrentLocation();
      }),
  };
}

function buildUnnamedAddress({ lat, lon }: Coordinates): Address {
  return {
    name: `${lat}°, ${lon}°`,
    region: null,
    district: null,
    postalCode: null,
    countryName: null,
    countryCode: null,
  };
}
