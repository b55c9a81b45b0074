import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button, Sheet } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { useAction, usePlaces, useSelectedPlace } from "@/hooks";
import { PlaceWeatherRow } from "./PlaceWeatherRow";

interface PlaceSwitcherSheetProps {
  onClose(): void;
}

export function PlaceSwitcherSheet({ onClose }: PlaceSwitcherSheetProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const selectedPlace = useSelectedPlace();
  const places = usePlaces() ?? (selectedPlace ? [selectedPlace] : []);
  const { runAction: selectPlace } = useAction(useServices().places.selectPlace);

  function handleSelect(placeId: string): void {
    selectPlace(placeId);
    onClose();
  }

  function openScreen(name: "Places" | "Compare"): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t("places.switcher.title")} onClose={onClose}>
      {places.map((place) => (
        <PlaceWeatherRow
          key={place.id}
          place={place}
          isSelected={place.id === selectedPlace?.id}
          onPress={() => handleSelect(place.id)}
        />
      ))}
      <Button icon="plus" label={t("places.switcher.manage")} onPress={() => openScreen("Places")} />
      <Button
        variant="secondary"
        icon="compare-horizontal"
        label={t("places.switcher.compare")}
        onPress={() => openScreen("Compare")}
      />
    </Sheet>
  );
}
