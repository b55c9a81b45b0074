import type { Endpoints } from "@/types";

export const MAP_ZOOM = { min: 3, initial: 6, max: 10 } as const;

/** A layer that the app draws from the forecast grid. */
export type GridLayer = "temperature" | "rain" | "clouds" | "wind" | "isobars";

export type TileLayer = "radar" | "satellite";

export type MapLayer = GridLayer | TileLayer;

/** Modelled rain and clouds take the place of a tile source that the build does not have. */
export function listMapLayers({ radar, satellite }: Pick<Endpoints, TileLayer>): MapLayer[] {
  return ["temperature", radar ? "radar" : "rain", satellite ? "satellite" : "clouds", "wind", "isobars"];
}

export function isTileLayer(layer: MapLayer): layer is TileLayer {
  return layer === "radar" || layer === "satellite";
}
