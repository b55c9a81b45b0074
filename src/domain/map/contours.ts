import { sort } from "d3-array";
import { contours } from "d3-contour";
import { polygonArea, polygonContains } from "d3-polygon";
import type { Coordinates } from "@/types";
import { clampValue } from "@/utils";
import type { Field } from "./field";
import { getGridCoordinates } from "./grid";

/** In samples. A map cannot fill a polygon whose hole touches its exterior, so nested rings keep this gap. */
const BORDER_GAP = 0.002;

/**
 * A position in d3-contour's output, where the sample at index 0 lies at 0.5 and the border at 0.
 * Loops read it by index, because destructuring an array is slow without a JIT.
 */
type ContourPoint = [number, number];
type Ring = ContourPoint[];

/** A ring that separates two bands. Both use it, so it is converted to coordinates once. */
interface BandEdge {
  ring: Ring;
  coordinates: Coordinates[];
}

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

/** `thresholds` is ascending. Those whose band lies outside the range of the grid's values are skipped. */
export function traceContours(field: Field, thresholds: number[]): Contours {
  const usedThresholds = thresholds.filter(
    (threshold, index) => threshold <= field.max && field.min < (thresholds[index + 1] ?? Infinity),
  );
  const generateContours = contours().size([field.width, field.height]).thresholds(usedThresholds);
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
  const levelEdges = levels.map(({ polygons }, index) =>
    polygons.map((rings) =>
      rings.map((ring) => buildBandEdge(field, ring, (levels.length - index) * BORDER_GAP)),
    ),
  );
  return levels.flatMap(({ value }, index) =>
    subtractNestedPolygons(levelEdges[index], levelEdges[index + 1] ?? []).map((edges) => ({
      value,
      rings: edges.map(({ coordinates }) => coordinates),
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
function buildBandEdge(field: Field, contourRing: Ring, margin: number): BandEdge {
  const inset = 0.5 - margin;
  const ring = contourRing.map((point): ContourPoint =>
    isOnBorder(field, point)
      ? [clampValue(point[0], inset, field.width - inset), clampValue(point[1], inset, field.height - inset)]
      : point,
  );
  return { ring, coordinates: convertToCoordinates(field, ring) };
}

function isOnBorder({ width, height }: Field, point: ContourPoint): boolean {
  return point[0] === 0 || point[1] === 0 || point[0] === width || point[1] === height;
}

/** `inner` lies within `outer`, so its exteriors become holes and its holes become exteriors. */
function subtractNestedPolygons(outer: BandEdge[][], inner: BandEdge[][]): BandEdge[][] {
  const listExteriors = (polygons: BandEdge[][]): BandEdge[] => polygons.map((edges) => edges[0]);
  const listHoles = (polygons: BandEdge[][]): BandEdge[] => polygons.flatMap((edges) => edges.slice(1));

  const polygonsBySize = sort([...listExteriors(outer), ...listHoles(inner)], ({ ring }) =>
    Math.abs(polygonArea(ring)),
  ).map((exterior) => [exterior]);
  for (const hole of [...listHoles(outer), ...listExteriors(inner)]) {
    polygonsBySize.find(([exterior]) => polygonContains(exterior.ring, hole.ring[0]))?.push(hole);
  }
  return polygonsBySize;
}

/** d3-contour closes each ring along the border. Returns the parts of `ring` that are true contours. */
function splitAtBorder(field: Field, ring: Ring): Ring[] {
  const startIndex = ring.findIndex((point) => isOnBorder(field, point));
  if (startIndex === -1) return [ring];

  const lines: Ring[] = [];
  for (const point of [...ring.slice(startIndex, -1), ...ring.slice(0, startIndex)]) {
    if (isOnBorder(field, point)) lines.push([]);
    else lines[lines.length - 1].push(point);
  }
  return lines.filter((line) => line.length > 1);
}

function convertToCoordinates({ gridWindow, samplesPerCell }: Field, ring: Ring): Coordinates[] {
  return ring.map((point) =>
    getGridCoordinates(gridWindow, (point[0] - 0.5) / samplesPerCell, (point[1] - 0.5) / samplesPerCell),
  );
}
