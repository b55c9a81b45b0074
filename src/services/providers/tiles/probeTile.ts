import type { TileLayer } from "@/domain/map";
import type { HttpClient, ResponseHeaders } from "../../http";

/**
 * Downloads one tile, because the native map reports no tile errors. A WMS server can send its error as
 * XML with status 200. The request also checks `url` against the allowlist before the map contacts its host.
 */
export function probeTile(http: HttpClient, providerId: TileLayer, url: string): Promise<ResponseHeaders> {
  return http.getBytes({
    providerId,
    url,
    parse(_body, headers) {
      const contentType = headers["content-type"];
      if (!contentType?.startsWith("image/"))
        throw new TypeError(`content-type must be an image type, received "${contentType}"`);
      return headers;
    },
  });
}
