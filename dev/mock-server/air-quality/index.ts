import { max, mean, range } from "d3-array";
import { computeEuropeanAqi, computeUsAqi, isInEuropeanDomain } from "@/domain/air-quality";
import type { Instant, Measurement } from "@/types";
import { EUROPEAN_POLLUTANTS, POLLEN_TYPES, POLLUTANTS } from "@/types/airQuality";
import { addDays, DAY_MS, HOUR_MS } from "@/utils";
import { createApiHandler, type CellReader, type VariableContext } from "../open-meteo/createApiHandler";
import type { Quota } from "../open-meteo/quota";
import type { MockHandler } from "../types";
import { createAirSimulator, type AirComponent, type AirSimulator } from "./createAirSimulator";

const EUROPEAN_MODEL_START_DATE = "2013-01-01";
const GLOBAL_MODEL_START_DATE = "2022-08-04";
const FORECAST_DAY_COUNT = 5;

const COMPONENTS_BY_VARIABLE: Partial<Record<string, AirComponent>> = {
  pm2_5: "pm25",
  pm10: "pm10",
  ozone: "o3",
  nitrogen_dioxide: "no2",
  sulphur_dioxide: "so2",
  carbon_monoxide: "co",
  dust: "dust",
  ...Object.fromEntries(POLLEN_TYPES.map((pollenType) => [`${pollenType}_pollen`, pollenType])),
};

function simulateEuropeanAqi({ getHourlyValue }: AirSimulator, time: Instant): Measurement {
  return (
    max(EUROPEAN_POLLUTANTS, (pollutant) => computeEuropeanAqi(pollutant, getHourlyValue(pollutant, time))) ??
    null
  );
}

function simulateUsAqi({ getHourlyValue }: AirSimulator, time: Instant): Measurement {
  const subIndices = POLLUTANTS.map((pollutant) =>
    computeUsAqi(
      pollutant,
      (hourCount) =>
        mean(range(hourCount), (offset) => getHourlyValue(pollutant, time - offset * HOUR_MS)) ?? null,
    ),
  );
  return Math.max(...subIndices);
}

function createValueReader(variable: string, simulator: AirSimulator): CellReader | undefined {
  if (variable === "european_aqi") return (time) => simulateEuropeanAqi(simulator, time);
  if (variable === "us_aqi") return (time) => simulateUsAqi(simulator, time);
  const component = COMPONENTS_BY_VARIABLE[variable];
  return component && ((time) => simulator.getHourlyValue(component, time));
}

function createCellReader(
  variable: string,
  { request, location, section }: VariableContext,
): CellReader | undefined {
  const readValue = createValueReader(variable, createAirSimulator(location));
  if (!readValue || section === "daily") return undefined;

  const isInEurope = isInEuropeanDomain(location);
  if (!isInEurope && variable.endsWith("_pollen")) return () => null;
  const dataStart = Date.parse(isInEurope ? EUROPEAN_MODEL_START_DATE : GLOBAL_MODEL_START_DATE);
  const dataEnd = request.now - (request.now % DAY_MS) + FORECAST_DAY_COUNT * DAY_MS;
  return (time) => (dataStart <= time && time < dataEnd ? readValue(time) : null);
}

export function createAirQualityHandler(quota: Quota): MockHandler {
  return createApiHandler(
    {
      path: "/v1/air-quality",
      models: ["best_match"],
      currentIntervalSeconds: 3600,
      defaultForecastDayCount: FORECAST_DAY_COUNT,
      getDateRange: (utcDate) => [EUROPEAN_MODEL_START_DATE, addDays(utcDate, 6)],
      createCellReader,
    },
    quota,
  );
}
