import { Rotation_EQJ_HOR } from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";
import { RADIANS_PER_DEGREE } from "@/utils";
import { createObserver, type HorizontalPosition } from "./horizon";
import catalogue from "./starCatalogue.generated.json";

/**
 * A stereographic projection of the sky as seen from below. The zenith is the origin and the horizon the unit
 * circle; x grows to the west and y to the south.
 */
export interface DomePoint {
  x: number;
  y: number;
}

interface StarField {
  /** The stars above the horizon. */
  stars: { point: DomePoint; magnitude: number }[];
  /** Each constellation's lines that are at least partly above the horizon. */
  figures: { constellationId: string | null; lines: DomePoint[][] }[];
}

export function projectPosition({ altitudeDeg, azimuthDeg }: HorizontalPosition): DomePoint {
  const radius = Math.tan(((90 - altitudeDeg) / 2) * RADIANS_PER_DEGREE);
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE;
  return { x: -radius * Math.sin(azimuth), y: -radius * Math.cos(azimuth) };
}

function isInsideHorizon({ x, y }: DomePoint): boolean {
  return x * x + y * y < 1;
}

/**
 * Projects the catalogue's 1,800 points straight from their vectors, which is several times faster than going
 * through altitude and azimuth. It leaves out refraction, at most 1% of the radius at the horizon.
 */
export function computeStarField(coordinates: Coordinates, time: Instant): StarField {
  const [fromX, fromY, fromZ] = Rotation_EQJ_HOR(new Date(time), createObserver(coordinates)).rot;

  function projectCataloguePoint(point: number[]): DomePoint {
    const rightAscension = point[0] * RADIANS_PER_DEGREE;
    const z = Math.sin(point[1] * RADIANS_PER_DEGREE);
    const equatorialLength = Math.sqrt(1 - z * z);
    const x = equatorialLength * Math.cos(rightAscension);
    const y = equatorialLength * Math.sin(rightAscension);
    const north = fromX[0] * x + fromY[0] * y + fromZ[0] * z;
    const west = fromX[1] * x + fromY[1] * y + fromZ[1] * z;
    const up = fromX[2] * x + fromY[2] * y + fromZ[2] * z;
    return { x: west / (1 + up), y: -north / (1 + up) };
  }

  return {
    stars: catalogue.stars
      .map((star) => ({ point: projectCataloguePoint(star), magnitude: star[2] }))
      .filter(({ point }) => isInsideHorizon(point)),
    figures: catalogue.figures.map(({ constellationId, lines }) => ({
      constellationId,
      lines: lines
        .map((line) => line.map(projectCataloguePoint))
        .filter((line) => line.some(isInsideHorizon)),
    })),
  };
}
