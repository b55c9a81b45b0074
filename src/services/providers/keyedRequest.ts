import type { HttpClient } from "../http";

/** What a request needs when its provider takes the user's own key. */
export interface KeyedRequest {
  http: HttpClient;
  apiKey: string;
  signal?: AbortSignal;
}
