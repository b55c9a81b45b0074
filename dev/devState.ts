import axios from "axios";
import Constants from "expo-constants";
import { createEmitter } from "@/utils";
import type { DevState } from "./launchOptions";
import { MOCK_SERVER_PORT } from "./mock-server/endpoints";
import { DEFAULT_MOCK_CONTROLS } from "./mock-server/types";

const launchOptions = globalThis.verimeteoLaunchOptions;

// The mock server runs on the machine that served the bundle.
const developmentHost =
  Constants.expoConfig?.hostUri?.split(":")[0] ?? globalThis.location?.hostname ?? "localhost";

export const mockServerUrl = launchOptions?.mockServerUrl ?? `http://${developmentHost}:${MOCK_SERVER_PORT}`;

const changes = createEmitter();

let devState: DevState = {
  ...DEFAULT_MOCK_CONTROLS,
  isOffline: false,
  isLocationDenied: false,
  areNotificationsDenied: false,
  hasTileSources: true,
  hasMapKey: true,
  hasHeadingSensor: true,
  ...launchOptions?.devState,
};

export const subscribeToDevState = changes.subscribe;

export function getDevState(): DevState {
  return devState;
}

/** Updates the mock server first, so that the app's reaction to the change already meets it. */
export async function updateDevState(patch: Partial<DevState>): Promise<void> {
  const nextState = { ...devState, ...patch };
  await axios.put(`${mockServerUrl}/controls`, nextState);
  devState = nextState;
  changes.emit();
}
