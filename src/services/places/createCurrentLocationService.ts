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
const FIRST_FORECAST_TIMEOUT_MS = 8_000;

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

  /** Stores a site that has the device's time zone, no elevation, and its coordinates as its name. */
  async function createSite(position: Coordinates): Promise<Site> {
    const timezone = resolveTimeZone(device.getLocale().timezone, position.lon);
    const source = { ...position, ...buildUnnamedAddress(position), elevationM: null, timezone };
    const site = buildSite(source, clock.now());
    store.reopenSite(site.id);
    await store.write(siteTable.getRef({ siteId: site.id }), recordVisit(site, clock.now()));
    return site;
  }

  /** A forecast gives the elevation, and the time zone, which the device can have wrong after a flight. */
  async function fetchMissingZone(site: Site): Promise<Partial<Site>> {
    if (site.elevationM !== null) return {};
    const request = forecast.downloadForecast({ ...site, timezone: "auto" });
    const firstForecast = await applyTimeout(request, FIRST_FORECAST_TIMEOUT_MS).catch(() => null);
    if (!firstForecast) return {};
    const timezone = resolveTimeZone(firstForecast.timezone, site.lon);
    await store.write(forecastTable.getRef({ siteId: site.id }), { ...firstForecast, timezone });
    return { elevationM: firstForecast.elevationM, timezone };
  }

  async function fetchMissingAddress(site: Site): Promise<Partial<Site>> {
    if (site.name !== buildUnnamedAddress(site).name) return {};
    const request = location.reverseGeocode({ lat: site.lat, lon: site.lon });
    const address = await applyTimeout(request, REVERSE_GEOCODING_TIMEOUT_MS).catch(() => null);
    if (!address) return {};
    const { name, countryCode, postalCode, district } = address;
    return { name, countryCode, postalCode, district };
  }

  async function findOrCreateSite(position: Coordinates): Promise<Site> {
    return findNearbySite(await places.listSites(), position) ?? createSite(position);
  }

  /** A lookup that fails leaves its fields missing, so that the next update repeats it. */
  async function completeSite(site: Site): Promise<Site> {
    const [zone, address] = await Promise.all([fetchMissingZone(site), fetchMissingAddress(site)]);
    return { ...site, ...zone, ...address };
  }

  async function isEnabled(): Promise<boolean> {
    return (await settings.getSettings()).currentLocationOn;
  }

  function moveToSite(site: Site): Promise<void> {
    return places.runExclusive(async () => {
      if (!(await isEnabled())) return;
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

  // The user can turn the location off, or erase everything, while the device looks for its position.
  async function moveToPosition(position: Coordinates): Promise<void> {
    const site = await places.runExclusive(async () =>
      (await isEnabled()) ? findOrCreateSite(position) : null,
    );
    if (site) await moveToSite(await completeSite(site));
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
      const site = await completeSite(await findOrCreateSite(await getRoundedPosition()));
      await settings.updateSettings({ currentLocationOn: true });
      await moveToSite(site);
      await places.selectPlace(CURRENT_LOCATION_PLACE_ID);
    },

    disableCurrentLocation,

    updateCurrentLocation: () =>
      joinOrStart(CURRENT_LOCATION_PLACE_ID, async () => {
        if (!(await isEnabled())) return;
        if ((await location.getPermission()) === "granted") await moveToPosition(await getRoundedPosition());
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
