import type { Instant, ProviderId } from "@/types";

export type ProviderErrorKind =
  | "offline"
  | "network"
  | "timeout"
  | "server"
  | "invalidResponse"
  | "tooLarge"
  | "badRequest"
  | "unauthorized"
  | "forbidden"
  | "notFound"
  | "rateLimited"
  | "blockedOrigin"
  | "cancelled";

/** A failed request. It holds no URL, header, body or cause, so it cannot leak a key. */
export class ProviderError extends Error {
  override readonly name = "ProviderError";

  constructor(
    readonly providerId: ProviderId,
    readonly kind: ProviderErrorKind,
    /** For `rateLimited`: the earliest time of the next request. */
    readonly retryAt: Instant | null = null,
  ) {
    super(`Request to provider "${providerId}" failed with kind "${kind}"`);
  }
}

/** Without `kinds`, matches every `ProviderError`. */
export function isProviderError(error: unknown, ...kinds: ProviderErrorKind[]): error is ProviderError {
  return error instanceof ProviderError && (kinds.length === 0 || kinds.includes(error.kind));
}

export function getStatusErrorKind(status: number): ProviderErrorKind {
  if (status === 401) return "unauthorized";
  if (status === 403) return "forbidden";
  if (status === 404) return "notFound";
  if (status === 429) return "rateLimited";
  return status >= 500 ? "server" : "badRequest";
}
