import type { ReactNode } from "react";
import { IconBadge, ScreenLayout, SkeletonCard, StateCard } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { findNearbySite } from "@/domain/places";
import { BODY_IDS } from "@/domain/sky";
import { useSelectedPlace } from "@/hooks";
import { useDevicePosition } from "@/hooks/sky";
import { colors } from "@/theme";
import type { RootScreenProps } from "@/types";
import { resolveTimeZone } from "@/utils";
import { NoPlaceCard } from "../shared";
import { CompassGuide } from "./CompassGuide";

export function SkyCompassScreen({ route, navigation }: RootScreenProps<"SkyCompass">): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices().adapters;
  const place = useSelectedPlace();
  const position = useDevicePosition();
  const bodyId = BODY_IDS.find((id) => id === route.params.bodyId);

  function renderContent(): ReactNode {
    if (!bodyId) {
      return (
        <StateCard
          illustration={<IconBadge name="compass-outline" color={colors.violet} />}
          title={t("sky.compass.noBody.title")}
          message={t("sky.compass.noBody.message")}
          action={{ label: t("sky.title"), onPress: () => navigation.popTo("SkyNow") }}
        />
      );
    }
    if (position === undefined) return <SkeletonCard height={440} />;
    if (position) {
      const nearbySite = place && findNearbySite([place.site], position);
      const timezone = resolveTimeZone(nearbySite?.timezone ?? device.getLocale().timezone, position.lon);
      return <CompassGuide bodyId={bodyId} coordinates={position} timezone={timezone} />;
    }
    if (!place) return <NoPlaceCard />;
    return (
      <CompassGuide
        bodyId={bodyId}
        coordinates={place.site}
        timezone={place.site.timezone}
        fallbackPlaceName={place.name}
      />
    );
  }

  return (
    <ScreenLayout
      title={t(bodyId ? `sky.bodies.${bodyId}` : "sky.title")}
      subtitle={position === null ? place?.name : t("sky.compass.ownPosition")}
      help={t("sky.compass.help")}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
