import type { ComponentType, Ref } from "react";
import type { Coordinates } from "../common";

export interface MapCamera {
  center: Coordinates;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker {
  name: string;
  coordinates: Coordinates;
  isSelected: boolean;
}

export interface MapShapes {
  /** The first ring is the exterior, and the others are holes. Polygons never overlap. */
  polygons: { rings: Coordinates[][]; color: string }[];
  lines: { points: Coordinates[]; color: string; width: number }[];
  labels: { coordinates: Coordinates; text: string }[];
}

export interface ShapeOverlay extends MapShapes {
  kind: "shapes";
  id: string;
}

/** One frame of an animation. Its frames share an `id`, so that a map can keep the earlier ones loaded. */
export interface XyzTileOverlay {
  kind: "xyzTiles";
  id: string;
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** The source has no tiles above this zoom. */
  maxZoom: number;
  opacity: number;
}

export interface WmsTileOverlay {
  kind: "wmsTiles";
  id: string;
  /** Contains `{minX}`, `{minY}`, `{maxX}`, `{maxY}`, `{width}` and `{height}`. */
  urlTemplate: string;
  opacity: number;
}

/** An overlay with another `id` replaces the previous one as a whole. */
export type MapOverlay = ShapeOverlay | XyzTileOverlay | WmsTileOverlay;

/** The heights that controls cover. The camera's centre and the base map's logo stay between them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  padding: MapPadding;
  markers: MapMarker[];
  overlay: MapOverlay | null;
  onMoveStart(): void;
  onMoveEnd(camera: MapCamera): void;
}

export interface MapAdapter {
  /** False in a build without a Google Maps key, where mounting `MapView` crashes the app. */
  isAvailable(): boolean;
  /** The earlier frames of an `XyzTileOverlay` stay loaded until the camera moves. */
  keepsShownFrames: boolean;
  MapView: ComponentType<MapViewProps>;
}
