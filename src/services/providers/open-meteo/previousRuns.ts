import { max, min, sum } from "simple-statistics";
import { hasTemperature, SCORED_LEADS } from "@/domain/reliability";
import type { IsoDate, Measurement, WeatherLocation } from "@/types";
import { FORECAST_MODELS, type ForecastSnapshot, type ModelForecast } from "@/types/reliability";
import { addDays, countDaysBetween, getLocalInstant, HOUR_MS, isPresent, listDates, roundTo } from "@/utils";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import { parseOpenMeteoResponse, parseTimeLabel, readValues, type OpenMeteoResponse } from "./response";

interface PreviousRunsRequest {
  location: WeatherLocation;
  startDate: IsoDate;
  endDate: IsoDate;
  signal?: AbortSignal;
}

/** The rows of the hourly section that make up one local date: 23, 24 or 25. `endIndex` is excluded. */
interface DayRows {
  date: IsoDate;
  startIndex: number;
  endIndex: number;
}

type HourlyVariable = "temperature_2m" | "precipitation";

export function buildVariableName(variable: HourlyVariable, leadDays: number): string {
  return `${variable}_previous_day${leadDays}`;
}

function fetchPreviousRuns<Row>(
  client: OpenMeteoClient,
  request: PreviousRunsRequest,
  query: { variables: HourlyVariable[]; models?: readonly string[] },
  buildRows: (response: OpenMeteoResponse, days: DayRows[], leadDays: number) => Row[],
): Promise<Row[]> {
  // The extra days hold the hour that a DST change shifts out of the response's own days, and the last rain hour.
  const startDate = addDays(request.startDate, -1);
  const endDate = addDays(request.endDate, 1);
  return client.sendRequest({
    api: "previousRuns",
    priority: "standard",
    dayCount: countDaysBetween(startDate, endDate) + 1,
    signal: request.signal,
    params: {
      ...buildLocationParams(request.location),
      models: query.models?.join(),
      hourly: query.variables
        .flatMap((variable) => SCORED_LEADS.map((leadDays) => buildVariableName(variable, leadDays)))
        .join(),
      start_date: startDate,
      end_date: endDate,
    },
    parse(body) {
      const response = parseOpenMeteoResponse(body);
      const days = listDayRows(response, request);
      return SCORED_LEADS.flatMap((leadDays) => buildRows(response, days, leadDays));
    },
  });
}

function listDayRows(
  response: OpenMeteoResponse,
  { location, startDate, endDate }: PreviousRunsRequest,
): DayRows[] {
  const firstTime = parseTimeLabel(response.hourly.time[0], response.utc_offset_seconds);
  const getIndex = (date: IsoDate, hour: number): number =>
    Math.ceil((getLocalInstant(date, hour, location.timezone) - firstTime) / HOUR_MS);
  return listDates(startDate, endDate).map((date) => ({
    date,
    startIndex: getIndex(date, 0),
    endIndex: getIndex(date, 24),
  }));
}

/** Returns null when any hour of the day is missing. */
function aggregateDay(
  hourlyValues: Measurement[],
  { startIndex, endIndex }: DayRows,
  aggregate: (values: number[]) => number,
): Measurement {
  const values = hourlyValues.slice(startIndex, endIndex).filter(isPresent);
  return startIndex >= 0 && values.length === endIndex - startIndex ? roundTo(aggregate(values), 2) : null;
}

/** Requests what `best_match` had forecast for each date at leads 1 to 7. The API has no rain probability. */
export function fetchPastSnapshots(
  client: OpenMeteoClient,
  request: PreviousRunsRequest,
): Promise<ForecastSnapshot[]> {
  return fetchPreviousRuns(
    client,
    request,
    { variables: ["temperature_2m", "precipitation"] },
    ({ hourly }, days, leadDays) => {
      const temperatures = readValues(hourly, buildVariableName("temperature_2m", leadDays));
      // The provider labels rain with the end of its hour.
      const rainAmounts = readValues(hourly, buildVariableName("precipitation", leadDays)).slice(1);
      return days
        .map((day) => ({
          targetDate: day.date,
          leadDays,
          isBackfilled: true,
          tMax: aggregateDay(temperatures, day, max),
          tMin: aggregateDay(temperatures, day, min),
          precipMm: aggregateDay(rainAmounts, day, sum),
          precipProb: null,
        }))
        .filter(hasTemperature);
    },
  );
}

/** Requests what every model had forecast for each date at leads 1 to 7. */
export function fetchPastModelForecasts(
  client: OpenMeteoClient,
  request: PreviousRunsRequest,
): Promise<ModelForecast[]> {
  return fetchPreviousRuns(
    client,
    request,
    { variables: ["temperature_2m"], models: FORECAST_MODELS },
    ({ hourly }, days, leadDays) => {
      const variableName = buildVariableName("temperature_2m", leadDays);
      const temperaturesByModel = FORECAST_MODELS.map((model) =>
        readValues(hourly, `${variableName}_${model}`),
      );
      return days
        .map((day) => ({
          targetDate: day.date,
          leadDays,
          isBackfilled: true,
          tMax: temperaturesByModel.map((temperatures) => aggregateDay(temperatures, day, max)),
          tMin: temperaturesByModel.map((temperatures) => aggregateDay(temperatures, day, min)),
        }))
        .filter(hasTemperature);
    },
  );
}
