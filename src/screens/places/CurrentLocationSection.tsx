import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { FeatureList } from "@/components/onboarding";
import { AppText, Button, Card, Grid, Icon, SwitchRow } from "@/components/ui";
import { useAnnouncement, useLayout, useLocalization, useServices, useSettings } from "@/contexts";
import { describeError } from "@/services";
import { PlaceError } from "@/services/places";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { PlaceWeatherRow } from "../shared";

interface CurrentLocationSectionProps {
  place: Place | undefined;
  onSelect(placeId: string): void;
}

export function CurrentLocationSection({ place, onSelect }: CurrentLocationSectionProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet, isCompact } = useLayout();
  const { currentLocationOn } = useSettings();
  const { enableCurrentLocation, disableCurrentLocation } = useServices().currentLocation;
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (isOn: boolean) => (isOn ? enableCurrentLocation() : disableCurrentLocation()),
  });
  const isSideBySide = isTablet && place !== undefined;
  const isLocating = isPending && variables;
  const errorMessage = error && describeError(error, t);
  useAnnouncement(errorMessage);
  const locationIcon = (
    <View className="w-11 items-center">
      <Icon name="navigation-variant" size={20} />
    </View>
  );
  // As wide as a favourite's menu button, so that the temperatures form one column.
  const menuSpacer = <View className="w-11" />;

  return (
    <Grid columnCount={isSideBySide ? 2 : 1}>
      <Card isStretched>
        <View className="-my-2.5 grow justify-center">
          <SwitchRow
            title={t("places.useLocation")}
            subtitle={isLocating ? t("places.locating") : undefined}
            isOn={currentLocationOn || isLocating}
            isDisabled={isPending}
            onChange={(isOn) => mutate(isOn)}
          />
          {isSideBySide && <FeatureList featureNames={["rounded", "foreground"]} />}
        </View>
        {error && (
          <AppText variant="secondary" color={colors.amber}>
            {errorMessage}
          </AppText>
        )}
        {error instanceof PlaceError && error.kind === "locationDenied" && (
          <Button
            variant="secondary"
            label={t("common.openPhoneSettings")}
            onPress={() => void Linking.openSettings()}
          />
        )}
      </Card>
      {place && (
        <PlaceWeatherRow
          place={place}
          hasNextDays={isTablet}
          leading={locationIcon}
          trailing={!isCompact && menuSpacer}
          onPress={() => onSelect(place.id)}
        />
      )}
    </Grid>
  );
}
