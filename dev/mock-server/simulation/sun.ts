import type { Coordinates, Instant } from "@/types";
import { clampValue, DAY_MS, HOUR_MS, MINUTE_MS, RADIANS_PER_DEGREE } from "@/utils";

const { acos, cos, sin, PI } = Math;
const HORIZON_ALTITUDE = -0.833 * RADIANS_PER_DEGREE;

export const DAYS_PER_YEAR = 365.2422;

/** `dayIndex` counts days since 1970-01-01. Spencer's series. */
function getDeclination(dayIndex: number): number {
  const angle = (2 * PI * dayIndex) / DAYS_PER_YEAR;
  return (
    0.006918 -
    0.399912 * cos(angle) +
    0.070257 * sin(angle) -
    0.006758 * cos(2 * angle) -
    0.002697 * cos(3 * angle)
  );
}

export function getSolarNoon(lon: number, dayIndex: number): Instant {
  const angle = (2 * PI * (dayIndex - 80)) / DAYS_PER_YEAR;
  const equationOfTimeMinutes = 9.87 * sin(2 * angle) - 7.53 * cos(angle) - 1.5 * sin(angle);
  return dayIndex * DAY_MS + (12 - lon / 15) * HOUR_MS - equationOfTimeMinutes * MINUTE_MS;
}

/** Returns 0 in polar night and a whole day under the midnight sun. */
export function getDaylightMs(lat: number, dayIndex: number): number {
  const declination = getDeclination(dayIndex);
  const latitude = lat * RADIANS_PER_DEGREE;
  const hourAngleCosine =
    (sin(HORIZON_ALTITUDE) - sin(latitude) * sin(declination)) / (cos(latitude) * cos(declination));
  return (acos(clampValue(hourAngleCosine, -1, 1)) / PI) * DAY_MS;
}

/** Returns the sine of the Sun's altitude, less its value at sunrise: positive by day. */
export function getSunHeight({ lat, lon }: Coordinates, dayIndex: number, time: Instant): number {
  const declination = getDeclination(dayIndex);
  const latitude = lat * RADIANS_PER_DEGREE;
  const hourAngle = (2 * PI * (time - getSolarNoon(lon, dayIndex))) / DAY_MS;
  return (
    sin(latitude) * sin(declination) +
    cos(latitude) * cos(declination) * cos(hourAngle) -
    sin(HORIZON_ALTITUDE)
  );
}
