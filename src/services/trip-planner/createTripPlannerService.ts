import { computeWeekNormal, WEEK_COUNT, type DailySeries, type WeekNormal } from "@/domain/climate";
import { buildSiteId } from "@/domain/places";
import type { NamedLocation, WeatherLocation } from "@/types";
import { roundCoordinates, yieldToEventLoop } from "@/utils";
import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import { tripNormalsRef, tripPlanRef, type TripPlan } from "./tables";

const MAX_STORED_DESTINATION_COUNT = 5;
const WEEKS_PER_TASK = 9;

export interface TripPlannerService {
  chooseDestination(destination: NamedLocation): Promise<void>;
  chooseWeek(week: number): Promise<void>;
  /** Returns the normals of weeks 1 to 53. `location` does not have to be a saved place. */
  loadWeekNormals(location: WeatherLocation, signal?: AbortSignal): Promise<WeekNormal[]>;
}

async function computeWeekNormals(series: DailySeries): Promise<WeekNormal[]> {
  const weeks: WeekNormal[] = [];
  while (weeks.length < WEEK_COUNT) {
    if (weeks.length % WEEKS_PER_TASK === 0) await yieldToEventLoop();
    weeks.push(computeWeekNormal(series, weeks.length + 1));
  }
  return weeks;
}

export function createTripPlannerService(
  { store, places }: CoreServices,
  { climate }: { climate: ClimateService },
): TripPlannerService {
  function updatePlan(patch: Partial<TripPlan>): Promise<void> {
    return store.update(tripPlanRef, (stored) => ({ destination: null, week: null, ...stored, ...patch }));
  }

  return {
    chooseDestination: (destination) =>
      updatePlan({ destination: { ...destination, ...roundCoordinates(destination) } }),

    chooseWeek: (week) => updatePlan({ week }),

    async loadWeekNormals(location, signal) {
      const locationId = buildSiteId(location);
      const stored = (await store.read(tripNormalsRef))?.find((entry) => entry.locationId === locationId);
      if (stored) return stored.weeks;

      const weeks = await computeWeekNormals(await climate.loadNormalPeriod(location, signal));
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
