import { useEffect, type ReactNode } from "react";
import { PlaceRow, type PlaceRowProps } from "@/components/places";
import { useNow, useServices } from "@/contexts";
import { useForecast, useIsOnline, useRefreshTask } from "@/hooks";

/** A `PlaceRow` that shows the place's stored forecast and keeps it fresh. */
export function PlaceWeatherRow(rowProps: Omit<PlaceRowProps, "forecast" | "isLoading" | "now">): ReactNode {
  const { site } = rowProps.place;
  const { refresh } = useServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const forecast = useForecast(site.id);
  const { error } = useRefreshTask("forecast", site);
  const isLoading = forecast === undefined || (isOnline && !error);

  useEffect(() => {
    if (isOnline) void refresh.refreshSiteForecast(site);
  }, [refresh, site, isOnline, now]);

  return <PlaceRow {...rowProps} forecast={forecast ?? null} isLoading={isLoading} now={now} />;
}
