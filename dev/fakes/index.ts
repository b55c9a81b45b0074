import type { Adapters, DeviceLocale, NetworkAdapter } from "@/types";
import { createFakeAudio, type FakeAudio } from "./audio";
import { createFakeBackgroundScheduler, type FakeBackgroundScheduler } from "./backgroundScheduler";
import type { FakeClock } from "./clock";
import { createFakeConnectivity, type FakeConnectivity } from "./connectivity";
import { createFakeDocuments, type FakeDocuments } from "./documents";
import { createFakeImageSharing, type FakeImageSharing } from "./imageSharing";
import { createFakeLocation, type FakeLocation } from "./location";
import { createFakeMap, type FakeMap } from "./map";
import { createMemoryStore, type MemoryStore } from "./memoryStore";
import {
  createFakeNotifications,
  createFakePushGateway,
  type FakeNotifications,
  type FakePushGateway,
} from "./notifications";
import { createFakeOrientation, type FakeOrientation } from "./orientation";
import { createFakeWidgets, type FakeWidgets } from "./widgets";

const DEFAULT_LOCALE: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "IE",
  temperatureUnit: "celsius",
  measurementSystem: "metric",
  uses24HourClock: true,
  timezone: "Europe/Madrid",
};

export interface FakeAdapters extends Adapters {
  clock: FakeClock;
  keyValueStore: MemoryStore;
  secureStore: MemoryStore;
  connectivity: FakeConnectivity;
  location: FakeLocation;
  audio: FakeAudio;
  orientation: FakeOrientation;
  pushGateway: FakePushGateway;
  notifications: FakeNotifications;
  backgroundScheduler: FakeBackgroundScheduler;
  widgets: FakeWidgets;
  documents: FakeDocuments;
  imageSharing: FakeImageSharing;
  map: FakeMap;
}

// Shared by all fake devices, so that two of them never create the same id.
let idCount = 0;

/** A whole fake device. It imports no native module, so it also runs in plain Node. */
export function createFakeAdapters(
  clock: FakeClock,
  network: NetworkAdapter,
  locale: Partial<DeviceLocale> = {},
): FakeAdapters {
  return {
    clock,
    network,
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    createId: () => `id-${++idCount}`,
    device: { appVersion: "1.0.0", getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }) },
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    audio: createFakeAudio(),
    orientation: createFakeOrientation(),
    pushGateway: createFakePushGateway(),
    notifications: createFakeNotifications(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    widgets: createFakeWidgets(),
    documents: createFakeDocuments(),
    imageSharing: createFakeImageSharing(),
    map: createFakeMap(),
  };
}
