import type { MockHandler } from "../types";

export function createAemetHandler(): MockHandler {
  return () => ({ status: 404, body: "" });
}
