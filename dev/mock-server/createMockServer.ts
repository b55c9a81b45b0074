import { LIVE_ENDPOINTS } from "@/config";
import { PROVIDER_IDS, type Instant, type ProviderId } from "@/types";
import { createAemetHandler } from "./aemet";
import { createAirQualityHandler } from "./air-quality";
import { handleMetarRequest } from "./metar";
import { createMeteoFranceHandler } from "./meteo-france";
import { handleGeocodingRequest } from "./open-meteo/geocoding";
import { createQuota } from "./open-meteo/quota";
import { createWeatherHandlers } from "./open-meteo/weatherApis";
import { createOpenAqHandler } from "./openaq";
import { createRadarHandler, createSatelliteHandler } from "./tiles";
import {
  buildJsonResponse,
  DEFAULT_MOCK_CONTROLS,
  type MockControls,
  type MockHandler,
  type MockRequest,
  type MockResponse,
} from "./types";

const FAULT_RETRY_AFTER_SECONDS = 42;

export interface MockServer {
  /** Assign to a field to change the behaviour of later requests. */
  controls: MockControls;
  /** Replace or wrap an entry to give a test its own responses. */
  handlers: Record<ProviderId, MockHandler>;
  /** Every request so far. `status` is null until it is answered. */
  requests: (MockRequest & { url: string; status: number | null })[];
  /** Accepts `<origin>/<providerId>/<path>`, and the live URL of a provider. */
  handleRequest(url: string, headers: MockRequest["headers"]): Promise<MockResponse>;
}

export function createMockServer(getTime: () => Instant): MockServer {
  const quota = createQuota();
  const server: MockServer = {
    controls: { ...DEFAULT_MOCK_CONTROLS, faults: {} },
    handlers: {
      ...createWeatherHandlers(quota),
      airQuality: createAirQualityHandler(quota),
      geocoding: handleGeocodingRequest,
      metar: handleMetarRequest,
      aemet: createAemetHandler(),
      meteoFrance: createMeteoFranceHandler(),
      openaq: createOpenAqHandler(),
      radar: createRadarHandler(),
      satellite: createSatelliteHandler(),
    },
    requests: [],

    async handleRequest(url, headers) {
      const route = findRoute(new URL(url));
      if (!route) return { status: 404, body: "Not found" };
      const { controls } = server;
      const request: MockServer["requests"][number] = {
        ...route,
        url,
        headers,
        controls,
        now: getTime() + controls.timeOffsetMs,
        status: null,
      };
      server.requests.push(request);
      const response = await applyFault(request, server.handlers[route.providerId]);
      request.status = response.status;
      return response;
    },
  };
  return server;
}

function findRoute({
  origin,
  pathname,
  searchParams,
}: URL): Pick<MockRequest, "providerId" | "baseUrl" | "path" | "query"> | null {
  const liveProviderId = PROVIDER_IDS.find((id) => LIVE_ENDPOINTS[id] === origin);
  const providerId = liveProviderId ?? PROVIDER_IDS.find((id) => pathname.split("/")[1] === id);
  if (!providerId) return null;
  const prefix = liveProviderId ? "" : `/${providerId}`;
  return {
    providerId,
    baseUrl: origin + prefix,
    path: pathname.slice(prefix.length),
    query: Object.fromEntries(searchParams),
  };
}

async function applyFault(request: MockRequest, handler: MockHandler): Promise<MockResponse> {
  const { faults } = request.controls;
  switch (faults[request.providerId] ?? faults.all) {
    case "500":
      return buildJsonResponse({ error: true, reason: "Something went wrong." }, 500);
    case "429":
      return buildJsonResponse(
        { error: true, reason: "Minutely API request limit exceeded. Please try again in one minute." },
        429,
        {
          "retry-after": String(FAULT_RETRY_AFTER_SECONDS),
        },
      );
    case "hang":
      return new Promise(() => {});
    case "truncated": {
      const response = await handler(request);
      return { ...response, body: response.body.slice(0, Math.floor(response.body.length / 2)) };
    }
    default:
      return handler(request);
  }
}
