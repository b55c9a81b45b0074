import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import type { Unsubscribe } from "@/types";

/** Android's own threshold between phones and large screens, in points on the shorter side. */
const LARGE_SCREEN_MIN_SIDE = 600;

function subscribeToDimensions(onChange: () => void): Unsubscribe {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

function isPhoneScreen(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) < LARGE_SCREEN_MIN_SIDE;
}

/** Describes the display, not the app's window. The result changes when a foldable opens or closes. */
export function useIsPhoneScreen(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isPhoneScreen);
}
