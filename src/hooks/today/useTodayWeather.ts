import { useNow } from "@/contexts";
import { findToday, getPresentWeather, listUpcomingDays, type PresentWeather } from "@/domain/forecast";
import type { Forecast, ForecastDay, Instant } from "@/types";
import { useForecast } from "../useForecast";

export interface TodayWeather {
  forecast: Forecast;
  present: PresentWeather;
  today: ForecastDay | null;
  now: Instant;
  /** No day from today on has a value. */
  isEmpty: boolean;
}

/** Returns null until a forecast that covers the present is stored. */
export function useTodayWeather(siteId: string): TodayWeather | null {
  const now = useNow();
  const forecast = useForecast(siteId);
  const present = forecast && getPresentWeather(forecast, now);
  if (!forecast || !present) return null;
  const isEmpty = listUpcomingDays(forecast, now).length === 0;
  return { forecast, present, today: findToday(forecast, now), now, isEmpty };
}
