import type { MockHandler } from "../types";

export function createMeteoFranceHandler(): MockHandler {
  return () => ({ status: 404, body: "" });
}
