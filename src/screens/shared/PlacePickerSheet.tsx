import type { ReactNode } from "react";
import { Sheet } from "@/components/ui";
import { usePlaces } from "@/hooks";
import type { NamedLocation, WeatherLocation } from "@/types";
import { PlaceSearch } from "./PlaceSearch";
import { PlaceWeatherList } from "./PlaceWeatherList";

interface PlacePickerSheetProps {
  title: string;
  /** The saved places of this site are not listed. */
  excludedSiteId?: string;
  onPick(location: NamedLocation): void;
  /** Called after a pick too. */
  onClose(): void;
}

/** Picks a saved place or any searched one, without adding it. */
export function PlacePickerSheet({
  title,
  excludedSiteId,
  onPick,
  onClose,
}: PlacePickerSheetProps): ReactNode {
  const places = usePlaces()?.filter((place) => place.siteId !== excludedSiteId) ?? [];

  function pickLocation(name: string, { lat, lon, elevationM, timezone }: WeatherLocation): void {
    onPick({ name, lat, lon, elevationM, timezone });
    onClose();
  }

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <PlaceSearch onSelect={(result) => pickLocation(result.name, result)}>
        <PlaceWeatherList places={places} onSelect={(place) => pickLocation(place.name, place.site)} />
      </PlaceSearch>
    </Sheet>
  );
}
