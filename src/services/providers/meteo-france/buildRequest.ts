import type { HttpRequest } from "../../http";
import type { KeyedRequest } from "../keyedRequest";

/** The largest response, the warning map, has about 270 KB. */
const MAX_RESPONSE_BYTES = 4_000_000;

export function buildRequest(
  { apiKey, signal }: KeyedRequest,
  path: string,
): Omit<HttpRequest<never, never>, "parse"> {
  return {
    providerId: "meteoFrance",
    url: `/public${path}`,
    headers: { apikey: apiKey },
    maxBytes: MAX_RESPONSE_BYTES,
    signal,
  };
}
