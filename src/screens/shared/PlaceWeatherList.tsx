import type { ReactNode } from "react";
import type { Place } from "@/types";
import { IncrementalList } from "./IncrementalList";
import { PlaceWeatherRow } from "./PlaceWeatherRow";

interface PlaceWeatherListProps {
  places: Place[];
  selectedPlaceId?: string;
  onSelect(place: Place): void;
}

export function PlaceWeatherList({ places, selectedPlaceId, onSelect }: PlaceWeatherListProps): ReactNode {
  const rows = places.map((place) => (
    <PlaceWeatherRow
      key={place.id}
      place={place}
      isSelected={place.id === selectedPlaceId}
      onPress={() => onSelect(place)}
    />
  ));
  return <IncrementalList items={rows}>{(mountedRows) => mountedRows}</IncrementalList>;
}
