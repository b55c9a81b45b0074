import { TEST_KEYS } from "../../testKeys";
import { buildJsonResponse, type MockHandler } from "../types";

export function createAemetHandler(): MockHandler {
  return ({ headers }) =>
    headers.api_key === TEST_KEYS.spain
      ? buildJsonResponse({ descripcion: "No hay datos que satisfagan esos criterios", estado: 404 })
      : buildJsonResponse({ descripcion: "API key invalido", estado: 401 }, 401);
}
