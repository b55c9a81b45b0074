import type { MapStyleElement } from "react-native-maps";
import { colors, mapColors } from "@/theme";

const HIDDEN = [{ visibility: "off" }];

/** A dark base map without colour, so that the weather is the only colour on screen. */
export const MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: HIDDEN },
  { elementType: "labels.text.fill", stylers: [{ color: colors.primary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.card }] },
  { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: mapColors.border }] },
  { featureType: "poi", stylers: HIDDEN },
  { featureType: "transit", stylers: HIDDEN },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.road }] },
  { featureType: "road", elementType: "labels", stylers: HIDDEN },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] },
  { featureType: "water", elementType: "labels", stylers: HIDDEN },
];
