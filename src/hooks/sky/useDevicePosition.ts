import { useQuery } from "@tanstack/react-query";
import { LOCATION_TIMEOUT_MS } from "@/config";
import { useServices } from "@/contexts";
import type { Coordinates } from "@/types";
import { applyTimeout } from "@/utils";

/** Returns undefined while it loads, and null when location is denied or unavailable. Never prompts or stores. */
export function useDevicePosition(): Coordinates | null | undefined {
  const { location } = useServices().adapters;
  const { data, isError } = useQuery({
    queryKey: ["devicePosition"],
    queryFn: async () =>
      (await location.getPermission()) === "granted"
        ? applyTimeout(location.getPosition(), LOCATION_TIMEOUT_MS)
        : null,
    gcTime: 0,
  });
  return isError ? null : data;
}
