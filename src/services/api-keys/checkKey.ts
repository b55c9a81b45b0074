import { z } from "zod";
import type { ApiKey, ApiKeyFeature, ApiKeyProvider } from "@/types/apiKeys";
import { isProviderError, type HttpClient } from "../http";
import { checkAemetKey } from "../providers/aemet";
import { listUnsubscribedFeatures } from "../providers/meteo-france";

const openAqResponseSchema = z.object({ results: z.array(z.unknown()) });

/** Tests `value` with the provider's cheapest request. */
export async function checkKey(
  http: HttpClient,
  provider: ApiKeyProvider,
  value: string,
): Promise<Pick<ApiKey, "status" | "unsubscribedFeatures">> {
  try {
    return { status: "valid", unsubscribedFeatures: await sendTestRequests(http, provider, value) };
  } catch (error) {
    const isRejected = isProviderError(error, "unauthorized", "forbidden");
    return { status: isRejected ? "rejected" : "unreachable", unsubscribedFeatures: [] };
  }
}

async function sendTestRequests(
  http: HttpClient,
  provider: ApiKeyProvider,
  apiKey: string,
): Promise<ApiKeyFeature[]> {
  switch (provider) {
    case "france":
      return listUnsubscribedFeatures({ http, apiKey });
    case "spain":
      await checkAemetKey({ http, apiKey });
      return [];
    case "openaq":
      await http.getJson({
        providerId: "openaq",
        url: "/v3/parameters/2",
        headers: { "X-API-Key": apiKey },
        parse: (body) => openAqResponseSchema.parse(body),
      });
      return [];
  }
}
