import { maxIndex, minIndex } from "d3-array";
import type { Forecast, ForecastHour, Instant } from "@/types";
import { addDays, DAY_MS, getLocalDate } from "@/utils";
import { listHoursOfDates, listHoursOverlapping } from "./selectors";

/** Less than half a daily cycle, so that each afternoon and each dawn has one turning point. */
const TURNING_POINT_RADIUS_HOURS = 9;

interface TurningPoint {
  index: number;
  tempC: number;
  kind: "high" | "low";
}

/** Lists the current hour with the 24 before it and the 24 after it. */
export function listSurroundingHours(forecast: Forecast, now: Instant): ForecastHour[] {
  return listHoursOverlapping(forecast, now - DAY_MS, now + DAY_MS + 1);
}

/** Lists the hours from yesterday to the day after tomorrow: 96, or 95 or 97 across a DST change. */
export function listFourDayHours(forecast: Forecast, now: Instant): ForecastHour[] {
  const today = getLocalDate(now, forecast.timezone);
  return listHoursOfDates(forecast, addDays(today, -1), addDays(today, 2));
}

/** Lists the hours that are the warmest or the coldest of those around them. A tie goes to the first. */
export function listTurningPoints(hours: ForecastHour[]): TurningPoint[] {
  const temperatures = hours.map((hour) => hour.tempC);
  return temperatures.flatMap((tempC, index) => {
    const windowStart = Math.max(0, index - TURNING_POINT_RADIUS_HOURS);
    const window = temperatures.slice(windowStart, index + TURNING_POINT_RADIUS_HOURS + 1);
    const isHigh = windowStart + maxIndex(window) === index;
    const isLow = windowStart + minIndex(window) === index;
    return tempC === null || isHigh === isLow ? [] : [{ index, tempC, kind: isHigh ? "high" : "low" }];
  });
}
