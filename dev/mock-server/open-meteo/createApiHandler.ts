import { range, sum } from "d3-array";
import type { Instant } from "@/types";
import { countDaysBetween, DAY_MS, getUtcDate, HOUR_MS } from "@/utils";
import { buildJsonResponse, type MockHandler, type MockRequest } from "../types";
import { parseLocations, QueryError, splitList, type DateLimits, type QueryLocation } from "./parseQuery";
import type { Quota } from "./quota";

const MAX_REQUEST_WEIGHT = 5_000;

export type SectionName = "current" | "hourly" | "daily";

/** Takes an instant, or in the daily section a count of days since 1970-01-01. */
export type CellReader = (step: number) => number | string | null;

export interface VariableContext {
  request: MockRequest;
  location: QueryLocation;
  model: string;
  section: SectionName;
}

export interface MockApi extends DateLimits {
  path: string;
  models: string[];
  currentIntervalSeconds: number;
  /** Returns undefined for an unknown `variable`. */
  createCellReader(variable: string, context: VariableContext): CellReader | undefined;
}

export function formatTimeLabel(time: Instant, { utcOffsetMs }: QueryLocation): string {
  return new Date(time + utcOffsetMs).toISOString().slice(0, 16);
}

const dateLabelsByDayIndex = new Map<number, string>();

/** Every history repeats the same 32,000 dates, and formatting one costs as much as simulating its day. */
function formatDateLabel(dayIndex: number): string {
  const cachedLabel = dateLabelsByDayIndex.get(dayIndex);
  if (cachedLabel) return cachedLabel;
  const label = getUtcDate(dayIndex * DAY_MS);
  dateLabelsByDayIndex.set(dayIndex, label);
  return label;
}

/** Implements what Open-Meteo's APIs share: parameters, errors, weights and the columnar response. */
export function createApiHandler(api: MockApi, quota: Quota): MockHandler {
  return (request) => {
    if (request.path !== api.path) return buildJsonResponse({ error: true, reason: "Not Found" }, 404);
    try {
      const { query } = request;
      const models = splitList(query.models ?? "best_match");
      const unknownModel = models.find((model) => !api.models.includes(model));
      if (unknownModel) throw buildInvalidValueError(unknownModel);
      const locations = parseLocations(request, api);
      const variableCount =
        [query.current, query.hourly, query.daily].flatMap(splitList).length * models.length;
      const weight = sum(locations, ({ startDate, endDate }) =>
        Math.max(1, (variableCount / 10) * Math.max(1, (countDaysBetween(startDate, endDate) + 1) / 14)),
      );
      if (weight > MAX_REQUEST_WEIGHT) {
        throw new QueryError(
          "Your API call requests too much data. Please reduce the number of variables, locations and/or weather models.",
        );
      }
      return quota.meterRequest(request, weight, () => {
        const bodies = locations.map((location, index) => ({
          ...buildBody(api, request, location, models),
          location_id: index || undefined,
        }));
        return bodies.length === 1 ? bodies[0] : bodies;
      });
    } catch (error) {
      if (!(error instanceof QueryError)) throw error;
      return buildJsonResponse({ error: true, reason: error.message }, 400);
    }
  };
}

function buildInvalidValueError(value: string): QueryError {
  return new QueryError(`Invalid value: Cannot initialize Variable from invalid String value ${value}`);
}

function buildBody(api: MockApi, request: MockRequest, location: QueryLocation, models: string[]): object {
  const { query, now, controls } = request;

  function buildColumns(section: SectionName, steps: number[]): [string, ReturnType<CellReader>[]][] {
    const sectionModels = section === "current" ? models.slice(0, 1) : models;
    return sectionModels.flatMap((model) =>
      splitList(query[section]).map((variable): [string, ReturnType<CellReader>[]] => {
        const readCell = api.createCellReader(variable, { request, location, model, section });
        if (!readCell) throw buildInvalidValueError(variable);
        return [
          sectionModels.length > 1 ? `${variable}_${model}` : variable,
          steps.map((step) => (controls.hasOnlyNulls ? null : readCell(step))),
        ];
      }),
    );
  }

  function buildSection(
    section: "hourly" | "daily",
    steps: number[],
    formatStep: (step: number) => string,
  ): object {
    return { time: steps.map(formatStep), ...Object.fromEntries(buildColumns(section, steps)) };
  }

  function buildCurrentSection(): object {
    const time = now - (now % (api.currentIntervalSeconds * 1000));
    const values = buildColumns("current", [time]).map(([variable, [value]]) => [variable, value]);
    return {
      time: formatTimeLabel(time, location),
      interval: api.currentIntervalSeconds,
      ...Object.fromEntries(values),
    };
  }

  const start = Date.parse(location.startDate);
  const end = Date.parse(location.endDate) + DAY_MS;
  return {
    latitude: location.lat,
    longitude: location.lon,
    generationtime_ms: 0.4,
    utc_offset_seconds: location.utcOffsetMs / 1000,
    timezone: location.timezone,
    elevation: location.elevationM,
    current: query.current && buildCurrentSection(),
    hourly:
      query.hourly &&
      buildSection(
        "hourly",
        range(start - location.utcOffsetMs, end - location.utcOffsetMs, HOUR_MS),
        (time) => formatTimeLabel(time, location),
      ),
    daily: query.daily && buildSection("daily", range(start / DAY_MS, end / DAY_MS), formatDateLabel),
  };
}
