import { least } from "d3-array";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils";
import { buildJsonResponse, type MockRequest, type MockResponse } from "../types";

const WINDOWS = [
  {
    durationMs: DAY_MS,
    limit: 10_000,
    reason: "Daily API request limit exceeded. Please try again tomorrow.",
  },
  {
    durationMs: HOUR_MS,
    limit: 5_000,
    reason: "Hourly API request limit exceeded. Please try again in the next hour.",
  },
  {
    durationMs: MINUTE_MS,
    limit: 600,
    reason: "Minutely API request limit exceeded. Please try again in one minute.",
  },
];

export interface Quota {
  /** Checks first and charges afterwards, in fixed windows, as Open-Meteo does. */
  meterRequest(request: MockRequest, weight: number, buildBody: () => unknown): MockResponse;
}

export function createQuota(): Quota {
  const counters = WINDOWS.map((window) => ({ ...window, used: 0, resetAt: 0 }));
  return {
    meterRequest({ now, controls }, weight, buildBody) {
      if (!controls.isQuotaEnforced) return buildJsonResponse(buildBody());
      for (const counter of counters) {
        const resetAt = now - (now % counter.durationMs) + counter.durationMs;
        if (resetAt !== counter.resetAt) Object.assign(counter, { used: 0, resetAt });
      }
      const exhausted = counters.find(({ used, limit }) => used >= limit);
      if (exhausted) {
        return buildJsonResponse({ error: true, reason: exhausted.reason }, 429, {
          "retry-after": String(Math.ceil((exhausted.resetAt - now) / 1000)),
        });
      }
      for (const counter of counters) counter.used += weight;
      const tightest =
        least(counters, ({ limit, used }: (typeof counters)[number]) => limit - used) ?? counters[0];
      return buildJsonResponse(buildBody(), 200, {
        "x-ratelimit-cost": weight.toFixed(1),
        "x-ratelimit-limit": tightest.limit.toFixed(1),
        "x-ratelimit-remaining": Math.max(0, tightest.limit - tightest.used).toFixed(1),
        "x-ratelimit-window": String(tightest.durationMs / 1000),
        "x-ratelimit-reset": String(tightest.resetAt / 1000),
      });
    },
  };
}
