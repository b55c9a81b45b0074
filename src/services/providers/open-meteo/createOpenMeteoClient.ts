import { Semaphore } from "async-mutex";
import type { Adapters, WeatherLocation } from "@/types";
import { MINUTE_MS, roundCoordinates } from "@/utils";
import { isProviderError, ProviderError, type HttpClient } from "../../http";
import type { Store } from "../../storage";
import { createRateLimiter, type RequestPriority } from "./rateLimiter";

const API_PATHS = {
  forecast: "/v1/forecast",
  archive: "/v1/archive",
  previousRuns: "/v1/forecast",
  historicalForecast: "/v1/forecast",
  airQuality: "/v1/air-quality",
} as const;

/** A history request waits this long in total for quota. Beyond it, it fails with `rateLimited`. */
const MAX_HISTORY_WAIT_MS = 3 * MINUTE_MS;

type QueryParameters = Record<string, string | number | undefined>;

interface OpenMeteoRequest<Result> {
  api: keyof typeof API_PATHS;
  params: QueryParameters;
  /** The past and future days that `params` cover, which the weight depends on. */
  dayCount: number;
  priority: RequestPriority;
  signal?: AbortSignal;
  parse(body: unknown): Result | Promise<Result>;
}

/** The only way to Open-Meteo's metered APIs, so that one limiter sees every request. */
export interface OpenMeteoClient {
  sendRequest<Result>(request: OpenMeteoRequest<Result>): Promise<Result>;
}

export function buildLocationParams(location: WeatherLocation): QueryParameters {
  const { lat, lon } = roundCoordinates(location);
  return {
    latitude: lat,
    longitude: lon,
    elevation: location.elevationM ?? undefined,
    timezone: location.timezone,
  };
}

/** Returns the number of calls that Open-Meteo charges for a request. */
export function computeRequestWeight(params: QueryParameters, dayCount: number): number {
  const countItems = (name: string): number =>
    params[name] === undefined ? 0 : String(params[name]).split(",").length;
  const variableCount =
    (countItems("current") + countItems("hourly") + countItems("daily")) * Math.max(1, countItems("models"));
  return countItems("latitude") * Math.max(1, (variableCount / 10) * Math.max(1, dayCount / 14));
}

export function createOpenMeteoClient(
  { clock, network }: Pick<Adapters, "clock" | "network">,
  http: HttpClient,
  store: Store,
): OpenMeteoClient {
  const rateLimiter = createRateLimiter(store, clock);
  // A server rejects a sixth concurrent request, and some of these hosts share one. Each host has
  // its own slots, so that one that hangs cannot delay another.
  const hostSlots = {
    forecast: new Semaphore(2),
    archive: new Semaphore(1),
    previousRuns: new Semaphore(1),
    historicalForecast: new Semaphore(1),
    airQuality: new Semaphore(1),
  };
  const historySlot = new Semaphore(1);

  function sendMetered<Result>({
    api,
    params,
    dayCount,
    priority,
    signal,
    parse,
  }: OpenMeteoRequest<Result>): Promise<Result> {
    return http.getJson({
      providerId: api,
      url: API_PATHS[api],
      params,
      signal,
      async beforeAttempt() {
        if (!network.isQuotaEnforced()) return;
        const retryAt = await rateLimiter.reserveQuota(computeRequestWeight(params, dayCount), priority);
        if (retryAt !== null) throw new ProviderError(api, "rateLimited", retryAt);
      },
      parse(body, headers) {
        rateLimiter.recordServerQuota(headers);
        return parse(body);
      },
    });
  }

  async function sendWhenQuotaAllows<Result>(request: OpenMeteoRequest<Result>): Promise<Result> {
    const deadline = clock.now() + MAX_HISTORY_WAIT_MS;
    for (;;) {
      try {
        return await sendMetered(request);
      } catch (error) {
        if (!isProviderError(error) || error.retryAt === null || error.retryAt > deadline) throw error;
        await clock.sleep(error.retryAt - clock.now());
      }
    }
  }

  return {
    sendRequest(request) {
      if (request.priority === "history") return historySlot.runExclusive(() => sendWhenQuotaAllows(request));
      return hostSlots[request.api].runExclusive(() => sendMetered(request));
    },
  };
}
