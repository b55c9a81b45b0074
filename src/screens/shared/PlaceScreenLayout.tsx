import { useNavigation } from "@react-navigation/native";
import { Fragment, useState, type ReactNode } from "react";
import { AppText, Icon, ScreenLayout, StateCard, Touchable, type ScreenLayoutProps } from "@/components/ui";
import { WeatherIcon } from "@/components/weather";
import { useLocalization } from "@/contexts";
import { useSelectedPlace } from "@/hooks";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { OfflineBanner } from "./OfflineBanner";
import { PlaceSwitcherSheet } from "./PlaceSwitcherSheet";
import { usePullToRefresh } from "./usePullToRefresh";

interface PlaceScreenLayoutProps extends Omit<ScreenLayoutProps, "children" | "refreshControl"> {
  children(place: Place): ReactNode;
}

/**
 * `ScreenLayout` for a screen about the selected place. Adds the place's name (a switcher on a tab), pull
 * to refresh, the offline banner and the state without a place. The children remount when the site changes.
 */
export function PlaceScreenLayout({
  children,
  isScrollable = true,
  ...layoutProps
}: PlaceScreenLayoutProps): ReactNode {
  const place = useSelectedPlace();
  const refreshControl = usePullToRefresh(place);

  if (!place) {
    return (
      <ScreenLayout {...layoutProps}>
        <NoPlaceCard />
      </ScreenLayout>
    );
  }
  const placeSubtitle = layoutProps.isTab ? <PlaceSwitcherButton place={place} /> : place.name;
  return (
    <ScreenLayout
      {...layoutProps}
      subtitle={layoutProps.subtitle ?? placeSubtitle}
      isScrollable={isScrollable}
      refreshControl={refreshControl}
    >
      <OfflineBanner site={place.site} className={isScrollable ? undefined : "px-4 pb-2"} />
      <Fragment key={place.siteId}>{children(place)}</Fragment>
    </ScreenLayout>
  );
}

export function NoPlaceCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <StateCard
      illustration={<WeatherIcon skyState="partlyCloudy" size={72} />}
      title={t("common.noPlace.title")}
      message={t("common.noPlace.message")}
      action={{ label: t("common.noPlace.action"), onPress: () => navigation.navigate("Places") }}
    />
  );
}

interface PlaceSwitcherButtonProps {
  place: Place;
}

function PlaceSwitcherButton({ place }: PlaceSwitcherButtonProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={t("places.switcher.open", { name: place.name })}
        onPress={() => setIsOpen(true)}
        className="-my-2.5 max-w-full flex-row items-center gap-0.5 self-start py-2.5"
      >
        <AppText variant="secondary" numberOfLines={1} className="shrink">
          {place.name}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </Touchable>
      {isOpen && <PlaceSwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
