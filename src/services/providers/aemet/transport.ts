import { decode } from "iso-8859-15";
import { z } from "zod";
import { getStatusErrorKind, isProviderError, ProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";

/** The limit of a download, compressed or not. The largest ones have about 3.6 MB. */
export const MAX_AEMET_BYTES = 16_000_000;

const MAX_ENVELOPE_BYTES = 512;

/** Madrid Retiro. Testing with an observation leaves the rate limit of the warnings endpoint untouched. */
const KEY_TEST_PATH = "/observacion/convencional/datos/estacion/3195";

const envelopeSchema = z.object({ estado: z.number(), datos: z.string().optional() });

type DataParser<T> = (bytes: Uint8Array) => T | Promise<T>;

/** Returns the `datos` URL. AEMET reports some failures in `estado`, under HTTP 200. */
export function parseEnvelope(body: unknown): string {
  const { estado, datos } = envelopeSchema.parse(body);
  if (estado !== 200) throw new ProviderError("aemet", getStatusErrorKind(estado));
  if (!datos) throw new ProviderError("aemet", "invalidResponse");
  return datos;
}

function fetchDataUrl({ http, apiKey, signal }: KeyedRequest, path: string): Promise<string> {
  return http.getJson({
    providerId: "aemet",
    url: `/opendata/api${path}`,
    headers: { api_key: apiKey },
    signal,
    parse: parseEnvelope,
  });
}

/** Runs both steps of a request: `path` answers with a short-lived URL, which serves the data without a key. */
export async function fetchAemetData<T>(
  request: KeyedRequest,
  path: string,
  parseData: DataParser<T>,
): Promise<T> {
  const dataUrl = await fetchDataUrl(request, path);
  try {
    return await fetchData(request, dataUrl, parseData);
  } catch (error) {
    // The URL expires after about 5 minutes, as when the phone suspends the app between the steps.
    if (!isProviderError(error, "notFound")) throw error;
    return fetchData(request, await fetchDataUrl(request, path), parseData);
  }
}

async function fetchData<T>(
  { http, signal }: KeyedRequest,
  url: string,
  parseData: DataParser<T>,
): Promise<T> {
  try {
    return await http.getBytes({
      providerId: "aemet",
      url,
      signal,
      maxBytes: MAX_AEMET_BYTES,
      parse(bytes) {
        assertNoErrorEnvelope(bytes);
        return parseData(bytes);
      },
    });
  } catch (error) {
    // This request has no key, so a refusal must not mark the key as rejected.
    throw isProviderError(error, "unauthorized", "forbidden")
      ? new ProviderError("aemet", "notFound")
      : error;
  }
}

/** Data is an archive or a JSON array. A JSON object in its place is an envelope that reports a failure. */
function assertNoErrorEnvelope(bytes: Uint8Array): void {
  const text = decode(bytes.subarray(0, MAX_ENVELOPE_BYTES));
  if (text.trimStart().startsWith("{")) parseEnvelope(JSON.parse(text));
}

/** Rejects unless AEMET accepts the key. "No data" is an answer that only a valid key gets. */
export async function checkAemetKey(request: KeyedRequest): Promise<void> {
  try {
    await fetchDataUrl(request, KEY_TEST_PATH);
  } catch (error) {
    if (!isProviderError(error, "notFound")) throw error;
  }
}
