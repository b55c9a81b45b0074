import type { ApiKeyFeature } from "@/types/apiKeys";
import { isProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";

const TEST_PATHS: [ApiKeyFeature, string][] = [
  ["warnings", "/public/DPVigilance/v1/cartevigilance/encours"],
  ["stations", "/public/DPObs/v2/station/infrahoraire-6m?id_station=75114001&format=json"],
];

/** Tests the key on both APIs. A 403 means that it is valid but not subscribed to that one. */
export async function listUnsubscribedFeatures({ http, apiKey }: KeyedRequest): Promise<ApiKeyFeature[]> {
  const features: ApiKeyFeature[] = [];
  for (const [feature, url] of TEST_PATHS) {
    try {
      await http.getJson({
        providerId: "meteoFrance",
        url,
        headers: { apikey: apiKey },
        parse: (body) => body,
      });
    } catch (error) {
      if (!isProviderError(error, "forbidden")) throw error;
      features.push(feature);
    }
  }
  return features;
}
