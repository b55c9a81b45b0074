import type { Instant, ProviderId, SkyState } from "@/types";

export const MOCK_FAULTS = ["500", "hang", "429", "truncated"] as const;

export type MockFault = (typeof MOCK_FAULTS)[number];

/** The switches of the mock server, set by the dev menu and by tests. */
export interface MockControls {
  /** Added to the clock. */
  timeOffsetMs: number;
  /** Replaces today's simulated weather everywhere. */
  skyState: SkyState | null;
  /** Added to the temperatures of today and tomorrow. */
  temperatureOffsetC: number;
  /** Every Open-Meteo variable is null, as in a model outage. */
  hasOnlyNulls: boolean;
  faults: Partial<Record<ProviderId | "all", MockFault>>;
  isQuotaEnforced: boolean;
  /** The level of the official warning that AEMET and Météo-France report. */
  warningLevel: "yellow" | "orange" | "red" | null;
}

export const DEFAULT_MOCK_CONTROLS: MockControls = {
  timeOffsetMs: 0,
  skyState: null,
  temperatureOffsetC: 0,
  hasOnlyNulls: false,
  faults: {},
  isQuotaEnforced: false,
  warningLevel: "yellow",
};

export interface MockRequest {
  providerId: ProviderId;
  /** The provider's base URL on this server. */
  baseUrl: string;
  /** The provider's real path. */
  path: string;
  query: Partial<Record<string, string>>;
  /** With lower-case names. */
  headers: Partial<Record<string, string>>;
  now: Instant;
  controls: MockControls;
}

export interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body: string | Uint8Array;
}

export type MockHandler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

export function buildJsonResponse(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): MockResponse {
  return { status, headers: { "content-type": "application/json", ...headers }, body: JSON.stringify(body) };
}
