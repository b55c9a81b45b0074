import { MINUTE_MS } from "@/utils";
import type { MockRequest } from "./types";

/** Returns a function that counts a request, and tells whether it exceeds the limit while quotas are on. */
export function createRequestLimit(requestsPerMinute: number): (request: MockRequest) => boolean {
  let requestTimes: number[] = [];
  return ({ now, controls }) => {
    requestTimes = [...requestTimes.filter((time) => Math.abs(now - time) < MINUTE_MS), now];
    return controls.isQuotaEnforced && requestTimes.length > requestsPerMinute;
  };
}
