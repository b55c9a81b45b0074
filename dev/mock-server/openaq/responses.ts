import { groups, mean, range } from "d3-array";
import { getMicrogramsPerUnit } from "@/domain/air-quality";
import type { IsoDate } from "@/types";
import { addDays, countDaysBetween, DAY_MS, getUtcDate, getYear, HOUR_MS } from "@/utils";
import { createAirSimulator } from "../air-quality/createAirSimulator";
import { hashToUnit } from "../simulation/noise";
import type { MockParameter, MockStation } from "./stations";

/** In this year every station reports half of its usual hours. */
const LOW_COVERAGE_YEAR = 2020;

/** In this year the annual `value` of every PM10 sensor is null. */
const NULL_VALUE_YEAR = 2024;

const DAILY_PEAK_FACTOR = 1.35;

interface SensorQuery {
  station: MockStation;
  parameter: MockParameter;
  startDate: IsoDate;
  endDate: IsoDate;
}

interface Aggregate {
  startDate: IsoDate;
  /** The first date after the period. */
  nextDate: IsoDate;
  value: number | null;
  maxValue: number;
}

/** Returns local midnight. East of Greenwich its `utc` form falls on the previous day. */
function buildDatetime(date: IsoDate, { lon, city }: MockStation): object {
  const offsetHours = city.timezone.startsWith("Europe/") ? 1 : Math.round(lon / 15);
  const offsetLabel = `${offsetHours < 0 ? "-" : "+"}${String(Math.abs(offsetHours)).padStart(2, "0")}:00`;
  return {
    utc: new Date(Date.parse(date) - offsetHours * HOUR_MS).toISOString().replace(".000", ""),
    local: `${date}T00:00:00${offsetLabel}`,
  };
}

export function buildLocationRow(station: MockStation, distanceM: number, today: IsoDate): object {
  const { id, city, sensors } = station;
  return {
    id,
    name: `${city.name} ${station.nameSuffix}`,
    locality: null,
    timezone: city.timezone,
    country: { code: city.countryCode },
    provider: { name: city.countryCode === "US" ? "AirNow" : "EEA" },
    isMobile: false,
    isMonitor: true,
    sensors: sensors.map((sensor) => ({
      ...sensor,
      name: `${sensor.parameter.name} ${sensor.parameter.units}`,
    })),
    coordinates: { latitude: station.lat, longitude: station.lon },
    licenses: null,
    distance: distanceM,
    datetimeFirst: buildDatetime(station.firstDate, station),
    datetimeLast: buildDatetime(station.closingDate ?? today, station),
  };
}

/** Returns the model's air with a bias per sensor and year, in the sensor's unit. */
function simulateDays({ station, parameter, startDate, endDate }: SensorQuery): Aggregate[] {
  const simulator = createAirSimulator(station);
  const microgramsPerUnit = getMicrogramsPerUnit(parameter.name, parameter.units) ?? 1;
  return range(Date.parse(startDate) / DAY_MS, Date.parse(endDate) / DAY_MS + 1).map((dayIndex) => {
    const date = getUtcDate(dayIndex * DAY_MS);
    const bias =
      (parameter.name === "o3" ? 0.92 : 1.05) + 0.15 * hashToUnit(station.id, parameter.id, getYear(date));
    const value = (simulator.getDailyMean(parameter.name, dayIndex) * bias) / microgramsPerUnit;
    return { startDate: date, nextDate: addDays(date, 1), value, maxValue: value * DAILY_PEAK_FACTOR };
  });
}

function buildAggregateRow(
  { station, parameter }: SensorQuery,
  { startDate, nextDate, value, maxValue }: Aggregate,
  reportedDayCount: number,
): object {
  const expectedCount = countDaysBetween(startDate, nextDate) * 24;
  const coverage = station.coverage * (getYear(startDate) === LOW_COVERAGE_YEAR ? 0.5 : 1);
  const observedCount = Math.round(reportedDayCount * 24 * coverage);
  return {
    value: value === null ? null : Number(value.toPrecision(3)),
    parameter,
    period: {
      ...(expectedCount === 24
        ? { label: "1day", interval: "24:00:00" }
        : { label: "1year", interval: "1 year" }),
      datetimeFrom: buildDatetime(startDate, station),
      datetimeTo: buildDatetime(nextDate, station),
    },
    coordinates: null,
    summary: { avg: value, max: maxValue },
    coverage: {
      expectedCount,
      observedCount,
      percentComplete: Math.round((100 * observedCount) / expectedCount),
    },
    flagInfo: { hasFlags: false },
  };
}

export function buildDayRows(query: SensorQuery): object[] {
  return simulateDays(query).map((day) => buildAggregateRow(query, day, 1));
}

/** Includes the current, partial year. */
export function buildYearRows(query: SensorQuery): object[] {
  return groups(simulateDays(query), (day) => getYear(day.startDate)).map(([year, days]) => {
    const hasNullValue = year === NULL_VALUE_YEAR && query.parameter.name === "pm10";
    const aggregate = {
      startDate: `${year}-01-01`,
      nextDate: `${year + 1}-01-01`,
      value: hasNullValue ? null : (mean(days, (day) => day.value) ?? null),
      maxValue: Math.max(...days.map((day) => day.maxValue)),
    };
    return buildAggregateRow(query, aggregate, days.length);
  });
}
