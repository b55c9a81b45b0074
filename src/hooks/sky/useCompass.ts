import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { Dimensions } from "react-native";
import { useServices } from "@/contexts";
import { computeAttitude, computeTurnDeg, smoothReading, type Attitude } from "@/domain/sky";
import type { OrientationReading } from "@/types/adapters/orientation";

/** Android's boundary between phones and tablets, whose sensor axes can be those of landscape. */
const MAX_PHONE_WIDTH = 600;

interface CompassState {
  /** In whole degrees. `headingDeg` is unwrapped (359, 360, 361), so that an animation takes the short way. */
  attitude: Attitude | null;
  needsCalibration: boolean;
}

/** Returns undefined while the device is asked. */
export function useHasHeadingSensor(): boolean | undefined {
  const { orientation } = useServices().adapters;
  const { data, isError } = useQuery({
    queryKey: ["hasHeadingSensor"],
    queryFn: orientation.hasHeadingSensor,
    gcTime: 0,
  });
  return isError ? false : data;
}

/** Returns `previous` itself when no whole degree has changed, so that a steady device causes no render. */
function advanceAttitude(previous: Attitude | null, next: Attitude): Attitude {
  const startDeg = previous?.headingDeg ?? 0;
  const headingDeg = Math.round(startDeg + computeTurnDeg(startDeg, next.headingDeg));
  const altitudeDeg = Math.round(next.altitudeDeg);
  return previous?.headingDeg === headingDeg && previous.altitudeDeg === altitudeDeg
    ? previous
    : { headingDeg, altitudeDeg };
}

/** Runs the sensors while the screen is focused. The calling component renders at each change. */
export function useCompass(): CompassState {
  const { orientation } = useServices().adapters;
  const [attitude, setAttitude] = useState<Attitude | null>(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  useFocusEffect(
    useCallback(() => {
      let smoothedReading: OrientationReading | null = null;
      return orientation.subscribe((reading) => {
        smoothedReading = smoothedReading ? smoothReading(smoothedReading, reading) : reading;
        const nextAttitude = computeAttitude(smoothedReading, isPortraitPhone());
        setAttitude((previous) => nextAttitude && advanceAttitude(previous, nextAttitude));
        setNeedsCalibration(reading.systemHeading?.needsCalibration ?? false);
      });
    }, [orientation]),
  );

  return { attitude, needsCalibration };
}

/** Measures the screen, because a split-screen window on a tablet has the shape of a phone. */
function isPortraitPhone(): boolean {
  const { width, height } = Dimensions.get("screen");
  return width < Math.min(height, MAX_PHONE_WIDTH);
}
