import { z } from "zod";
import type { KeyedRequest } from "../keyedRequest";

const responseSchema = z.object({ results: z.array(z.unknown()) });

/** Rejects unless OpenAQ accepts the key. */
export async function checkOpenAqKey({ http, apiKey }: KeyedRequest): Promise<void> {
  await http.getJson({
    providerId: "openaq",
    url: "/v3/parameters/2",
    headers: { "X-API-Key": apiKey },
    parse: (body) => responseSchema.parse(body),
  });
}
