import { useQueries, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { min } from "d3-array";
import { useServices } from "@/contexts";
import { forecastTable } from "@/services/forecast";
import { placeTable, selectedPlaceIdTable, siteTable } from "@/services/places";
import type { StorageKey } from "@/services/storage";
import type { Instant, Place } from "@/types";
import { buildRecordQuery } from "./useStoredQuery";

function isPlaceChange({ tableName }: StorageKey): boolean {
  return [placeTable.name, siteTable.name, selectedPlaceIdTable.name].includes(tableName);
}

/** Returns undefined while storage is read. */
export function usePlaces(): Place[] | undefined {
  const { places } = useServices();
  const { data, isError } = useQuery({
    queryKey: ["places"],
    queryFn: places.listPlaces,
    meta: { isAffectedBy: isPlaceChange },
  });
  return isError ? [] : data;
}

/** Returns when the oldest of the places' forecasts was downloaded, or undefined when none is stored. */
export function useOldestForecastTime(): Instant | undefined {
  const { store } = useServices();
  const places = usePlaces() ?? [];
  const forecastQueries = useQueries({
    queries: places.map(({ siteId }) => buildRecordQuery(store, forecastTable.getRef({ siteId }))),
  });
  return min(forecastQueries, ({ data }) => data?.fetchedAt);
}

export function useSelectedPlaceQuery(): UseQueryResult<Place | null> {
  const { places, store } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["selectedPlace"],
    async queryFn() {
      const place = await places.getSelectedPlace();
      // With its forecast already loaded, a place's first frame shows weather instead of a skeleton.
      if (place)
        await queryClient.prefetchQuery(
          buildRecordQuery(store, forecastTable.getRef({ siteId: place.siteId })),
        );
      return place;
    },
    meta: { isAffectedBy: isPlaceChange },
  });
}

/** Returns the place that every screen shows, or null when the user has none. */
export function useSelectedPlace(): Place | null {
  return useSelectedPlaceQuery().data ?? null;
}
