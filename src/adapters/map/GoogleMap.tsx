import { Fragment, useImperativeHandle, useRef, useState, useSyncExternalStore, type ReactNode } from "react";
import { AppState, Platform, StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE, type Camera } from "react-native-maps";
import { MAP_ZOOM } from "@/domain/map";
import { mapColors } from "@/theme";
import type { Unsubscribe } from "@/types";
import type { MapCamera, MapViewProps } from "@/types/adapters/map";
import { convertToLatLng } from "./convertToLatLng";
import { GoogleMapOverlay } from "./GoogleMapOverlay";
import { MAP_STYLE } from "./mapStyle";
import { PLACE_PIN_ANCHOR, PlacePin } from "./MarkerViews";
import { StaticMarker } from "./StaticMarker";

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function GoogleMap({
  ref,
  initialCamera,
  padding,
  markers,
  overlay,
  onMoveStart,
  onMoveEnd,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [firstCamera] = useState(() => convertToNativeCamera(initialCamera));
  const [isReady, setIsReady] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  );

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.animateCamera(convertToNativeCamera(camera)),
  }));

  function handleMoveStart(): void {
    setIsMoving(true);
    onMoveStart();
  }

  // The event's own region has no zoom, and on Android a negative width across ±180°.
  async function handleMoveEnd(): Promise<void> {
    setIsMoving(false);
    // The call rejects when the map unmounts before it is answered.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    if (camera?.zoom === undefined) return;
    onMoveEnd({ center: { lat: camera.center.latitude, lon: camera.center.longitude }, zoom: camera.zoom });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLE}
      loadingBackgroundColor={mapColors.water}
      initialCamera={firstCamera}
      // Android crashes on a padding that arrives between the view's layout and the map's creation.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MAP_ZOOM.min}
      // iOS cannot scale up the tiles of a lower zoom.
      maxZoomLevel={Platform.OS === "ios" && overlay?.kind === "xyzTiles" ? overlay.maxZoom : MAP_ZOOM.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={() => void handleMoveEnd()}
    >
      {/*
        Android loses track of a child that is inserted before another one, or while the app is in the
        background, and never removes it. The keys make every change a removal followed by an append.
      */}
      {!isInBackground && (
        <Fragment key={JSON.stringify(markers)}>
          {markers.map((marker, index) => (
            <StaticMarker
              key={index}
              coordinate={convertToLatLng(marker.coordinates)}
              anchor={PLACE_PIN_ANCHOR}
              zIndex={marker.isSelected ? 2 : 1}
            >
              <PlacePin marker={marker} />
            </StaticMarker>
          ))}
          {overlay && <GoogleMapOverlay key={overlay.id} overlay={overlay} isMoving={isMoving} />}
        </Fragment>
      )}
    </MapView>
  );
}
