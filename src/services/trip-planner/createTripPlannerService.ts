import { range } from "d3-array";
import { computeWeekNormal, WEEK_COUNT, type WeekNormal } from "@/domain/climate";
import { buildSiteId } from "@/domain/places";
import type { NamedLocation, WeatherLocation } from "@/types";
import { mapInTimeSlices, roundCoordinates } from "@/utils";
import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import { subscribeToSiteRemovals } from "../places";
import { tripNormalsRef, tripPlanRef, type TripPlan } from "./tables";

const MAX_STORED_DESTINATION_COUNT = 5;

export interface TripPlannerService {
  chooseDestination(destination: NamedLocation): Promise<void>;
  chooseWeek(week: number): Promise<void>;
  /** Returns the normals of weeks 1 to 53. `location` does not have to be a saved place. */
  loadWeekNormals(location: WeatherLocation, signal?: AbortSignal): Promise<WeekNormal[]>;
}

export function createTripPlannerService(
  { store, places }: CoreServices,
  { climate }: { climate: ClimateService },
): TripPlannerService {
  function updatePlan(patch: Partial<TripPlan>): Promise<void> {
    return store.update(tripPlanRef, (stored) => ({ destination: null, week: null, ...stored, ...patch }));
  }

  async function removeDestination(siteId: string): Promise<void> {
    await store.update(tripPlanRef, (plan) =>
      plan?.destination && buildSiteId(plan.destination) === siteId ? { ...plan, destination: null } : plan,
    );
    await store.update(
      tripNormalsRef,
      (entries) => entries && entries.filter(({ locationId }) => locationId !== siteId),
    );
  }

  subscribeToSiteRemovals(store, removeDestination);

  return {
    chooseDestination: (destination) =>
      updatePlan({ destination: { ...destination, ...roundCoordinates(destination) } }),

    chooseWeek: (week) => updatePlan({ week }),

    async loadWeekNormals(location, signal) {
      const locationId = buildSiteId(location);
      const stored = (await store.read(tripNormalsRef))?.find((entry) => entry.locationId === locationId);
      if (stored) return stored.weeks;

      const series = await climate.loadNormalPeriod(location, signal);
      const weeks = await mapInTimeSlices(range(1, WEEK_COUNT + 1), (week) =>
        computeWeekNormal(series, week),
      );
      // A saved place has its own archive, which is deleted with it.
      const isSavedPlace = (await places.listPlaces()).some((place) => place.siteId === locationId);
      if (!isSavedPlace) {
        await store.update(tripNormalsRef, (entries) =>
          [{ locationId, weeks }, ...(entries ?? [])].slice(0, MAX_STORED_DESTINATION_COUNT),
        );
      }
      return weeks;
    },
  };
}
