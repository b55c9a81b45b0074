import type { AxiosAdapter } from "axios";
import type { Coordinates, Instant, PermissionStatus, Unsubscribe } from "../common";
import type { Address } from "../place";
import type { Endpoints } from "../providers";
import type { BackgroundScheduler } from "./backgroundScheduler";
import type { DocumentAdapter } from "./documents";
import type { ImageSharingAdapter } from "./imageSharing";
import type { MapAdapter } from "./map";
import type { NotificationAdapter, PushGateway } from "./notifications";
import type { OrientationAdapter } from "./orientation";
import type { WidgetAdapter } from "./widgets";

export interface Clock {
  now(): Instant;
  sleep(durationMs: number): Promise<void>;
}

export interface NetworkAdapter {
  endpoints: Endpoints;
  /** Replaces axios's default transport. */
  transport?: AxiosAdapter;
  /** Whether `endpoints` meter requests, so that the client must stay within Open-Meteo's quota. */
  isQuotaEnforced(): boolean;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type SecureStore = Omit<KeyValueStore, "getAllKeys">;

export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
  measurementSystem: "metric" | "us" | "uk" | null;
  uses24HourClock: boolean;
  timezone: string | null;
}

export interface DeviceAdapter {
  appVersion: string;
  getLocale(): DeviceLocale;
}

export interface ConnectivityAdapter {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPosition(): Promise<Coordinates>;
  reverseGeocode(coordinates: Coordinates): Promise<Address | null>;
}

export interface AudioAdapter {
  /** Plays a WAV file. Resolves when it ends, is stopped or is replaced by another. */
  playWav(bytes: Uint8Array): Promise<void>;
  stopPlayback(): void;
}

/** Everything that the app takes from the device. Each entry point passes its own set to `registerApp`. */
export interface Adapters {
  clock: Clock;
  network: NetworkAdapter;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  createId(): string;
  device: DeviceAdapter;
  connectivity: ConnectivityAdapter;
  location: LocationAdapter;
  audio: AudioAdapter;
  orientation: OrientationAdapter;
  pushGateway: PushGateway;
  notifications: NotificationAdapter;
  backgroundScheduler: BackgroundScheduler;
  widgets: WidgetAdapter;
  documents: DocumentAdapter;
  imageSharing: ImageSharingAdapter;
  map: MapAdapter;
}
