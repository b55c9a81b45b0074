import { z } from "zod";
import type { GridPoint, GridVariable } from "@/domain/map";
import type { Coordinates, Instant } from "@/types";
import { getUtcDate, HOUR_MS } from "@/utils";
import type { OpenMeteoClient } from "./createOpenMeteoClient";
import { parseOpenMeteoResponse, parseTimeLabel, readValues, type OpenMeteoResponse } from "./response";

/** Up to ten variables cost the same as one. */
const GRID_VARIABLES: Record<GridVariable, string> = {
  tempC: "temperature_2m",
  precipMm: "precipitation",
  cloudCoverPercent: "cloud_cover",
  windKmh: "wind_speed_10m",
  windDirectionDeg: "wind_direction_10m",
  pressureHPa: "pressure_msl",
};

interface GridRequest {
  coordinates: Coordinates[];
  startTime: Instant;
  endTime: Instant;
}

/** Returns one point per entry of `coordinates`, with at least the hours from `startTime` to `endTime`. */
export function fetchGridPoints(
  client: OpenMeteoClient,
  { coordinates, startTime, endTime }: GridRequest,
): Promise<GridPoint[]> {
  return client.sendRequest({
    api: "forecast",
    priority: "standard",
    dayCount: 2,
    params: {
      latitude: coordinates.map(({ lat }) => lat).join(),
      longitude: coordinates.map(({ lon }) => lon).join(),
      // The model cell's mean height, so that a point that falls on a summit does not chill its region.
      elevation: coordinates.map(() => "nan").join(),
      hourly: Object.values(GRID_VARIABLES).join(),
      start_date: getUtcDate(startTime),
      end_date: getUtcDate(endTime + HOUR_MS),
    },
    parse: (body) => parseLocationResponses(body, coordinates.length).map(readGridPoint),
  });
}

/** The provider answers several locations with an array in request order, and one with an object. */
export function parseLocationResponses(body: unknown, locationCount: number): OpenMeteoResponse[] {
  return z.array(z.unknown()).length(locationCount).parse([body].flat()).map(parseOpenMeteoResponse);
}

export function readGridPoint({ hourly, utc_offset_seconds }: OpenMeteoResponse): GridPoint {
  const hourlyValues = Object.fromEntries(
    Object.entries(GRID_VARIABLES).map(([field, variable]) => [field, readValues(hourly, variable)]),
  ) as GridPoint["hourlyValues"];
  return {
    startTime: parseTimeLabel(hourly.time[0], utc_offset_seconds),
    // The provider labels precipitation with the end of its hour.
    hourlyValues: { ...hourlyValues, precipMm: hourlyValues.precipMm.slice(1) },
  };
}
