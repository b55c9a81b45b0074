import { range } from "d3-array";
import type { Instant } from "@/types";
import { DAY_MS, getLocalHour, HOUR_MS, MINUTE_MS, roundTo } from "@/utils";
import { CITIES } from "./cities";
import { getDewPoint } from "./open-meteo/weatherVariables";
import { createSimulator, type SimulatedHour } from "./simulation/createSimulator";
import { hashToUnit } from "./simulation/noise";
import { buildJsonResponse, type MockRequest, type MockResponse } from "./types";

const PARAMETER_NAMES = ["bbox", "ids", "format", "hours", "date"];
const MAX_ROW_COUNT = 400;
const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const RETENTION_MS = 30 * DAY_MS;
const KMH_PER_KNOT = 1.852;

/** These airports send no reports from 23:00 to 06:00. */
const CLOSED_OVERNIGHT_IDS = ["LELC", "ESSB"];

/** Each airport lies about 9 km north-east of its city. */
const AIRPORTS = CITIES.filter((city) => city.icaoId).map((city) => ({
  ...city,
  lat: roundTo(city.lat + 0.04, 3),
  lon: roundTo(city.lon + 0.085, 3),
  elevationM: city.elevationM + 15,
}));

type Airport = (typeof AIRPORTS)[number];

function selectAirports({ ids, bbox }: MockRequest["query"]): Airport[] | null {
  if (ids) return AIRPORTS.filter((airport) => ids.split(",").includes(airport.icaoId));
  if (!bbox || !/^-?\d+(\.\d{1,3})?(,-?\d+(\.\d{1,3})?){3}$/.test(bbox)) return null;
  const [minLat, minLon, maxLat, maxLon] = bbox.split(",").map(Number);
  if (minLat < -90 || maxLat > 90 || minLon < -180 || maxLon > 180) return null;
  return AIRPORTS.filter(({ lat, lon }) => minLat <= lat && lat <= maxLat && minLon <= lon && lon <= maxLon);
}

function isReporting({ icaoId, timezone }: Airport, time: Instant): boolean {
  return (
    !CLOSED_OVERNIGHT_IDS.includes(icaoId) ||
    (getLocalHour(time, timezone) >= 6 && getLocalHour(time, timezone) < 23)
  );
}

function buildRow(
  airport: Airport,
  time: Instant,
  hour: SimulatedHour,
): Record<string, unknown> & { rawOb: string } {
  const padNumber = (value: number, length: number): string =>
    (value < 0 ? "M" : "") + String(Math.abs(value)).padStart(length, "0");
  const [temp, dewp, wspd, altim] = [
    hour.tempC,
    getDewPoint(hour),
    hour.windKmh / KMH_PER_KNOT,
    hour.pressureHPa,
  ].map((value) => roundTo(value, 0));
  const wdir = wspd <= 3 ? "VRB" : Math.round(hour.windDirectionDeg / 10) * 10;
  const reportTime = new Date(time).toISOString();
  const windGroup = `${wdir === "VRB" ? wdir : padNumber(wdir, 3)}${padNumber(wspd, 2)}KT`;
  const hasTemperature = hashToUnit(1, time / REPORT_INTERVAL_MS) > 0.01;
  const temperatureGroup = hasTemperature ? `${padNumber(temp, 2)}/${padNumber(dewp, 2)}` : "/////";
  return {
    icaoId: airport.icaoId,
    name: `${airport.name} Arpt, ${airport.countryCode}`,
    lat: airport.lat,
    lon: airport.lon,
    elev: airport.elevationM,
    obsTime: time / 1000,
    reportTime,
    metarType: "METAR",
    ...(hasTemperature && { temp, dewp }),
    wdir,
    wspd,
    altim,
    visib: "6+",
    rawOb: `METAR ${airport.icaoId} ${reportTime.slice(8, 16).replace(/\D/g, "")}Z ${windGroup} 9999 ${temperatureGroup} Q${padNumber(altim, 4)}`,
  };
}

export function handleMetarRequest(request: MockRequest): MockResponse {
  const { path, query, now } = request;
  if (path !== "/api/data/metar") return buildJsonResponse({ status: "error", error: "Not found" }, 404);
  const airports = selectAirports(query);
  const end = query.date ? Date.parse(query.date) : now;
  if (!airports || Number.isNaN(end) || Object.keys(query).some((name) => !PARAMETER_NAMES.includes(name))) {
    return buildJsonResponse({ status: "error", error: "Invalid query parameters" }, 400);
  }

  const start = Math.max(end - Number(query.hours ?? 1.5) * HOUR_MS, now - RETENTION_MS);
  const newestTime = Math.floor(Math.min(end, now) / REPORT_INTERVAL_MS) * REPORT_INTERVAL_MS;
  const stations = airports.map((airport) => ({ airport, simulator: createSimulator(airport, request) }));
  const rows = range(newestTime, start - 1, -REPORT_INTERVAL_MS)
    .slice(0, query.hours ? undefined : 1)
    .flatMap((time) =>
      stations.filter(({ airport }) => isReporting(airport, time)).map((station) => ({ ...station, time })),
    )
    .slice(0, MAX_ROW_COUNT)
    .map(({ airport, simulator, time }) => buildRow(airport, time, simulator.getHour(time)));

  if (rows.length === 0) return { status: 204, body: "" };
  return query.format === "json"
    ? buildJsonResponse(rows)
    : { status: 200, body: rows.map((row) => row.rawOb).join("\n") };
}
