import {
  computeViewport,
  listGridCoordinates,
  selectGridWindow,
  type Grid,
  type GridPoint,
  type GridVariable,
  type Viewport,
} from "@/domain/map";
import type { Coordinates } from "@/types";

export const GRID_TIME = Date.parse("2027-01-09T13:00:00Z");
export const SEVILLA = { lat: 37.38, lon: -5.97 };

const CALM_WEATHER = {
  tempC: 15,
  precipMm: 0,
  cloudCoverPercent: 0,
  windKmh: 10,
  windDirectionDeg: 270,
  pressureHPa: 1015,
};

/** Returns what a map shows around `center`, on a phone by default. */
export function buildViewport(center: Coordinates, zoom = 6, size = { width: 390, height: 760 }): Viewport {
  return computeViewport({ center, zoom }, size, { top: 0, bottom: 0 });
}

/** Builds the grid of a phone's map with one hour, `GRID_TIME`, of calm weather and the given overrides. */
export function buildGrid(
  getValues: (coordinates: Coordinates) => Partial<Record<GridVariable, number | null>>,
  viewport = buildViewport(SEVILLA),
): Grid {
  const gridWindow = selectGridWindow(viewport);
  const points = listGridCoordinates(gridWindow).map((coordinates) => {
    const entries = Object.entries({ ...CALM_WEATHER, ...getValues(coordinates) });
    const hourlyValues = Object.fromEntries(entries.map(([variable, value]) => [variable, [value]]));
    return { startTime: GRID_TIME, hourlyValues } as GridPoint;
  });
  return { ...gridWindow, points };
}
