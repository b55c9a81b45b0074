import { TEST_KEYS } from "../../testKeys";
import { buildJsonResponse, type MockHandler } from "../types";

export function createMeteoFranceHandler(): MockHandler {
  return ({ headers }) =>
    headers.apikey === TEST_KEYS.france
      ? buildJsonResponse([])
      : buildJsonResponse({ code: "900901", message: "Invalid Credentials" }, 401);
}
