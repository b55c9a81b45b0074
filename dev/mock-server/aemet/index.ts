import { encode } from "iso-8859-15";
import { MINUTE_MS } from "@/utils";
import { TEST_KEYS } from "../../testKeys";
import { createRequestLimit } from "../createRequestLimit";
import { buildJsonResponse, type MockHandler, type MockRequest, type MockResponse } from "../types";
import { listObservationRows } from "./observations";
import { buildWarningArchive } from "./warnings";

const REQUESTS_PER_MINUTE = 40;
const DATA_URL_LIFETIME_MS = 5 * MINUTE_MS;
const DATA_PATH = "/opendata/sh/";
const API_PATH_PATTERN =
  /^\/opendata\/api\/(?:avisos_cap\/ultimoelaborado\/area\/(\w+)|observacion\/convencional\/(?:todas|datos\/estacion\/(\w+)))$/;

/** Serves both steps of a request: the envelope, then the data at the envelope's `datos` URL. */
export function createAemetHandler(): MockHandler {
  const isOverLimit = createRequestLimit(REQUESTS_PER_MINUTE);
  const downloads = new Map<string, { expiresAt: number; response: MockResponse }>();
  let downloadCount = 0;

  return (request) => {
    const { path, headers, now, baseUrl } = request;
    for (const [dataPath, { expiresAt }] of downloads) if (expiresAt <= now) downloads.delete(dataPath);
    if (path.startsWith(DATA_PATH))
      return (
        downloads.get(path)?.response ?? buildEnvelope(200, { descripcion: "datos expirados", estado: 404 })
      );

    const match = API_PATH_PATTERN.exec(path);
    if (!match) return { status: 404, headers: { "content-type": "text/html" }, body: "<h1>Not Found</h1>" };
    if (!headers.api_key) return { status: 200, headers: { "content-type": "text/plain" }, body: "" };
    if (headers.api_key !== TEST_KEYS.spain)
      return buildEnvelope(401, { descripcion: "API key inválido", estado: 401 });
    if (isOverLimit(request))
      return buildJsonResponse({ descripcion: "Límite de peticiones excedido", estado: 429 }, 429);

    const [, areaCode, stationId] = match;
    const response = areaCode
      ? buildWarningResponse(request, areaCode)
      : buildObservationResponse(request, stationId);
    if (!response)
      return buildEnvelope(200, { descripcion: "No hay datos que satisfagan esos criterios", estado: 404 });
    const dataPath = DATA_PATH + (++downloadCount).toString(16).padStart(8, "0");
    downloads.set(dataPath, { expiresAt: now + DATA_URL_LIFETIME_MS, response });
    return buildEnvelope(200, {
      descripcion: "exito",
      estado: 200,
      datos: baseUrl + dataPath,
      metadatos: `${baseUrl}${DATA_PATH}00000000`,
    });
  };
}

function buildWarningResponse(request: MockRequest, areaCode: string): MockResponse | null {
  const body = buildWarningArchive(request, areaCode);
  return body && { status: 200, headers: { "content-type": "application/x-gtar" }, body };
}

function buildObservationResponse(request: MockRequest, stationId: string | undefined): MockResponse | null {
  const rows = listObservationRows(request, stationId);
  return rows.length > 0 ? buildLatin9Response(200, "text/plain", rows) : null;
}

function buildEnvelope(status: number, envelope: object): MockResponse {
  return buildLatin9Response(status, "application/json", envelope);
}

function buildLatin9Response(status: number, mediaType: string, json: unknown): MockResponse {
  return {
    status,
    headers: { "content-type": `${mediaType};charset=ISO-8859-15` },
    body: Uint8Array.from(encode(JSON.stringify(json, null, 2))),
  };
}
