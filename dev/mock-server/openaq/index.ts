import { computeDistanceKm, getUtcDate, MINUTE_MS } from "@/utils";
import { TEST_KEYS } from "../../testKeys";
import { buildJsonResponse, type MockHandler, type MockRequest, type MockResponse } from "../types";
import { buildDayRows, buildLocationRow, buildYearRows } from "./responses";
import { PARAMETERS, STATIONS } from "./stations";

const REQUESTS_PER_MINUTE = 60;
const MAX_RADIUS_M = 25_000;
const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

function buildErrorResponse(status: number, error: string, message: string): MockResponse {
  return buildJsonResponse({ status, error, message }, status);
}

function buildValidationError(message: string): MockResponse {
  return buildErrorResponse(422, "Unprocessable Content", message);
}

const NOT_FOUND_RESPONSE = buildErrorResponse(404, "Not Found", "Not found");

/** `found` is a string for a full page, and otherwise counts only the page's own rows. */
function buildPageResponse({ query }: MockRequest, rows: object[]): MockResponse {
  const limit = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  const page = Number(query.page ?? 1);
  if (limit > MAX_PAGE_SIZE) return buildValidationError(`limit must be at most ${MAX_PAGE_SIZE}`);
  const results = rows.slice((page - 1) * limit, page * limit);
  const found = results.length === limit ? `>${limit}` : results.length;
  return buildJsonResponse({ meta: { name: "openaq-api", website: "/", page, limit, found }, results });
}

function handleLocationsRequest(request: MockRequest): MockResponse {
  const [lat, lon] = (request.query.coordinates ?? "").split(",").map(Number);
  const radiusM = Number(request.query.radius);
  if (!(radiusM <= MAX_RADIUS_M)) return buildValidationError(`radius must be at most ${MAX_RADIUS_M}`);
  const rows = STATIONS.flatMap((station) => {
    const distanceM = computeDistanceKm(station, { lat, lon }) * 1000;
    return distanceM <= radiusM ? [buildLocationRow(station, distanceM, getUtcDate(request.now))] : [];
  });
  return buildPageResponse(request, rows);
}

/** Reads `date_from` and `date_to`. Like OpenAQ, it ignores `datetime_from` and `datetime_to` without an error. */
function handleSensorRequest(request: MockRequest, sensorId: number, periodName: string): MockResponse {
  const station = STATIONS.find(({ sensors }) => sensors.some(({ id }) => id === sensorId));
  const sensor = station?.sensors.find(({ id }) => id === sensorId);
  if (!station || !sensor) return NOT_FOUND_RESPONSE;

  const { date_from: dateFrom, date_to: dateTo } = request.query;
  if (dateFrom && dateTo && dateTo <= dateFrom)
    return buildValidationError("date_to must be later than date_from");
  const lastDate = station.closingDate ?? getUtcDate(request.now);
  const query = {
    station,
    parameter: sensor.parameter,
    startDate: dateFrom && dateFrom > station.firstDate ? dateFrom : station.firstDate,
    endDate: dateTo && dateTo < lastDate ? dateTo : lastDate,
  };
  return buildPageResponse(request, periodName === "years" ? buildYearRows(query) : buildDayRows(query));
}

function routeRequest(request: MockRequest): MockResponse {
  if (request.path === "/v3/locations") return handleLocationsRequest(request);
  const sensorMatch = /^\/v3\/sensors\/(\d+)\/(years|days)$/.exec(request.path);
  if (sensorMatch) return handleSensorRequest(request, Number(sensorMatch[1]), sensorMatch[2]);
  const parameter = PARAMETERS.find(({ id }) => request.path === `/v3/parameters/${id}`);
  return parameter ? buildPageResponse(request, [parameter]) : NOT_FOUND_RESPONSE;
}

export function createOpenAqHandler(): MockHandler {
  let rateWindow = { startTime: 0, requestCount: 0 };
  return (request) => {
    const { headers, now } = request;
    if (headers["x-api-key"] !== TEST_KEYS.openaq)
      return buildErrorResponse(401, "Unauthorized", "Invalid API key");

    if (Math.abs(now - rateWindow.startTime) >= MINUTE_MS) rateWindow = { startTime: now, requestCount: 0 };
    const requestCount = ++rateWindow.requestCount;
    const response =
      requestCount > REQUESTS_PER_MINUTE
        ? buildErrorResponse(429, "Too Many Requests", "Too many requests")
        : routeRequest(request);
    return {
      ...response,
      headers: {
        ...response.headers,
        "x-ratelimit-limit": String(REQUESTS_PER_MINUTE),
        "x-ratelimit-used": String(requestCount),
        "x-ratelimit-remaining": String(Math.max(0, REQUESTS_PER_MINUTE - requestCount)),
        "x-ratelimit-reset": String(Math.ceil((rateWindow.startTime + MINUTE_MS - now) / 1000)),
      },
    };
  };
}
