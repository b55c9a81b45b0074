import type { ReactNode } from "react";
import { useLocalization, useNow } from "@/contexts";
import { findHour } from "@/domain/forecast";
import { useForecast, useRefreshTask } from "@/hooks";
import type { Forecast, Site } from "@/types";
import { LoadFailureCard } from "./LoadFailureCard";

interface ForecastBoundaryProps {
  site: Site;
  skeleton: ReactNode;
  children(forecast: Forecast): ReactNode;
}

/** Renders its children with a stored forecast that covers the present, else the loading or failure state. */
export function ForecastBoundary({ site, skeleton, children }: ForecastBoundaryProps): ReactNode {
  const { t } = useLocalization();
  const now = useNow();
  const forecast = useForecast(site.id);
  const { error, retryTask } = useRefreshTask("forecast", site);

  if (forecast && findHour(forecast, now)) return children(forecast);
  if (forecast === undefined || !error) return skeleton;
  return <LoadFailureCard title={t("common.forecastFailed")} error={error} onRetry={retryTask} />;
}
