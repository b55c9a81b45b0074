import { Fragment, type ReactNode } from "react";
import { AppText, Icon, ScreenLayout, type ScreenLayoutProps } from "@/components/ui";
import { useSelectedPlace } from "@/hooks";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { NoPlaceCard } from "./NoPlaceCard";
import { OfflineBanner } from "./OfflineBanner";
import { PlaceSwitcherButton } from "./PlaceSwitcherButton";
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
  const placeSwitcher = (
    <PlaceSwitcherButton
      placeName={place.name}
      className="-my-2.5 max-w-full flex-row items-center gap-0.5 self-start py-2.5"
    >
      <AppText variant="secondary" numberOfLines={1} className="shrink">
        {place.name}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.secondary} />
    </PlaceSwitcherButton>
  );
  return (
    <ScreenLayout
      {...layoutProps}
      subtitle={layoutProps.subtitle ?? (layoutProps.isTab ? placeSwitcher : place.name)}
      isScrollable={isScrollable}
      refreshControl={refreshControl}
    >
      <OfflineBanner site={place.site} className={isScrollable ? undefined : "px-4 pb-2"} />
      <Fragment key={place.siteId}>{children(place)}</Fragment>
    </ScreenLayout>
  );
}
