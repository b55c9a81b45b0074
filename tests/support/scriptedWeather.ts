import { range } from "d3-array";
import type { IsoDate } from "@/types";
import { addDays, countDaysBetween, DAY_MS, HOUR_MS, listDates } from "@/utils";
import type { MockServer } from "../../dev/mock-server/createMockServer";
import { buildJsonResponse, type MockRequest } from "../../dev/mock-server/types";

// Weather for Sevilla from closed formulas, so that a test can compute expected scores without the app.

export interface ScriptedDay {
  tMax: number;
  tMin: number;
  precipMm: number;
  precipProb: number | null;
}

export const ERA5_DELAY_DAYS = 6;

const wallClockFormat = new Intl.DateTimeFormat("sv", {
  timeZone: "Europe/Madrid",
  dateStyle: "short",
  timeStyle: "short",
});

function readWallClock(time: number): { date: IsoDate; hour: number; offsetMs: number } {
  const [date, clockTime] = wallClockFormat.format(time).split(" ");
  return { date, hour: Number(clockTime.slice(0, 2)), offsetMs: Date.parse(`${date}T${clockTime}Z`) - time };
}

function getCycleValue(date: IsoDate, step: number, period: number): number {
  return ((Date.parse(date) / DAY_MS) * step) % period;
}

export function getActualDay(date: IsoDate): ScriptedDay {
  const precipMm = getCycleValue(date, 3, 7) < 2 ? 4 : 0;
  return {
    tMax: 24 + getCycleValue(date, 5, 11),
    tMin: 6 - getCycleValue(date, 4, 9),
    precipMm,
    precipProb: null,
  };
}

/** The forecast that the provider shows on the morning of the issue date. After noon it is 5 °C warmer. */
export function getLiveForecast(date: IsoDate, leadDays: number): ScriptedDay {
  const { tMax, tMin } = getActualDay(date);
  const errorC = (getCycleValue(date, leadDays, 13) - 8) / 2;
  return {
    tMax: tMax + errorC,
    tMin: tMin + leadDays / 2,
    precipMm: 0,
    precipProb: 10 * getCycleValue(date, leadDays, 11),
  };
}

/** The same forecast according to the Previous Runs API. */
export function getArchivedForecast(date: IsoDate, leadDays: number): ScriptedDay {
  const { tMax, tMin } = getLiveForecast(date, leadDays);
  return { tMax: tMax - 1, tMin: tMin + 1, precipMm: 0, precipProb: null };
}

export function isStationOutage(date: IsoDate): boolean {
  return date.endsWith("-13");
}

/** The extremes lie on both sides of local midnight, so that a day boundary that is off by one hour changes them. */
function getHourlyTemperature({ tMax, tMin }: ScriptedDay, hour: number): number {
  if (hour === 0) return tMin;
  return hour === 23 ? tMax : 15;
}

function getDailyValue(day: ScriptedDay, variable: string): number | null {
  const values = {
    temperature_2m_max: day.tMax,
    temperature_2m_min: day.tMin,
    precipitation_sum: day.precipMm,
    precipitation_probability_max: day.precipProb,
  };
  return values[variable as keyof typeof values] ?? null;
}

/** Every model gets the same values. */
function buildBody(
  request: MockRequest,
  section: "daily" | "hourly",
  time: string[],
  getColumn: (variable: string) => unknown[],
): object {
  const { query, now } = request;
  const models = query.models?.split(",") ?? [];
  const suffixes = models.length > 1 ? models.map((model) => `_${model}`) : [""];
  const columns = (query[section] ?? "").split(",").flatMap((variable) => {
    const column = getColumn(variable);
    return suffixes.map((suffix) => [variable + suffix, column]);
  });
  return {
    latitude: 37.38,
    longitude: -5.97,
    timezone: "Europe/Madrid",
    elevation: 16,
    utc_offset_seconds: readWallClock(now).offsetMs / 1000,
    [section]: { time, ...Object.fromEntries(columns) },
  };
}

function buildForecastBody(request: MockRequest): object {
  const { date: today, hour } = readWallClock(request.now);
  const dates = listDates(today, addDays(today, 7));
  const days = dates.map(getLiveForecast).map((day) => (hour < 12 ? day : { ...day, tMax: day.tMax + 5 }));
  return buildBody(request, "daily", dates, (variable) => days.map((day) => getDailyValue(day, variable)));
}

function buildArchiveBody(request: MockRequest): object {
  const { start_date = "", end_date = "" } = request.query;
  const dates = listDates(start_date, end_date);
  const today = readWallClock(request.now).date;
  return buildBody(request, "daily", dates, (variable) =>
    dates.map((date) =>
      countDaysBetween(date, today) < ERA5_DELAY_DAYS
        ? null
        : getDailyValue({ ...getActualDay(date), tMax: 50, tMin: -50 }, variable),
    ),
  );
}

function buildPreviousRunsBody(request: MockRequest): object {
  const { start_date = "", end_date = "" } = request.query;
  const { offsetMs } = readWallClock(request.now);
  const labels = range(Date.parse(start_date), Date.parse(end_date) + DAY_MS, HOUR_MS);
  const wallClocks = labels.map((label) => readWallClock(label - offsetMs));
  const time = labels.map((label) => new Date(label).toISOString().slice(0, 16));
  return buildBody(request, "hourly", time, (variable) =>
    wallClocks.map(({ date, hour }) =>
      variable.startsWith("temperature")
        ? getHourlyTemperature(getArchivedForecast(date, Number(variable.at(-1))), hour)
        : 0,
    ),
  );
}

function buildMetarBody({ query }: MockRequest): object {
  const end = Date.parse(query.date ?? "");
  return range(end - Number(query.hours) * HOUR_MS, end + 1, HOUR_MS).flatMap((time) => {
    const { date, hour } = readWallClock(time);
    if (isStationOutage(date) && hour < 5) return [];
    return {
      icaoId: "LEZL",
      lat: 37.42,
      lon: -5.89,
      obsTime: time / 1000,
      temp: getHourlyTemperature(getActualDay(date), hour),
      rawOb: "",
    };
  });
}

/** Answers requests about Sevilla and its airport from the formulas. Other requests keep their handlers. */
export function installScriptedWeather({ handlers }: MockServer): void {
  const bodyBuilders = [
    ["forecast", buildForecastBody],
    ["archive", buildArchiveBody],
    ["previousRuns", buildPreviousRunsBody],
    ["metar", buildMetarBody],
  ] as const;
  for (const [providerId, buildScriptedBody] of bodyBuilders) {
    const handleOtherRequest = handlers[providerId];
    handlers[providerId] = (request) =>
      request.query.latitude === "37.38" || request.query.ids === "LEZL"
        ? buildJsonResponse(buildScriptedBody(request))
        : handleOtherRequest(request);
  }
}
