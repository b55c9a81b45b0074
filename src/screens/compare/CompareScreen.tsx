import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, SkeletonCard, StateCard } from "@/components/ui";
import { WeatherIcon } from "@/components/weather";
import { useLocalization, useServices, useShowToast } from "@/contexts";
import { COMPARED_DAY_RADIUS } from "@/domain/compare";
import { buildSiteId } from "@/domain/places";
import { useAction } from "@/hooks";
import { useComparison } from "@/hooks/compare";
import { colors } from "@/theme";
import type { NamedLocation, Place } from "@/types";
import { PlacePickerSheet, PlaceScreenLayout } from "../shared";
import { ComparisonContent } from "./ComparisonContent";

export function CompareScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <PlaceScreenLayout title={t("compare.title")} help={t("compare.help", { dayCount: COMPARED_DAY_RADIUS })}>
      {(place) => <PlaceComparison place={place} />}
    </PlaceScreenLayout>
  );
}

interface PlaceComparisonProps {
  place: Place;
}

function PlaceComparison({ place }: PlaceComparisonProps): ReactNode {
  const { t } = useLocalization();
  const showToast = useShowToast();
  const comparison = useComparison(place);
  const { runAction: chooseLocation } = useAction(useServices().compare.chooseLocation);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function handlePick(location: NamedLocation): void {
    if (buildSiteId(location) === place.siteId) showToast(t("compare.samePlace", { name: place.name }));
    else chooseLocation(location);
  }

  if (comparison === undefined) return <SkeletonCard height={260} />;
  return (
    <>
      {comparison ? (
        <ComparisonContent place={place} comparison={comparison} onChangeLocation={openPicker} />
      ) : (
        <StateCard
          illustration={
            <View className="flex-row items-center gap-2">
              <WeatherIcon skyState="clear" size={72} />
              <Icon name="swap-horizontal" color={colors.caption} />
              <WeatherIcon skyState="rain" size={72} />
            </View>
          }
          title={t("compare.empty.title", { name: place.name })}
          message={t("compare.empty.message")}
          action={{ label: t("compare.choose"), onPress: openPicker }}
        />
      )}
      {isPickerOpen && (
        <PlacePickerSheet
          title={t("compare.choose")}
          excludedSiteId={place.siteId}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
