import { Mutex } from "async-mutex";
import { AIR_STATION_RADIUS_KM } from "@/domain/air-quality";
import type { Clock, Coordinates } from "@/types";
import type { AirStationListing, SensorAggregate } from "@/types/airQuality";
import { roundCoordinates } from "@/utils";
import type { HttpRequest, ResponseHeaders } from "../../http";
import { createRequestThrottle } from "../createRequestThrottle";
import type { KeyedRequest } from "../keyedRequest";
import { parseSensorAggregates, parseStationListings } from "./responses";

/** At this remaining quota the client waits for the reset, because the user can use the key elsewhere too. */
const RESERVED_REQUEST_COUNT = 10;

const MAX_PAGE_SIZE = 1000;

/** The daily rows of this many years fit in one page. */
export const MAX_DAILY_YEAR_COUNT = 2;

interface SensorQuery {
  sensorId: number;
  period: "years" | "days";
  firstYear: number;
  lastYear: number;
}

interface OpenAqClient {
  /** Lists the fixed reference monitors near `coordinates`, closed ones included, in id order. */
  fetchStations(request: KeyedRequest, coordinates: Coordinates): Promise<AirStationListing[]>;
  fetchAggregates(request: KeyedRequest, query: SensorQuery): Promise<SensorAggregate[]>;
}

/** Sends one request at a time, with a pause between each two: repeated 429 responses can get the key banned. */
export function createOpenAqClient(clock: Clock): OpenAqClient {
  const lock = new Mutex();
  const throttle = createRequestThrottle(clock);

  function recordQuota(headers: ResponseHeaders): void {
    const resetSeconds = Number(headers["x-ratelimit-reset"]);
    if (Number(headers["x-ratelimit-remaining"]) <= RESERVED_REQUEST_COUNT && resetSeconds > 0)
      throttle.extendInterval(resetSeconds * 1000);
  }

  function sendRequest<Result>(
    { http, apiKey, signal }: KeyedRequest,
    { url, params, parse }: Pick<HttpRequest<unknown, Result>, "url" | "params" | "parse">,
  ): Promise<Result> {
    return lock.runExclusive(() =>
      http.getJson({
        providerId: "openaq",
        url,
        params: { ...params, limit: MAX_PAGE_SIZE },
        headers: { "X-API-Key": apiKey },
        signal,
        beforeAttempt: throttle.waitForInterval,
        parse(body, headers) {
          recordQuota(headers);
          return parse(body, headers);
        },
      }),
    );
  }

  return {
    fetchStations(request, coordinates) {
      const { lat, lon } = roundCoordinates(coordinates);
      return sendRequest(request, {
        url: "/v3/locations",
        params: {
          coordinates: `${lat},${lon}`,
          radius: AIR_STATION_RADIUS_KM * 1000,
          monitor: true,
          mobile: false,
        },
        parse: parseStationListings,
      });
    },

    fetchAggregates: (request, { sensorId, period, firstYear, lastYear }) =>
      sendRequest(request, {
        url: `/v3/sensors/${sensorId}/${period}`,
        // These two routes silently ignore `datetime_from` and `datetime_to`, which the hourly routes take.
        params: { date_from: `${firstYear}-01-01`, date_to: `${lastYear}-12-31` },
        parse: (body) => parseSensorAggregates(body, sensorId),
      }),
  };
}
