import type { ReactNode } from "react";
import {
  buildTileUrl,
  listVisibleTiles,
  MAP_ZOOM,
  TILE_SIZE,
  type TileAddress,
  type Viewport,
} from "@/domain/map";
import type { MapOverlay, ShapeOverlay, WmsTileOverlay, XyzTileOverlay } from "@/types/adapters/map";
import { WORLD_SIZE_M } from "../../mock-server/tiles/worldSize";
import { buildSvgPath, getWorldSize, projectToPixels } from "./projection";

interface OverlayProps<Overlay> {
  overlay: Overlay;
  viewport: Viewport;
}

export function SvgOverlay({ overlay, viewport }: OverlayProps<MapOverlay>): ReactNode {
  if (overlay.kind === "shapes") return <Shapes overlay={overlay} viewport={viewport} />;
  return <Tiles overlay={overlay} viewport={viewport} />;
}

function Shapes({ overlay, viewport }: OverlayProps<ShapeOverlay>): ReactNode {
  return (
    <g fill="none" fillRule="evenodd" strokeLinecap="round" strokeLinejoin="round">
      {overlay.polygons.map(({ rings, color }, index) => (
        <path
          key={index}
          d={rings.map((ring) => buildSvgPath(ring, viewport)).join("")}
          fill={color}
          // Anti-aliasing would leave a dark seam between two bands.
          shapeRendering="crispEdges"
        />
      ))}
      {overlay.lines.map(({ points, color, width }, index) => (
        <path key={index} d={buildSvgPath(points, viewport)} stroke={color} strokeWidth={width} />
      ))}
    </g>
  );
}

function Tiles({ overlay, viewport }: OverlayProps<XyzTileOverlay | WmsTileOverlay>): ReactNode {
  const isXyz = overlay.kind === "xyzTiles";
  return (
    <g opacity={overlay.opacity} pointerEvents="none">
      {listVisibleTiles(viewport, isXyz ? overlay.maxZoom : MAP_ZOOM.max).map((tile) => {
        const size = getWorldSize(viewport.zoom - tile.z);
        const [x, y] = projectToPixels({ x: tile.x / 2 ** tile.z, y: tile.y / 2 ** tile.z }, viewport);
        return (
          <image
            key={`${tile.z}/${tile.x}/${tile.y}`}
            href={(isXyz ? buildTileUrl : buildWmsUrl)(overlay.urlTemplate, tile)}
            x={Math.floor(x)}
            y={Math.floor(y)}
            width={Math.ceil(size)}
            height={Math.ceil(size)}
          />
        );
      })}
    </g>
  );
}

/** Writes the bounds in exponent form, as Android does for large numbers. */
function buildWmsUrl(urlTemplate: string, { x, y, z }: TileAddress): string {
  const formatMetres = (tileCount: number): string =>
    ((tileCount / 2 ** z - 0.5) * WORLD_SIZE_M).toExponential().replace("e+", "E");
  return urlTemplate
    .replace("{minX}", formatMetres(x))
    .replace("{maxX}", formatMetres(x + 1))
    .replace("{minY}", formatMetres(2 ** z - y - 1))
    .replace("{maxY}", formatMetres(2 ** z - y))
    .replace(/\{(width|height)\}/g, String(TILE_SIZE));
}
