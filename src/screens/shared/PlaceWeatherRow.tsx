import { useEffect, type ReactNode } from "react";
import { PlaceRow, type PlaceRowProps } from "@/components/places";
import { useNow, useServices } from "@/contexts";
import { useForecast, useIsOnline } from "@/hooks";

/** A `PlaceRow` that shows the place's stored forecast and keeps it fresh. */
export function PlaceWeatherRow(rowProps: Omit<PlaceRowProps, "forecast" | "now">): ReactNode {
  const { site } = rowProps.place;
  const { refresh } = useServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const forecast = useForecast(site.id);

  useEffect(() => {
    if (isOnline) void refresh.refreshSiteForecast(site);
  }, [refresh, site, isOnline, now]);

  return <PlaceRow {...rowProps} forecast={forecast ?? null} now={now} />;
}
