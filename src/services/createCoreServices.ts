import { createLocalization, type Localization } from "@/i18n";
import type { Adapters, Clock } from "@/types";
import { createForecastService, type ForecastService } from "./forecast";
import { createHttpClient, type HttpClient } from "./http";
import {
  createCurrentLocationService,
  createPlaceService,
  type CurrentLocationService,
  type PlaceService,
} from "./places";
import { createOpenMeteoClient, type OpenMeteoClient } from "./providers/open-meteo";
import { createSettingsService, type SettingsService } from "./settings";
import { createStore, type Store } from "./storage";

/** The services that every feature builds on. */
export interface CoreServices {
  adapters: Adapters;
  clock: Clock;
  store: Store;
  http: HttpClient;
  openMeteo: OpenMeteoClient;
  settings: SettingsService;
  places: PlaceService;
  currentLocation: CurrentLocationService;
  forecast: ForecastService;
  /** The user's language and units, for text that is built outside React: notifications and widgets. */
  getLocalization(): Promise<Localization>;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const { clock, device } = adapters;
  const store = createStore(adapters.keyValueStore, clock);
  const http = createHttpClient(adapters, store);
  const openMeteo = createOpenMeteoClient(adapters, http, store);
  const settings = createSettingsService(store, device);
  const places = createPlaceService(store, adapters);
  const forecast = createForecastService(store, openMeteo, clock);
  return {
    adapters,
    clock,
    store,
    http,
    openMeteo,
    settings,
    places,
    forecast,
    currentLocation: createCurrentLocationService({ adapters, store, settings, places, forecast }),
    getLocalization: async () => createLocalization(await settings.getSettings(), device.getLocale()),
  };
}
