import { hasTemperature, MAX_LEAD_DAYS, SCORED_LEADS } from "@/domain/reliability";
import type { IsoDate, WeatherLocation } from "@/types";
import { FORECAST_MODELS, type ModelForecast } from "@/types/reliability";
import { addDays, countDaysBetween } from "@/utils";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import { parseOpenMeteoResponse, readDailyDates, readValues } from "./response";

interface ModelForecastRequest {
  location: WeatherLocation;
  /** The location's current date. */
  issueDate: IsoDate;
  signal?: AbortSignal;
}

/** Requests the current highs and lows of every model for leads 1 to 7. */
export function fetchModelForecasts(
  client: OpenMeteoClient,
  { location, issueDate, signal }: ModelForecastRequest,
): Promise<ModelForecast[]> {
  return client.sendRequest({
    api: "forecast",
    priority: "standard",
    dayCount: MAX_LEAD_DAYS,
    signal,
    params: {
      ...buildLocationParams(location),
      models: FORECAST_MODELS.join(),
      daily: "temperature_2m_max,temperature_2m_min",
      start_date: addDays(issueDate, 1),
      end_date: addDays(issueDate, MAX_LEAD_DAYS),
    },
    parse: (body) => parseModelForecasts(body, issueDate),
  });
}

export function parseModelForecasts(body: unknown, issueDate: IsoDate): ModelForecast[] {
  const response = parseOpenMeteoResponse(body);
  const highs = FORECAST_MODELS.map((model) => readValues(response.daily, `temperature_2m_max_${model}`));
  const lows = FORECAST_MODELS.map((model) => readValues(response.daily, `temperature_2m_min_${model}`));
  return readDailyDates(response)
    .map((targetDate, index) => ({
      targetDate,
      leadDays: countDaysBetween(issueDate, targetDate),
      isBackfilled: false,
      tMax: highs.map((values) => values[index]),
      tMin: lows.map((values) => values[index]),
    }))
    .filter((row) => SCORED_LEADS.includes(row.leadDays) && hasTemperature(row));
}
