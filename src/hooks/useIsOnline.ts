import { useSyncExternalStore } from "react";
import { useServices } from "@/contexts";

export function useIsOnline(): boolean {
  const { connectivity } = useServices().adapters;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
