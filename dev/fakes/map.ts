import { useEffect, useImperativeHandle } from "react";
import type { MapAdapter, MapCamera, MapViewProps } from "@/types/adapters/map";

export interface FakeMap extends MapAdapter {
  hasKey: boolean;
  /** The props of the mounted map, or null when none is mounted. */
  props: MapViewProps | null;
  /** Reports a camera move to the app, as a gesture does. */
  moveCamera(camera: MapCamera): void;
}

export function createFakeMap(): FakeMap {
  const map: FakeMap = {
    hasKey: true,
    props: null,
    keepsShownFrames: false,
    isAvailable: () => map.hasKey,
    moveCamera(camera) {
      map.props?.onMoveStart();
      map.props?.onMoveEnd(camera);
    },
    MapView: FakeMapView,
  };

  function recordProps(props: MapViewProps | null): void {
    map.props = props;
  }

  function FakeMapView({ ref, ...props }: MapViewProps): null {
    useImperativeHandle(ref, () => map);
    useEffect(() => {
      recordProps(props);
      return () => recordProps(null);
    });
    return null;
  }

  return map;
}
