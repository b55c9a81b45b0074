import { describeComparisonPreview, type ComparedPlace } from "@/components/compare";
import { useLocalization, useNow, useServices } from "@/contexts";
import type { Pair } from "@/domain/compare";
import { getPresentWeather } from "@/domain/forecast";
import { buildSiteId } from "@/domain/places";
import type { Phrase } from "@/i18n";
import { comparisonChoiceRef, comparisonForecastTable } from "@/services/compare";
import { forecastTable } from "@/services/forecast";
import type { NamedLocation, Place } from "@/types";
import { usePlaces } from "../usePlaces";
import { useRecord, useStoredQuery } from "../useStoredQuery";

export interface Comparison {
  /** The location that the user chose to compare with. */
  location: NamedLocation;
  isSwapped: boolean;
  /** The user's place, then `location`. Null until both have a stored forecast that covers the present. */
  places: Pair<ComparedPlace> | null;
}

/** Reads storage only. Returns undefined while it does, and null when no other location is chosen. */
export function useComparison(place: Place): Comparison | null | undefined {
  const choice = useRecord(comparisonChoiceRef);
  const savedPlace = usePlaces()?.findLast(({ siteId }) => choice && siteId === buildSiteId(choice.location));
  // A favourite can be renamed after it was chosen.
  const location = choice ? { ...choice.location, name: savedPlace?.name ?? choice.location.name } : null;
  const ownPlace = useComparedPlace({ ...place.site, name: place.name });
  const otherPlace = useComparedPlace(location);
  if (!choice) return choice;
  if (!location || buildSiteId(location) === place.siteId) return null;
  return { ...choice, location, places: ownPlace && otherPlace && [ownPlace, otherPlace] };
}

/** Returns the last comparison in one line, such as "9° warmer than Paris", or null without stored data. */
export function useComparisonPreview(place: Place): Phrase | null {
  const localization = useLocalization();
  const places = useComparison(place)?.places;
  return places ? describeComparisonPreview(places, localization) : null;
}

function useComparedPlace(location: NamedLocation | null): ComparedPlace | null {
  const { compare } = useServices();
  const now = useNow();
  const { data: forecast } = useStoredQuery(
    ["comparisonForecast", location && buildSiteId(location)],
    async () => location && compare.getForecast(location),
    ({ tableName }) => tableName === comparisonForecastTable.name || tableName === forecastTable.name,
  );
  const weather = forecast && getPresentWeather(forecast, now);
  return location && forecast && weather ? { name: location.name, forecast, weather } : null;
}
