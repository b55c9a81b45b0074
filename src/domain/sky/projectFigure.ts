import { geoStereographic } from "d3-geo";
import { isPresent } from "@/utils";
import catalogue from "./starCatalogue.generated.json";
import type { DomePoint } from "./starField";
import { FIXED_BODIES, type FixedBodyId } from "./stars";

/** Returns a constellation's lines with celestial north up, fitted to the square from −1 to 1. */
export function projectFigure(bodyId: FixedBodyId): DomePoint[][] {
  const lines = catalogue.figures.flatMap((figure) =>
    figure.constellationId === bodyId ? figure.lines : [],
  );
  const [centreRightAscension, centreDeclination] = FIXED_BODIES[bodyId].point;
  const projection = geoStereographic()
    .rotate([-centreRightAscension, -centreDeclination])
    // The sky is seen from inside the sphere.
    .reflectX(true)
    .fitExtent(
      [
        [-1, -1],
        [1, 1],
      ],
      { type: "MultiPoint", coordinates: lines.flat() },
    );
  return lines.map((line) =>
    line
      .map(([rightAscension, declination]) => projection([rightAscension, declination]))
      .filter(isPresent)
      .map(([x, y]) => ({ x, y })),
  );
}
