import type { MockHandler } from "../types";

export function createOpenAqHandler(): MockHandler {
  return () => ({ status: 404, body: "" });
}
