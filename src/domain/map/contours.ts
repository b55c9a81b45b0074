import { sort } from "d3-array";
import { contours } from "d3-contour";
import { polygonArea, polygonContains } from "d3-polygon";
import type { Coordinates } from "@/types";
import { clampValue } from "@/utils";
import type { Field } from "./field";
import { getGridCoordinates } from "./grid";

/** In samples. A map cannot fill a polygon whose hole touches its exterior, so nested rings keep this gap. */
const BORDER_GAP = 0.002;

/** A position in d3-contour's output, where the sample at index 0 lies at 0.5 and the border at 0. */
type ContourPoint = [number, number];
type Ring = ContourPoint[];

export interface Band {
  /** The threshold at which the band starts. It ends at the next one. */
  value: number;
  /** An exterior ring, followed by its holes. */
  rings: Coordinates[][];
}

interface Isoline {
  value: number;
  points: Coordinates[];
}

/** For each threshold, the polygons in which the field is at least that value. */
interface Contours {
  field: Field;
  levels: { value: number; polygons: Ring[][] }[];
}

export function traceContours(field: Field, thresholds: number[]): Contours {
  const generateContours = contours().size([field.width, field.height]).thresholds(thresholds);
  const levels = generateContours(field.samples).map(({ value, coordinates }) => ({
    value,
    polygons: coordinates as Ring[][],
  }));
  return { field, levels };
}

/**
 * Returns the areas between consecutive thresholds; the last band has no upper limit.
 * They do not overlap, so that translucent fills keep their colour.
 */
export function computeBands({ field, levels }: Contours): Band[] {
  const trimmedLevels = levels.map(({ polygons }, index) =>
    polygons.map((rings) =>
      rings.map((ring) => trimBorder(field, ring, (levels.length - index) * BORDER_GAP)),
    ),
  );
  return levels.flatMap(({ value }, index) =>
    subtractNestedPolygons(trimmedLevels[index], trimmedLevels[index + 1] ?? []).map((rings) => ({
      value,
      rings: rings.map((ring) => convertToCoordinates(field, ring)),
    })),
  );
}

export function computeIsolines({ field, levels }: Contours): Isoline[] {
  return levels.flatMap(({ value, polygons }) =>
    polygons
      .flat()
      .flatMap((ring) => splitAtBorder(field, ring))
      .map((line) => ({ value, points: convertToCoordinates(field, line) })),
  );
}

/** Moves the points on the border to `margin` outside the outermost samples. */
function trimBorder({ width, height }: Field, ring: Ring, margin: number): Ring {
  const inset = 0.5 - margin;
  return ring.map(([x, y]) => [clampValue(x, inset, width - inset), clampValue(y, inset, height - inset)]);
}

/** `inner` lies within `outer`, so its exteriors become holes and its holes become exteriors. */
function subtractNestedPolygons(outer: Ring[][], inner: Ring[][]): Ring[][] {
  const listExteriors = (polygons: Ring[][]): Ring[] => polygons.map((rings) => rings[0]);
  const listHoles = (polygons: Ring[][]): Ring[] => polygons.flatMap((rings) => rings.slice(1));

  const polygonsBySize = sort([...listExteriors(outer), ...listHoles(inner)], (ring) =>
    Math.abs(polygonArea(ring)),
  ).map((exterior) => [exterior]);
  for (const hole of [...listHoles(outer), ...listExteriors(inner)]) {
    polygonsBySize.find(([exterior]) => polygonContains(exterior, hole[0]))?.push(hole);
  }
  return polygonsBySize;
}

/** d3-contour closes each ring along the border. Returns the parts of `ring` that are true contours. */
function splitAtBorder({ width, height }: Field, ring: Ring): Ring[] {
  const isOnBorder = ([x, y]: ContourPoint): boolean => x === 0 || y === 0 || x === width || y === height;
  const startIndex = ring.findIndex(isOnBorder);
  if (startIndex === -1) return [ring];

  const lines: Ring[] = [];
  for (const point of [...ring.slice(startIndex, -1), ...ring.slice(0, startIndex)]) {
    if (isOnBorder(point)) lines.push([]);
    else lines[lines.length - 1].push(point);
  }
  return lines.filter((line) => line.length > 1);
}

function convertToCoordinates({ gridWindow, samplesPerCell }: Field, ring: Ring): Coordinates[] {
  return ring.map(([x, y]) =>
    getGridCoordinates(gridWindow, (x - 0.5) / samplesPerCell, (y - 0.5) / samplesPerCell),
  );
}
