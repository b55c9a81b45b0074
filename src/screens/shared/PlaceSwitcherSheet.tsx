import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Sheet } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { useAction, usePlaces, useSelectedPlace } from "@/hooks";
import type { Place } from "@/types";
import { PlaceWeatherList } from "./PlaceWeatherList";

interface PlaceSwitcherSheetProps {
  onClose(): void;
}

export function PlaceSwitcherSheet({ onClose }: PlaceSwitcherSheetProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const selectedPlace = useSelectedPlace();
  const places = usePlaces() ?? (selectedPlace ? [selectedPlace] : []);
  const { runAction: selectPlace } = useAction(useServices().places.selectPlace);

  function handleSelect(place: Place): void {
    selectPlace(place.id);
    onClose();
  }

  function openScreen(name: "Places" | "Compare"): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t("places.switcher.title")} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="plus"
          label={t("places.switcher.manage.label")}
          accessibilityLabel={t("places.switcher.manage.spoken")}
          onPress={() => openScreen("Places")}
          className="max-w-full grow"
        />
        <Button
          variant="secondary"
          icon="compare-horizontal"
          label={t("places.switcher.compare.label")}
          accessibilityLabel={t("places.switcher.compare.spoken")}
          onPress={() => openScreen("Compare")}
          className="max-w-full grow"
        />
      </View>
      <PlaceWeatherList places={places} selectedPlaceId={selectedPlace?.id} onSelect={handleSelect} />
    </Sheet>
  );
}
