import type { ApiKey, ApiKeyFeature, ApiKeyProvider } from "@/types/apiKeys";
import { isProviderError, type HttpClient } from "../http";
import { checkAemetKey } from "../providers/aemet";
import { listUnsubscribedFeatures } from "../providers/meteo-france";
import { checkOpenAqKey } from "../providers/openaq";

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
      await checkOpenAqKey({ http, apiKey });
      return [];
  }
}
