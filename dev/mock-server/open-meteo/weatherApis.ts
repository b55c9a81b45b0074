import type { IsoDate } from "@/types";
import { addDays, DAY_MS, HOUR_MS, roundTo } from "@/utils";
import { createSimulator, type ModelRun, type Simulator } from "../simulation/createSimulator";
import type { MockHandler } from "../types";
import { createApiHandler, type CellReader, type MockApi, type VariableContext } from "./createApiHandler";
import type { QueryLocation } from "./parseQuery";
import type { Quota } from "./quota";
import { DAILY_VARIABLES, HOURLY_VARIABLES } from "./weatherVariables";

const ERA5_DELAY_DAYS = 5;
const HISTORICAL_FORECAST_START = Date.parse("2021-12-31");

/** The days that each model covers, from the start of the UTC date. The 16th day is never complete. */
const MODEL_HORIZON_DAYS: Record<string, number> = {
  best_match: 15.4,
  ecmwf_ifs: 15,
  ecmwf_ifs025: 15,
  ncep_gfs_seamless: 15.4,
  gfs_seamless: 15.4,
  dwd_icon_seamless: 7.5,
  icon_seamless: 7.5,
  jma_seamless: 11,
  gem_seamless: 10,
  meteofrance_seamless: 4.5,
};

const VARIABLES_WITHOUT_REANALYSIS = /^(uv_index|precipitation_probability|visibility)/;

/** Returns the period for which the source has values. Outside it the provider answers with nulls. */
function getDataPeriod(isReanalysis: boolean, { request, model }: VariableContext): [number, number] {
  const utcMidnight = request.now - (request.now % DAY_MS);
  return isReanalysis
    ? [-Infinity, utcMidnight - ERA5_DELAY_DAYS * DAY_MS]
    : [HISTORICAL_FORECAST_START, utcMidnight + MODEL_HORIZON_DAYS[model] * DAY_MS];
}

const simulatorsByLocation = new WeakMap<QueryLocation, Map<string, Simulator>>();

/** The variables of one request share a simulator, so that each day is simulated once. */
function getSimulator({ request, location }: VariableContext, run?: ModelRun): Simulator {
  const simulators = simulatorsByLocation.get(location) ?? new Map<string, Simulator>();
  const key = [run?.model, run?.leadDays].join();
  const simulator = simulators.get(key) ?? createSimulator(location, request, run);
  simulatorsByLocation.set(location, simulators.set(key, simulator));
  return simulator;
}

function createCellReader(
  isReanalysis: boolean,
  name: string,
  context: VariableContext,
): CellReader | undefined {
  const { location, model, section } = context;
  const [, variable, leadText] = (section === "daily" ? null : /^(.+)_previous_day([1-7])$/.exec(name)) ?? [
    name,
    name,
  ];
  const leadDays = leadText ? Number(leadText) : undefined;
  const simulator = getSimulator(context, isReanalysis ? undefined : { model, leadDays });
  const [dataStart, dataEnd] = getDataPeriod(isReanalysis, context);
  const isUnavailable = isReanalysis
    ? VARIABLES_WITHOUT_REANALYSIS.test(variable)
    : leadDays !== undefined &&
      (leadDays + 1 > MODEL_HORIZON_DAYS[model] || variable === "precipitation_probability");
  const hasData = (time: number): boolean => !isUnavailable && dataStart <= time && time < dataEnd;

  if (section === "daily") {
    const readDay = DAILY_VARIABLES[variable];
    // ERA5 has neither thunder nor fog.
    const overrides =
      isReanalysis && variable === "weather_code" ? { isThundery: false, fogEndHour: 0 } : null;
    return (
      readDay &&
      ((dayIndex) => {
        if (!hasData((dayIndex + 1) * DAY_MS - location.utcOffsetMs - HOUR_MS)) return null;
        const day = simulator.getDay(dayIndex);
        return readDay({ day: overrides ? { ...day, ...overrides } : day, dayIndex, location, simulator });
      })
    );
  }
  // A backfill asks for 49 temperature columns, so they skip the simulation of the other variables.
  if (variable === "temperature_2m")
    return (time) => (hasData(time) ? roundTo(simulator.getTemperature(time), 1) : null);
  const readHour = HOURLY_VARIABLES[variable];
  return readHour && ((time) => (hasData(time) ? readHour(simulator.getHour(time)) : null));
}

function buildForecastApi(getMinDate: (utcDate: IsoDate) => IsoDate): MockApi {
  return {
    path: "/v1/forecast",
    models: Object.keys(MODEL_HORIZON_DAYS),
    currentIntervalSeconds: 900,
    defaultForecastDayCount: 7,
    getDateRange: (utcDate) => [getMinDate(utcDate), addDays(utcDate, 15)],
    createCellReader: (variable, context) => createCellReader(false, variable, context),
  };
}

const ARCHIVE_API: MockApi = {
  path: "/v1/archive",
  models: ["best_match", "era5"],
  currentIntervalSeconds: 3600,
  defaultForecastDayCount: 1,
  getDateRange: (utcDate) => ["1940-01-01", utcDate],
  createCellReader: (variable, context) => createCellReader(true, variable, context),
};

export function createWeatherHandlers(
  quota: Quota,
): Record<"forecast" | "archive" | "previousRuns" | "historicalForecast", MockHandler> {
  const handlePastForecasts = createApiHandler(
    buildForecastApi(() => "2016-01-01"),
    quota,
  );
  return {
    forecast: createApiHandler(
      buildForecastApi((utcDate) => addDays(utcDate, -93)),
      quota,
    ),
    archive: createApiHandler(ARCHIVE_API, quota),
    previousRuns: handlePastForecasts,
    historicalForecast: handlePastForecasts,
  };
}
