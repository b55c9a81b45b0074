import { memo, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { Polygon, Polyline, UrlTile, WMSTile } from "react-native-maps";
import { TILE_SIZE } from "@/domain/map";
import { colors } from "@/theme";
import type { MapOverlay, ShapeOverlay, XyzTileOverlay } from "@/types/adapters/map";
import { convertToLatLng } from "./convertToLatLng";
import { VALUE_LABEL_ANCHOR, ValueLabel } from "./MarkerViews";
import { StaticMarker } from "./StaticMarker";

interface OverlayProps<Overlay> {
  overlay: Overlay;
  isMoving: boolean;
}

/**
 * Must be keyed by `overlay.id`: a mounted tile layer ignores a new URL, and on iOS a mounted polygon
 * ignores new points unless their number changes.
 */
export function GoogleMapOverlay({ overlay, isMoving }: OverlayProps<MapOverlay>): ReactNode {
  if (overlay.kind === "shapes") return <Shapes overlay={overlay} />;
  if (overlay.kind === "xyzTiles") return <AnimatedTiles overlay={overlay} isMoving={isMoving} />;
  // iOS has no default tile size, and would request images of width 0.
  return <WMSTile urlTemplate={overlay.urlTemplate} opacity={overlay.opacity} tileSize={TILE_SIZE} />;
}

const Shapes = memo(function Shapes({ overlay }: Pick<OverlayProps<ShapeOverlay>, "overlay">): ReactNode {
  return (
    <>
      {overlay.polygons.map(({ rings: [exterior, ...holes], color }, index) => (
        <Polygon
          key={index}
          coordinates={exterior.map(convertToLatLng)}
          holes={holes.map((hole) => hole.map(convertToLatLng))}
          fillColor={color}
          strokeColor={colors.transparent}
          strokeWidth={0}
        />
      ))}
      {overlay.lines.map(({ points, color, width }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={1}
        />
      ))}
      {overlay.labels.map(({ coordinates, text }) => (
        <StaticMarker
          key={`${coordinates.lat},${coordinates.lon},${text}`}
          coordinate={convertToLatLng(coordinates)}
          anchor={VALUE_LABEL_ANCHOR}
          tappable={false}
        >
          <ValueLabel text={text} />
        </StaticMarker>
      ))}
    </>
  );
});

/**
 * Android keeps the frames that it has shown mounted and transparent, so that a second loop does not
 * flicker; a moving camera drops them, because each would load tiles. iOS has no opacity, and mounts one.
 */
function AnimatedTiles({ overlay, isMoving }: OverlayProps<XyzTileOverlay>): ReactNode {
  const [mountedTemplates, setMountedTemplates] = useState([overlay.urlTemplate]);
  const keptTemplates = Platform.OS === "android" && !isMoving ? mountedTemplates : [];
  const urlTemplates = [...new Set([...keptTemplates, overlay.urlTemplate])];
  if (urlTemplates.join() !== mountedTemplates.join()) setMountedTemplates(urlTemplates);

  return urlTemplates.map((urlTemplate) => (
    <UrlTile
      key={urlTemplate}
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE}
      {...Platform.select({
        ios: { maximumZ: overlay.maxZoom },
        android: {
          maximumNativeZ: overlay.maxZoom,
          opacity: urlTemplate === overlay.urlTemplate ? overlay.opacity : 0,
        },
      })}
    />
  ));
}
