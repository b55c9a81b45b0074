import { LinearGradient } from "expo-linear-gradient";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { LayerPicker } from "@/components/map";
import { IconButton, useBottomClearance } from "@/components/ui";
import { useLayout, useLocalization, useServices } from "@/contexts";
import { computeViewport, isCoveredByMarker, MAP_ZOOM, type MapLayer, type MapSize } from "@/domain/map";
import { usePlaces } from "@/hooks";
import { useMapLayer, useSettledCamera } from "@/hooks/map";
import { colors, spacing } from "@/theme";
import type { Place } from "@/types";
import type { MapCamera, MapMarker, MapOverlay, MapViewHandle } from "@/types/adapters/map";
import { LayerPanel } from "./LayerPanel";
import { SpokenMap } from "./SpokenMap";

/** The layer picker's height, over which the map fades in from the canvas. */
const TOP_PADDING = 64;
const FADE_STYLE = { height: TOP_PADDING, pointerEvents: "none" } as const;
const SIDE_COLUMN_WIDTH = 380;

function removeCoveredLabels(overlay: MapOverlay | null, places: Place[], zoom: number): MapOverlay | null {
  if (overlay?.kind !== "shapes") return overlay;
  const labels = overlay.labels.filter(
    ({ coordinates }) => !places.some(({ site }) => isCoveredByMarker(coordinates, site, zoom)),
  );
  return { ...overlay, labels };
}

interface WeatherMapProps {
  place: Place;
  layers: MapLayer[];
  layer: MapLayer;
  onSelectLayer(layer: MapLayer): void;
  /** Where the user left the map. Without it, the map opens on `place`. */
  lastCamera: MapCamera | undefined;
  onCameraChange(camera: MapCamera): void;
}

export function WeatherMap({
  place,
  layers,
  layer,
  onSelectLayer,
  lastCamera,
  onCameraChange,
}: WeatherMapProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet, textScale } = useLayout();
  const { MapView } = useServices().adapters.map;
  const places = usePlaces();
  const bottomClearance = useBottomClearance(true) - spacing.page + spacing.gap;
  const mapRef = useRef<MapViewHandle>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  // The padding follows the panel's greatest height, so that the map stays still when a sentence rewraps.
  const [panelHeight, setPanelHeight] = useState({ current: 0, max: 0 });

  const placeCamera = { center: { lat: place.site.lat, lon: place.site.lon }, zoom: MAP_ZOOM.initial };
  const { camera, isMoving, onMoveStart, onMoveEnd } = useSettledCamera(lastCamera ?? placeCamera);
  const padding = { top: isTablet ? 0 : TOP_PADDING, bottom: bottomClearance + panelHeight.max };
  const state = useMapLayer(layer, size && computeViewport(camera, size, padding), isMoving);

  const overlay = useMemo(
    () => removeCoveredLabels(state.overlay, places ?? [], camera.zoom),
    [state.overlay, places, camera.zoom],
  );
  const markers = (places ?? [place]).map(({ id, name, site: { lat, lon } }): MapMarker => ({
    name,
    coordinates: { lat, lon },
    isSelected: id === place.id,
  }));
  const panel = <LayerPanel layer={layer} state={state} timezone={place.site.timezone} />;

  function handleMapLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(layout.width > 0 && layout.height > 0 ? layout : null);
  }

  function handlePanelLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    setPanelHeight(({ max }) => ({ current: height, max: isTablet ? 0 : Math.max(max, height) }));
  }

  function handleMoveEnd(nextCamera: MapCamera): void {
    onMoveEnd(nextCamera);
    onCameraChange(nextCamera);
  }

  function selectLayer(nextLayer: MapLayer): void {
    state.selectTime(null);
    onSelectLayer(nextLayer);
  }

  return (
    <View testID="map" className="flex-1" onLayout={handleMapLayout}>
      <SpokenMap place={place} layer={layer} summary={state.summary}>
        <MapView
          ref={mapRef}
          initialCamera={camera}
          padding={padding}
          markers={markers}
          overlay={overlay}
          onMoveStart={onMoveStart}
          onMoveEnd={handleMoveEnd}
        />
      </SpokenMap>
      <LinearGradient colors={[colors.canvas, colors.transparent]} style={FADE_STYLE} />
      <View
        className="absolute left-4 top-1 gap-3"
        style={isTablet ? { width: SIDE_COLUMN_WIDTH * Math.max(1, textScale) } : { right: spacing.page }}
      >
        <LayerPicker layers={layers} selectedLayer={layer} onSelect={selectLayer} />
        {isTablet && panel}
      </View>
      <View
        className="absolute right-4"
        style={{ bottom: bottomClearance + panelHeight.current + spacing.gap }}
      >
        <IconButton
          icon="crosshairs-gps"
          label={t("map.recentre", { name: place.name })}
          onPress={() => mapRef.current?.moveCamera(placeCamera)}
        />
      </View>
      <View className="absolute inset-x-4" style={{ bottom: bottomClearance }} onLayout={handlePanelLayout}>
        {!isTablet && panel}
      </View>
    </View>
  );
}
