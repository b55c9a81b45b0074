import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { NoSavedPlacesCard } from "@/components/places";
import { CreditLink, ScreenLayout, SkeletonCard, useBottomClearance } from "@/components/ui";
import { MAX_FAVOURITE_COUNT } from "@/config";
import { useLocalization, useServices } from "@/contexts";
import { useAction, usePlaces } from "@/hooks";
import type { GeocodingResult, RootScreenProps } from "@/types";
import { PlaceSearch } from "../shared";
import { CurrentLocationSection } from "./CurrentLocationSection";
import { FavouriteList } from "./FavouriteList";

export function PlacesScreen({ navigation }: RootScreenProps<"Places">): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const places = usePlaces();
  const favourites = places?.filter((place) => !place.isCurrentLocation) ?? [];
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomClearance(false);

  const openToday = (): void => navigation.popTo("Tabs", { screen: "Today" });
  const { runAction: addFavourite } = useAction((result: GeocodingResult) =>
    services.places.addFavourite(result).then(openToday),
  );
  const { runAction: selectPlace } = useAction((placeId: string) =>
    services.places.selectPlace(placeId).then(openToday),
  );

  return (
    <ScreenLayout
      title={t("places.title")}
      help={t("places.help", { favouriteCount: MAX_FAVOURITE_COUNT })}
      isScrollable={false}
    >
      <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
          <PlaceSearch onSelect={addFavourite}>
            <CurrentLocationSection
              place={places?.find((place) => place.isCurrentLocation)}
              onSelect={selectPlace}
            />
            {!places && <SkeletonCard height={88} />}
            {places && favourites.length === 0 && <NoSavedPlacesCard />}
            {favourites.length > 0 && (
              <FavouriteList favourites={favourites} scrollRef={scrollRef} onSelect={selectPlace} />
            )}
            {places && places.length > 0 && <CreditLink />}
          </PlaceSearch>
        </View>
      </Animated.ScrollView>
    </ScreenLayout>
  );
}
