import type { Endpoints, Instant } from "@/types";
import { resolveRequestUrl, type HttpClient } from "../../http";
import { probeTile } from "./probeTile";

const GET_MAP_QUERY =
  "service=WMS&version=1.3.0&request=GetMap&styles=&crs=EPSG:3857&format=image/png&transparent=true";
const PROBE_QUERY = "bbox=0,0,1000000,1000000&width=16&height=16";
const TILE_QUERY = "bbox={minX},{minY},{maxX},{maxY}&width={width}&height={height}";

export interface SatelliteImage {
  /** Null when the server does not name the time of its latest image. */
  time: Instant | null;
  urlTemplate: string;
}

/** The `satellite` endpoint is a WMS URL whose query names the layer. */
export async function fetchSatelliteImage(http: HttpClient, endpoints: Endpoints): Promise<SatelliteImage> {
  const endpoint = resolveRequestUrl(endpoints, "satellite", "");
  const getMapUrl = `${endpoint}${endpoint.includes("?") ? "&" : "?"}${GET_MAP_QUERY}`;
  const { warning = "" } = await probeTile(http, "satellite", `${getMapUrl}&${PROBE_QUERY}`);

  // WMS names the image it chose: "99 Default value used: time=2027-01-09T12:00:00.000Z ISO8601".
  const timeLabel = /time=([\d-]+T[\d:.]+Z)/.exec(warning)?.[1];
  if (!timeLabel) return { time: null, urlTemplate: `${getMapUrl}&${TILE_QUERY}` };
  // Naming the time keeps all tiles on one image while the server publishes the next.
  return { time: Date.parse(timeLabel), urlTemplate: `${getMapUrl}&time=${timeLabel}&${TILE_QUERY}` };
}
