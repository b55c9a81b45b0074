import { useMemo } from "react";
import type { SceneState } from "@/components/scene";
import { useNow } from "@/contexts";
import { getSceneKindForAltitude } from "@/domain/forecast";
import { computeBodyPosition, computeMoonPhase } from "@/domain/sky";
import type { Coordinates, SkyState } from "@/types";

/** Combines `skyState` with where the Sun and the Moon are now. */
export function useSceneState(coordinates: Coordinates, skyState: SkyState): SceneState {
  const now = useNow();
  return useMemo(() => {
    const sunAltitudeDeg = computeBodyPosition("sun", coordinates, now).altitudeDeg;
    const sceneKind = getSceneKindForAltitude(skyState, sunAltitudeDeg);
    const scene = { sceneKind, skyState, sunAltitudeDeg };
    if (sceneKind !== "night") return scene;
    const { altitudeDeg } = computeBodyPosition("moon", coordinates, now);
    return altitudeDeg > 0
      ? { ...scene, moon: { altitudeDeg, phase: computeMoonPhase(coordinates, now) } }
      : scene;
  }, [coordinates, skyState, now]);
}
