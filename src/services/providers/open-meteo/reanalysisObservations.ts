import type { Instant, WeatherLocation } from "@/types";
import type { Observation, Period } from "@/types/reliability";
import { isPresent } from "@/utils";
import { fetchArchive } from "./archive";
import type { OpenMeteoClient } from "./createOpenMeteoClient";
import { readRows } from "./forecast";
import { parseOpenMeteoResponse, readDailyDates } from "./response";

const DAILY_VARIABLES = {
  tMax: "temperature_2m_max",
  tMin: "temperature_2m_min",
  precipMm: "precipitation_sum",
};

interface ReanalysisRequest extends Period {
  location: WeatherLocation;
  now: Instant;
  signal?: AbortSignal;
}

/** Returns the complete ERA5 days. A day with a null is left out, so that it is requested again. */
export function fetchReanalysisObservations(
  client: OpenMeteoClient,
  request: ReanalysisRequest,
): Promise<Observation[]> {
  return fetchArchive(client, {
    ...request,
    dailyVariables: Object.values(DAILY_VARIABLES),
    priority: "standard",
    parse(body) {
      const response = parseOpenMeteoResponse(body);
      const dates = readDailyDates(response);
      return readRows(response.daily, DAILY_VARIABLES)
        .map((row, index): Observation => ({
          date: dates[index],
          source: "reanalysis",
          stationId: null,
          ...row,
        }))
        .filter(({ tMax, tMin, precipMm }) => [tMax, tMin, precipMm].every(isPresent));
    },
  });
}
