import { PROVIDER_IDS, type Endpoints } from "@/types";

export const MOCK_SERVER_PORT = 8787;

/** The mock server serves each provider below `/<providerId>`. */
export function buildMockEndpoints(serverUrl: string): Endpoints {
  return Object.fromEntries(
    PROVIDER_IDS.map((providerId) => [providerId, `${serverUrl}/${providerId}`]),
  ) as Endpoints;
}
