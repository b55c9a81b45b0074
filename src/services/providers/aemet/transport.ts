import { z } from "zod";
import { getStatusErrorKind, isProviderError, ProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";

/** Madrid Retiro. Testing with an observation leaves the rate limit of the warnings endpoint untouched. */
const KEY_TEST_PATH = "/observacion/convencional/datos/estacion/3195";

const envelopeSchema = z.object({ estado: z.number(), datos: z.string().optional() });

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

/** Rejects unless AEMET accepts the key. "No data" is an answer that only a valid key gets. */
export async function checkAemetKey(request: KeyedRequest): Promise<void> {
  try {
    await fetchDataUrl(request, KEY_TEST_PATH);
  } catch (error) {
    if (!isProviderError(error, "notFound")) throw error;
  }
}
