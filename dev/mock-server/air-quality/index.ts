import type { Quota } from "../open-meteo/quota";
import type { MockHandler } from "../types";

export function createAirQualityHandler(_quota: Quota): MockHandler {
  return () => ({ status: 404, body: "" });
}
