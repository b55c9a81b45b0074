import { PROVIDERS } from "@/config";
import type { Endpoints, ProviderId } from "@/types";
import { ProviderError } from "./ProviderError";

/**
 * Resolves `url`, a path or an absolute URL that a response supplied, against the provider's endpoint.
 * Throws `blockedOrigin` for any other origin, which keeps each key with its own provider.
 */
export function resolveRequestUrl(endpoints: Endpoints, providerId: ProviderId, url: string): string {
  const endpoint = endpoints[providerId];
  if (endpoint && (url === "" || url.startsWith("/"))) return endpoint + url;
  if (endpoint && isProviderUrl(providerId, new URL(endpoint), url)) return url;
  throw new ProviderError(providerId, "blockedOrigin");
}

function isProviderUrl(providerId: ProviderId, endpoint: URL, url: string): boolean {
  if (url.startsWith(`${endpoint.origin}/`)) return true;
  if (!PROVIDERS[providerId].hasTileHosts) return false;
  const parentLabels = endpoint.hostname.split(".").slice(1);
  const hostname = /^https:\/\/([a-z0-9.-]+)\//.exec(url)?.[1] ?? "";
  return parentLabels.length >= 2 && hostname.endsWith(`.${parentLabels.join(".")}`);
}
