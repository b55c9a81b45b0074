import type { ReactNode } from "react";
import { NoSavedPlacesCard } from "@/components/places";
import { CreditLink, SkeletonCard } from "@/components/ui";
import { useServices } from "@/contexts";
import { useAction, usePlaces } from "@/hooks";
import { useWidgets } from "@/hooks/widgets";
import type { GeocodingResult, Place } from "@/types";
import type { WidgetInstance } from "@/types/widgets";
import { PlaceSearch, PlaceWeatherList } from "../shared";

interface WidgetPlacePickerProps {
  widget: WidgetInstance;
  onLinked(): void;
}

/** Links `widget` to a saved place, or to a searched one, which becomes a favourite. */
export function WidgetPlacePicker({ widget, onLinked }: WidgetPlacePickerProps): ReactNode {
  const services = useServices();
  const places = usePlaces();
  const linkedPlace = useWidgets().data?.find(
    ({ kind, widgetId }) => kind === widget.kind && widgetId === widget.widgetId,
  )?.place;

  async function linkPlace(place: Place): Promise<void> {
    await services.widgets.linkWidget(widget, place);
    onLinked();
  }

  const { runAction: linkSavedPlace } = useAction(linkPlace);
  const { runAction: linkSearchResult } = useAction(async (result: GeocodingResult) =>
    linkPlace(await services.places.addFavourite(result)),
  );

  if (!places) return <SkeletonCard height={160} />;
  return (
    <PlaceSearch onSelect={linkSearchResult}>
      <PlaceWeatherList places={places} selectedPlaceId={linkedPlace?.id} onSelect={linkSavedPlace} />
      {places.length > 0 ? <CreditLink /> : <NoSavedPlacesCard />}
    </PlaceSearch>
  );
}
