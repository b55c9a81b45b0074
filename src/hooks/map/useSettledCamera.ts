import { useEffect, useState } from "react";
import type { MapCamera, MapViewProps } from "@/types/adapters/map";

const DEBOUNCE_MS = 400;

interface SettledCamera extends Pick<MapViewProps, "onMoveStart" | "onMoveEnd"> {
  camera: MapCamera;
  isMoving: boolean;
}

/** Follows the map's camera once it has rested, so that a run of pans causes one load. */
export function useSettledCamera(initialCamera: MapCamera): SettledCamera {
  const [camera, setCamera] = useState(initialCamera);
  // Null during a move.
  const [latestCamera, setLatestCamera] = useState<MapCamera | null>(camera);

  useEffect(() => {
    if (!latestCamera) return undefined;
    const timer = setTimeout(() => setCamera(latestCamera), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [latestCamera]);

  return {
    camera,
    isMoving: latestCamera !== camera,
    onMoveStart: () => setLatestCamera(null),
    onMoveEnd: setLatestCamera,
  };
}
