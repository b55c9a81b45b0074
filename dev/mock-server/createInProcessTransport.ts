import axios, { CanceledError, type AxiosAdapter } from "axios";
import type { MockServer } from "./createMockServer";

/** Returns an axios transport that calls `mockServer` without a socket. A hanging request ends only when aborted. */
export function createInProcessTransport(mockServer: MockServer): AxiosAdapter {
  return async (config) => {
    const requestHeaders = Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]);
    const {
      status,
      headers = {},
      body,
    } = await Promise.race([
      mockServer.handleRequest(axios.getUri(config), Object.fromEntries(requestHeaders)),
      new Promise<never>((_, reject) =>
        config.signal?.addEventListener?.("abort", () => reject(new CanceledError())),
      ),
    ]);
    const bytes = Buffer.from(body);
    const data = config.responseType === "arraybuffer" ? new Uint8Array(bytes).buffer : bytes.toString();
    return { status, statusText: "", headers, data, config };
  };
}
