import type { ApiKeyFeature } from "@/types/apiKeys";
import { isProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";
import { fetchMeteoFranceReading } from "./observations";
import { fetchVigilanceMap } from "./vigilance";

/** Paris-Montsouris. */
const TEST_STATION_ID = "75114001";

/** Tests the key on both APIs. A 403 means that it is valid but not subscribed to that one. */
export async function listUnsubscribedFeatures(request: KeyedRequest): Promise<ApiKeyFeature[]> {
  const features: ApiKeyFeature[] = [];
  if (await isForbidden(fetchVigilanceMap(request))) features.push("warnings");
  if (await isForbidden(fetchMeteoFranceReading(request, TEST_STATION_ID))) features.push("stations");
  return features;
}

async function isForbidden(response: Promise<unknown>): Promise<boolean> {
  try {
    await response;
    return false;
  } catch (error) {
    if (isProviderError(error, "forbidden")) return true;
    throw error;
  }
}
