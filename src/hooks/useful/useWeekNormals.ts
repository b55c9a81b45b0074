import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import type { WeekNormal } from "@/domain/climate";
import { buildSiteId } from "@/domain/places";
import type { WeatherLocation } from "@/types";
import { useRetryWhenPossible } from "../climate";

interface WeekNormalsState {
  /** From week 1 to week 53. Undefined until they are loaded. */
  normals: WeekNormal[] | undefined;
  error: Error | null;
  retryDownload(): void;
}

export function useWeekNormals(location: WeatherLocation): WeekNormalsState {
  const { tripPlanner } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ["weekNormals", buildSiteId(location)],
    queryFn: ({ signal }) => tripPlanner.loadWeekNormals(location, signal),
  });
  useRetryWhenPossible(error, refetch);
  return { normals: data, error, retryDownload: () => void refetch() };
}
