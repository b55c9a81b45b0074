import { geoMercator, geoPath } from "d3-geo";
import { useImperativeHandle, useState, type PointerEvent, type ReactNode } from "react";
import { View } from "react-native";
import { feature, mesh } from "topojson-client";
import worldAtlas from "world-atlas/countries-50m.json";
import { PLACE_PIN_ANCHOR, PlacePin, VALUE_LABEL_ANCHOR, ValueLabel } from "@/adapters/map/MarkerViews";
import { computeViewport, MAP_ZOOM, projectCoordinates, unprojectPoint, type Viewport } from "@/domain/map";
import { mapColors } from "@/theme";
import type { Coordinates } from "@/types";
import type { MapCamera, MapViewProps } from "@/types/adapters/map";
import { clampValue } from "@/utils";
import { getWorldSize, projectToPixels } from "./projection";
import { SvgOverlay } from "./SvgOverlay";

const WHEEL_PIXELS_PER_ZOOM = 300;

const topology = worldAtlas as unknown as Parameters<typeof mesh>[0];
const LAND = feature(topology, topology.objects.land);
// Only the lines between two countries: like Google's map, the preview strokes no coast.
const BORDERS = mesh(
  topology,
  topology.objects.countries as Parameters<typeof mesh>[1],
  (first, second) => first !== second,
);

/** Draws the native map's overlays on coastlines. Drag to pan, and scroll to zoom. */
export function SvgMap({
  ref,
  initialCamera,
  padding,
  markers,
  overlay,
  onMoveStart,
  onMoveEnd,
}: MapViewProps): ReactNode {
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = computeViewport(camera, size, padding);
  const buildGeoPath = geoPath(
    geoMercator()
      .rotate([-camera.center.lon, 0])
      .scale(getWorldSize(camera.zoom) / (2 * Math.PI))
      .translate(projectToPixels(projectCoordinates({ lat: 0, lon: camera.center.lon }), viewport))
      .clipExtent([
        [0, 0],
        [size.width, size.height],
      ]),
  );

  function moveCamera(nextCamera: MapCamera): void {
    onMoveStart();
    setCamera(nextCamera);
    onMoveEnd(nextCamera);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handlePointerDown({ currentTarget, pointerId }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    onMoveStart();
  }

  function handlePointerMove({ currentTarget, pointerId, movementX, movementY }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    setCamera(({ center, zoom }) => {
      const { x, y } = projectCoordinates(center);
      const worldSize = getWorldSize(zoom);
      const point = { x: x - movementX / worldSize, y: clampValue(y - movementY / worldSize, 0, 1) };
      return { center: unprojectPoint(point), zoom };
    });
  }

  function changeZoom(zoomStep: number): void {
    moveCamera({ ...camera, zoom: clampValue(camera.zoom + zoomStep, MAP_ZOOM.min, MAP_ZOOM.max) });
  }

  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg
        width={size.width}
        height={size.height}
        style={{ background: mapColors.water, cursor: "grab", touchAction: "none", userSelect: "none" }}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onLostPointerCapture={() => onMoveEnd(camera)}
        onWheel={({ deltaY }) => changeZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM)}
      >
        <path d={buildGeoPath(LAND) ?? ""} fill={mapColors.land} />
        <path d={buildGeoPath(BORDERS) ?? ""} fill="none" stroke={mapColors.border} />
        {overlay && <SvgOverlay overlay={overlay} viewport={viewport} />}
      </svg>
      {overlay?.kind === "shapes" &&
        overlay.labels.map(({ coordinates, text }, index) => (
          <AnchoredView key={index} coordinates={coordinates} anchor={VALUE_LABEL_ANCHOR} viewport={viewport}>
            <ValueLabel text={text} />
          </AnchoredView>
        ))}
      {markers.map((marker, index) => (
        <AnchoredView
          key={index}
          coordinates={marker.coordinates}
          anchor={PLACE_PIN_ANCHOR}
          viewport={viewport}
        >
          <PlacePin marker={marker} />
        </AnchoredView>
      ))}
    </View>
  );
}

interface AnchoredViewProps {
  coordinates: Coordinates;
  anchor: { x: number; y: number };
  viewport: Viewport;
  children: ReactNode;
}

function AnchoredView({ coordinates, anchor, viewport, children }: AnchoredViewProps): ReactNode {
  const [left, top] = projectToPixels(projectCoordinates(coordinates), viewport);
  const translate = `${-100 * anchor.x}% ${-100 * anchor.y}%`;
  return (
    <div style={{ position: "absolute", left, top, translate, width: "max-content", pointerEvents: "none" }}>
      {children}
    </div>
  );
}
