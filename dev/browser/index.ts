import { del, get, keys, set } from "idb-keyval";
import { createId } from "@/adapters/createId";
import { device } from "@/adapters/device";
import { systemClock } from "@/adapters/systemClock";
import type { Adapters, KeyValueStore } from "@/types";
import { createFakeBackgroundScheduler } from "../fakes/backgroundScheduler";
import { createFakeConnectivity } from "../fakes/connectivity";
import { createFakeLocation } from "../fakes/location";
import { createMemoryStore } from "../fakes/memoryStore";
import { createFakeNotifications, createFakePushGateway } from "../fakes/notifications";
import { createFakeWidgets } from "../fakes/widgets";
import { createBrowserAudio } from "./audio";
import { createBrowserDocuments } from "./documents";
import { createBrowserImageSharing } from "./imageSharing";
import { createBrowserMap } from "./map";
import { createBrowserOrientation } from "./orientation";

// localStorage holds 5 MB, less than the history of three places.
const indexedDbStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};

/** Replacements for the device in the browser preview. Keys last until the page reloads. */
export function createBrowserAdapters(): Omit<Adapters, "network"> {
  const launchOptions = globalThis.verimeteoLaunchOptions;
  return {
    clock: systemClock,
    keyValueStore: launchOptions ? createMemoryStore(launchOptions.storedEntries) : indexedDbStore,
    secureStore: createMemoryStore(launchOptions?.secureEntries),
    createId,
    device,
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    audio: createBrowserAudio(),
    orientation: createBrowserOrientation(),
    pushGateway: createFakePushGateway(),
    notifications: createFakeNotifications(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    widgets: createFakeWidgets(),
    documents: createBrowserDocuments(),
    imageSharing: createBrowserImageSharing(),
    map: createBrowserMap(),
  };
}
