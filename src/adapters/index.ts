import AsyncStorage from "@react-native-async-storage/async-storage";
import { LIVE_ENDPOINTS } from "@/config";
import type { Adapters } from "@/types";
import { createAudioAdapter } from "./audio";
import { createBackgroundScheduler } from "./backgroundScheduler";
import { createConnectivityAdapter } from "./connectivity";
import { createId } from "./createId";
import { device } from "./device";
import { createDocumentAdapter } from "./documents";
import { createImageSharingAdapter } from "./imageSharing";
import { location } from "./location";
import { createMapAdapter, getTileEndpoints } from "./map";
import { createNotificationAdapter, createPushGateway } from "./notifications";
import { createOrientationAdapter } from "./orientation";
import { secureStore } from "./secureStore";
import { systemClock } from "./systemClock";

/** The device's adapters and the live providers. The entry adds the widget adapter from widget/. */
export function createNativeAdapters(): Omit<Adapters, "widgets"> {
  return {
    clock: systemClock,
    network: { endpoints: { ...LIVE_ENDPOINTS, ...getTileEndpoints() }, isQuotaEnforced: () => true },
    keyValueStore: AsyncStorage,
    secureStore,
    createId,
    device,
    connectivity: createConnectivityAdapter(),
    location,
    audio: createAudioAdapter(),
    orientation: createOrientationAdapter(),
    pushGateway: createPushGateway(),
    notifications: createNotificationAdapter(),
    backgroundScheduler: createBackgroundScheduler(),
    documents: createDocumentAdapter(),
    imageSharing: createImageSharingAdapter(),
    map: createMapAdapter(),
  };
}
