import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { IconBadge, StateCard } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { GRID_HOUR_COUNT, isTileLayer, listMapLayers } from "@/domain/map";
import { useIsOnline } from "@/hooks";
import { colors } from "@/theme";
import type { MapCamera } from "@/types/adapters/map";
import { PlaceScreenLayout } from "../shared";
import { WeatherMap } from "./WeatherMap";

export function MapScreen(): ReactNode {
  const { t } = useLocalization();
  const { map, network } = useServices().adapters;
  const isOnline = useIsOnline();
  // A hidden map is unmounted, which stops its requests and its animation. These two states outlive it.
  const isFocused = useIsFocused();
  const [layerIndex, setLayerIndex] = useState(0);
  const [camerasBySite] = useState(() => new Map<string, MapCamera>());

  const layers = listMapLayers(network.endpoints);
  const isEnabled = isOnline && map.isAvailable();
  const help = [
    t("map.help", { hourCount: GRID_HOUR_COUNT }),
    ...layers.filter(isTileLayer).map((layer) => t(`map.${layer}.help`)),
  ].join("\n\n");

  return (
    <PlaceScreenLayout isTab title={t("common.tabs.Map")} help={help} isScrollable={!isEnabled}>
      {(place) =>
        isEnabled ? (
          isFocused && (
            <WeatherMap
              place={place}
              layers={layers}
              layer={layers[layerIndex]}
              onSelectLayer={(layer) => setLayerIndex(layers.indexOf(layer))}
              lastCamera={camerasBySite.get(place.siteId)}
              onCameraChange={(camera) => camerasBySite.set(place.siteId, camera)}
            />
          )
        ) : (
          <DisabledMapCard reason={isOnline ? "missingKey" : "offline"} />
        )
      }
    </PlaceScreenLayout>
  );
}

interface DisabledMapCardProps {
  reason: "offline" | "missingKey";
}

function DisabledMapCard({ reason }: DisabledMapCardProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <StateCard
      illustration={
        <IconBadge name={reason === "offline" ? "map-outline" : "key-remove"} color={colors.cyan} />
      }
      title={t(`map.${reason}.title`)}
      message={t(`map.${reason}.message`)}
      action={{
        label: t("map.openForecast"),
        onPress: () => navigation.navigate("Tabs", { screen: "Forecast" }),
      }}
    />
  );
}
