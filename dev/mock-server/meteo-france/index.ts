import moment from "moment";
import "moment/locale/fr";
import { MINUTE_MS } from "@/utils";
import { TEST_KEYS, WARNINGS_ONLY_FRANCE_KEY } from "../../testKeys";
import { createRequestLimit } from "../createRequestLimit";
import { buildJsonResponse, type MockHandler, type MockRequest, type MockResponse } from "../types";
import { buildStationList, listObservationRows } from "./observations";
import { buildVigilanceMap } from "./vigilance";

const REQUESTS_PER_MINUTE = 60;

export function createMeteoFranceHandler(): MockHandler {
  const isOverLimit = createRequestLimit(REQUESTS_PER_MINUTE);
  return (request) => {
    const { apikey } = request.headers;
    if (!apikey) return buildJsonResponse({ code: "900902", message: "Missing Credentials" }, 401);
    if (apikey !== TEST_KEYS.france && apikey !== WARNINGS_ONLY_FRANCE_KEY)
      return buildJsonResponse({ code: "900901", message: "Invalid Credentials" }, 401);
    if (apikey === WARNINGS_ONLY_FRANCE_KEY && !request.path.startsWith("/public/DPVigilance/"))
      return buildJsonResponse({ code: "900908", message: "Resource forbidden" }, 403);
    if (isOverLimit(request)) {
      const nextAccessTime = moment
        .utc(request.now + MINUTE_MS)
        .locale("fr")
        .format("YYYY-MMM-DD HH:mm:00ZZ [UTC]");
      return buildJsonResponse({ message: "Message throttled out", nextAccessTime }, 429);
    }
    return routeRequest(request);
  };
}

function routeRequest(request: MockRequest): MockResponse {
  const { id_station: stationId = "", format } = request.query;
  switch (request.path) {
    case "/public/DPVigilance/v1/cartevigilance/encours":
      return buildJsonResponse(buildVigilanceMap(request));
    case "/public/DPObs/v2/liste-stations":
      return { status: 200, headers: { "content-type": "text/csv" }, body: buildStationList() };
    case "/public/DPObs/v2/station/infrahoraire-6m":
      if (!/^\d{8}$/.test(stationId) || !format)
        return buildJsonResponse({ message: "Paramètre incorrect" }, 400);
      return buildJsonResponse(listObservationRows(request, stationId));
    default:
      return buildJsonResponse({ detail: "no matching blob" }, 404);
  }
}
