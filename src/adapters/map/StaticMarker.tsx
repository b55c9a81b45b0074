import { useEffect, useState, type ReactNode } from "react";
import { Marker, type MapMarkerProps } from "react-native-maps";

const FIRST_DRAW_MS = 500;

/** A marker whose view never changes. Once it is drawn, iOS need not redraw it on every frame. */
export function StaticMarker(markerProps: MapMarkerProps): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...markerProps} tappable={false} tracksViewChanges={!isDrawn} />;
}
