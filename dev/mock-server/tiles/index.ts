import type { MockHandler } from "../types";

export function createRadarHandler(): MockHandler {
  return () => ({ status: 404, body: "" });
}

export function createSatelliteHandler(): MockHandler {
  return () => ({ status: 404, body: "" });
}
