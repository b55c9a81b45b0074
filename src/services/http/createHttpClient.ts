import { AxiosError, create as createAxios, isAxiosError, isCancel, type AxiosResponse } from "axios";
import { PROVIDERS, RETRY_DELAY_MS } from "@/config";
import type { Adapters, ProviderId } from "@/types";
import { ignoreStorageError, type Store } from "../storage";
import { getStatusErrorKind, isProviderError, ProviderError, type ProviderErrorKind } from "./ProviderError";
import { providerStatusTable, type ProviderStatus } from "./providerStatus";
import { resolveRequestUrl } from "./resolveRequestUrl";

/** Response headers, with lower-case names. */
export type ResponseHeaders = Partial<Record<string, string>>;

export interface HttpRequest<Body, Result> {
  providerId: ProviderId;
  /** A path below the provider's endpoint, or an absolute URL on its origin. */
  url: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** A larger body fails with `tooLarge` as soon as its size is known. */
  maxBytes?: number;
  /** Runs before each attempt, the retry included. */
  beforeAttempt?(): Promise<void>;
  /** Validates the body. A thrown `ProviderError` is kept; any other error becomes `invalidResponse`. */
  parse(body: Body, headers: ResponseHeaders): Result | Promise<Result>;
}

export interface HttpClient {
  /** `parse` receives null for an empty body. */
  getJson<Result>(request: HttpRequest<unknown, Result>): Promise<Result>;
  getText<Result>(request: HttpRequest<string, Result>): Promise<Result>;
  getBytes<Result>(request: HttpRequest<Uint8Array, Result>): Promise<Result>;
}

type ResponseType = "text" | "arraybuffer";

export function createHttpClient(
  { network, clock, connectivity, device }: Pick<Adapters, "network" | "clock" | "connectivity" | "device">,
  store: Store,
): HttpClient {
  const axiosInstance = createAxios({
    adapter: network.transport,
    headers: {
      // Replaces the system's default value, which names the OS version.
      "User-Agent": `Verimeteo/${device.appVersion}`,
      // The system's disk cache would keep coordinates, and on iOS keys too, after the user has erased them.
      "Cache-Control": "no-store",
    },
    // React Native sends cookies by default, and a provider's cookie would be an identifier.
    withCredentials: false,
    validateStatus: null,
  });

  function updateStatus(providerId: ProviderId, patch: Partial<ProviderStatus>): Promise<void> {
    const ref = providerStatusTable.getRef({ id: providerId });
    return store
      .update(ref, (stored) => ({ retryAt: null, ...stored, lastContactAt: clock.now(), ...patch }))
      .catch(ignoreStorageError);
  }

  async function assertNotRateLimited(providerId: ProviderId): Promise<void> {
    const status = await store.read(providerStatusTable.getRef({ id: providerId })).catch(ignoreStorageError);
    if (status?.retryAt && status.lastContactAt <= clock.now() && clock.now() < status.retryAt) {
      throw new ProviderError(providerId, "rateLimited", status.retryAt);
    }
  }

  async function sendRequest<Body>(
    request: HttpRequest<Body, unknown>,
    url: string,
    responseType: ResponseType,
  ): Promise<AxiosResponse<Body>> {
    const { providerId, params, headers, signal, maxBytes } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let isTooLarge = false;
    signal?.addEventListener("abort", abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      return await axiosInstance.get<Body>(url, {
        params,
        headers,
        responseType,
        signal: controller.signal,
        timeout: PROVIDERS[providerId].timeoutMs,
        onDownloadProgress: maxBytes
          ? ({ loaded, total }) => {
              isTooLarge = Math.max(loaded, total ?? 0) > maxBytes;
              if (isTooLarge) abortRequest();
            }
          : undefined,
      });
    } catch (error) {
      throw new ProviderError(providerId, isTooLarge ? "tooLarge" : getTransportErrorKind(error));
    } finally {
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function attemptRequest<Body extends string | ArrayBuffer, Result>(
    request: HttpRequest<Body, Result>,
    responseType: ResponseType,
  ): Promise<Result> {
    const { providerId, maxBytes = Infinity } = request;
    const url = resolveRequestUrl(network.endpoints, providerId, request.url);
    if (request.signal?.aborted) throw new ProviderError(providerId, "cancelled");
    if (!connectivity.isOnline()) throw new ProviderError(providerId, "offline");
    await assertNotRateLimited(providerId);
    await request.beforeAttempt?.();
    void updateStatus(providerId, {});

    const response = await sendRequest(request, url, responseType);
    const headers = response.headers as ResponseHeaders;
    if (response.status === 429) {
      const retryAt = clock.now() + getRateLimitPauseMs(providerId, headers);
      await updateStatus(providerId, { retryAt });
      throw new ProviderError(providerId, "rateLimited", retryAt);
    }
    if (response.status >= 300) throw new ProviderError(providerId, getStatusErrorKind(response.status));
    if (getBodyLength(response.data) > maxBytes) throw new ProviderError(providerId, "tooLarge");
    try {
      return await request.parse(response.data, headers);
    } catch (error) {
      throw isProviderError(error) ? error : new ProviderError(providerId, "invalidResponse");
    }
  }

  // axios-retry cannot do this job: an invalid body is known only after `parse`, and the delay uses `clock`.
  async function requestWithRetry<Body extends string | ArrayBuffer, Result>(
    request: HttpRequest<Body, Result>,
    responseType: ResponseType,
  ): Promise<Result> {
    try {
      return await attemptRequest(request, responseType);
    } catch (error) {
      if (!isTransientError(error, clock.now())) throw error;
      await clock.sleep(RETRY_DELAY_MS);
      return attemptRequest(request, responseType);
    }
  }

  return {
    getText: (request) => requestWithRetry(request, "text"),
    getJson: (request) =>
      requestWithRetry(
        {
          ...request,
          parse: (text: string, headers) => request.parse(text ? JSON.parse(text) : null, headers),
        },
        "text",
      ),
    getBytes: (request) =>
      requestWithRetry(
        {
          ...request,
          parse: (buffer: ArrayBuffer, headers) => request.parse(new Uint8Array(buffer), headers),
        },
        "arraybuffer",
      ),
  };
}

function getBodyLength(body: string | ArrayBuffer | null): number {
  return typeof body === "string" ? body.length : (body?.byteLength ?? 0);
}

function getTransportErrorKind(error: unknown): ProviderErrorKind {
  if (isCancel(error)) return "cancelled";
  const isTimeout =
    isAxiosError(error) && (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT);
  return isTimeout ? "timeout" : "network";
}

function getRateLimitPauseMs(providerId: ProviderId, headers: ResponseHeaders): number {
  // OpenAQ sends the remaining seconds in its own header instead of Retry-After.
  const seconds = Number(
    headers["retry-after"] ?? (providerId === "openaq" ? headers["x-ratelimit-reset"] : null),
  );
  return seconds > 0 ? seconds * 1000 : PROVIDERS[providerId].rateLimitPauseMs;
}

function isTransientError(error: unknown, now: number): boolean {
  if (!isProviderError(error)) return false;
  if (error.retryAt !== null) return error.retryAt - now <= RETRY_DELAY_MS;
  return ["network", "timeout", "server", "invalidResponse"].includes(error.kind);
}
