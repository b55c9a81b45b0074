import type { ReactNode } from "react";
import { AppText, CreditLink, SkeletonCard } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { useAction, usePlaces } from "@/hooks";
import { useWidgets } from "@/hooks/widgets";
import type { GeocodingResult, Place } from "@/types";
import type { WidgetInstance } from "@/types/widgets";
import { PlaceSearch, PlaceWeatherRow } from "../shared";

interface WidgetPlacePickerProps {
  widget: WidgetInstance;
  onLinked(): void;
}

/** Links `widget` to a saved place, or to a searched one, which becomes a favourite. */
export function WidgetPlacePicker({ widget, onLinked }: WidgetPlacePickerProps): ReactNode {
  const { t } = useLocalization();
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
      {places.map((place) => (
        <PlaceWeatherRow
          key={place.id}
          place={place}
          isSelected={place.id === linkedPlace?.id}
          onPress={() => linkSavedPlace(place)}
        />
      ))}
      {places.length > 0 ? <CreditLink /> : <AppText variant="secondary">{t("widgets.noPlaces")}</AppText>}
    </PlaceSearch>
  );
}
