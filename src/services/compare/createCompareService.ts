import { FORECAST_MAX_AGE_MS } from "@/config";
import { COMPARED_DAY_RADIUS, mergeForecasts } from "@/domain/compare";
import { buildSiteId } from "@/domain/places";
import type { Forecast, NamedLocation, Site, WeatherLocation } from "@/types";
import { isPresent, isStale, roundCoordinates } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { subscribeToSiteRemovals } from "../places";
import { fetchForecast } from "../providers/open-meteo";
import type { RecordRef } from "../storage";
import { comparisonChoiceRef, comparisonForecastTable } from "./tables";

/** The charts use the dates of the user's place, and the other location can be a day ahead. */
const PAST_DAY_COUNT = COMPARED_DAY_RADIUS + 1;

export interface CompareService {
  chooseLocation(location: NamedLocation): Promise<void>;
  swapLocations(): Promise<void>;
  /** Combines what is stored for `location`, a saved place's own forecast included. */
  getForecast(location: WeatherLocation): Promise<Forecast | null>;
  /** Downloads each of the two forecasts that is stale, or older than the site's own forecast. */
  refreshForecasts(site: Site, location: WeatherLocation, signal?: AbortSignal): Promise<void>;
}

export function createCompareService({ store, clock, openMeteo, forecast }: CoreServices): CompareService {
  async function removeOtherLocations(locationId: string): Promise<void> {
    const keys = (await store.listKeys()).filter(
      ({ tableName, id }) => tableName === comparisonForecastTable.name && id && id !== locationId,
    );
    await Promise.all(keys.map(store.remove));
  }

  async function removeLocation(locationId: string): Promise<void> {
    await store.update(comparisonChoiceRef, (stored) =>
      stored && buildSiteId(stored.location) === locationId ? null : stored,
    );
    await store.update(comparisonForecastTable.getRef({ id: locationId }), () => null);
  }

  // The chosen location is stored outside any site, so deleting its site would leave its name and position.
  subscribeToSiteRemovals(store, removeLocation);

  return {
    chooseLocation: (location) =>
      store.update(comparisonChoiceRef, (stored) => ({
        location: { ...location, ...roundCoordinates(location) },
        isSwapped: stored?.isSwapped ?? false,
      })),

    swapLocations: () =>
      store.update(comparisonChoiceRef, (stored) => stored && { ...stored, isSwapped: !stored.isSwapped }),

    async getForecast(location) {
      const id = buildSiteId(location);
      const forecasts = await Promise.all([
        store.read(comparisonForecastTable.getRef({ id })),
        store.read(comparisonForecastTable.getRef({ siteId: id })),
        forecast.getForecast(id),
      ]);
      return mergeForecasts(forecasts.filter(isPresent));
    },

    async refreshForecasts(site, location, signal) {
      const now = clock.now();
      const siteFetchedAt = (await forecast.getForecast(site.id))?.fetchedAt ?? 0;

      async function refreshRecord(ref: RecordRef<Forecast>, target: WeatherLocation): Promise<void> {
        const fetchedAt = (await store.read(ref))?.fetchedAt ?? 0;
        if (fetchedAt >= siteFetchedAt && !isStale(fetchedAt, FORECAST_MAX_AGE_MS, now)) return;
        const request = { location: target, pastDayCount: PAST_DAY_COUNT, now, signal };
        await store.write(ref, { ...(await fetchForecast(openMeteo, request)), timezone: target.timezone });
      }

      const locationId = buildSiteId(location);
      await Promise.all([
        refreshRecord(comparisonForecastTable.getRef({ siteId: site.id }), site),
        refreshRecord(comparisonForecastTable.getRef({ id: locationId }), location),
      ]);
      await removeOtherLocations(locationId);
    },
  };
}
