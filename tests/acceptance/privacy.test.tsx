import { inspect } from "node:util";
import axios, { AxiosError } from "axios";
import { LIVE_ENDPOINTS } from "@/config";
import { PROVIDER_IDS } from "@/types";
import { API_KEY_PROVIDERS } from "@/types/apiKeys";
import { DAY_MS } from "@/utils";
import { getCity } from "../../dev/mock-server/cities";
import { TEST_KEYS } from "../../dev/testKeys";
import {
  addPlace,
  createTestEnvironment,
  restartServices,
  type TestEnvironment,
} from "../support/environment";
import { listRenderedTexts, startTour, TOUR_ROUTES } from "../support/tour";
import { exportText } from "../support/userData";

const EXACT_POSITION = { lat: 37.386191, lon: -5.992347 };
const PRIVATE_PLACE_NAME = "Grandmother";
const ALLOWED_ORIGINS = PROVIDER_IDS.flatMap((providerId) => LIVE_ENDPOINTS[providerId] ?? []);

/** Adding a name here means that the app sends something new, which the privacy screen must then say. */
const ALLOWED_PARAMETER_NAMES = [
  ...["latitude", "longitude", "elevation", "timezone", "coordinates", "radius", "bbox"],
  ...["date", "start_date", "end_date", "date_from", "date_to", "past_days", "forecast_days", "hours"],
  ...["current", "hourly", "daily", "models", "format", "limit"],
  ...["ids", "id_station", "mobile", "monitor"],
  ...["name", "language"],
];

interface SentRequest {
  url: string;
  origin: string;
  headers: Record<string, unknown>;
  sendsCookies: boolean;
}

/** A device with the release's endpoints. Its transport records each request and answers from the mock server. */
function createRecordedDevice() {
  const environment = createTestEnvironment();
  const { network } = environment.adapters;
  const sendRequest = network.transport!;
  const requests: SentRequest[] = [];
  network.endpoints = LIVE_ENDPOINTS;
  network.transport = (config) => {
    const url = decodeURIComponent(axios.getUri(config));
    const sendsCookies = config.withCredentials !== false;
    requests.push({ url, origin: new URL(url).origin, headers: config.headers.toJSON(), sendsCookies });
    return sendRequest(config);
  };
  restartServices(environment);
  return { environment, requests };
}

async function saveEveryKey({ services }: TestEnvironment) {
  for (const provider of API_KEY_PROVIDERS) await services.apiKeys.saveKey(provider, TEST_KEYS[provider]);
}

/** Visits every screen with all three keys, a renamed favourite in France and the current location in Spain. */
async function recordTour() {
  const { environment, requests } = createRecordedDevice();
  const { services, adapters } = environment;
  const logSpies = (["log", "info", "warn", "error", "debug"] as const).map((level) =>
    jest.spyOn(console, level),
  );
  const reverseGeocode = jest.spyOn(adapters.location, "reverseGeocode");

  await services.settings.updateSettings({ backgroundDownloadOn: false, warningAlertsOn: true });
  await saveEveryKey(environment);
  const favourite = await addPlace(environment, "Paris");
  await services.places.renamePlace(favourite.id, PRIVATE_PLACE_NAME);
  adapters.location.position = EXACT_POSITION;
  await services.currentLocation.enableCurrentLocation();
  await services.compare.chooseLocation(getCity("Tokyo"));
  await services.background.refreshOnOpen();

  const tour = await startTour(environment);
  const screenNames: string[] = [];
  const screenTexts: string[] = [];
  for (const route of TOUR_ROUTES) {
    await tour.openRoute(route);
    screenNames.push(...tour.listScreenNames());
    screenTexts.push(...listRenderedTexts());
  }

  return {
    requests,
    screenNames,
    favouriteId: favourite.id,
    geocodedPositions: reverseGeocode.mock.calls.flat(),
    texts: {
      AsyncStorage: [...adapters.keyValueStore.entries].join("\n"),
      "an export": await exportText(environment),
      "a URL": requests.map(({ url }) => url).join("\n"),
      "a log": inspect(
        logSpies.map((spy) => spy.mock.calls),
        { depth: null },
      ),
      "a screen": screenTexts.join("\n"),
    },
  };
}

function listKeysIn(text: string) {
  return Object.values(TEST_KEYS).filter((key) => text.includes(key));
}

describe("in a tour of the app", () => {
  let recording: ReturnType<typeof recordTour>;
  let tour: Awaited<typeof recording>;

  // Not `beforeAll`, because rendering needs the set-up that runs before each test.
  beforeEach(async () => {
    recording ??= recordTour();
    tour = await recording;
  });

  test("every screen is visited", () => {
    expect(new Set(["Tabs", ...TOUR_ROUTES.map((route) => route.name)])).toEqual(new Set(tour.screenNames));
  });

  test("requests go to the hosts of the allowlist, and to no other", () => {
    expect(new Set(tour.requests.map((request) => request.origin))).toEqual(new Set(ALLOWED_ORIGINS));
  });

  test("no number in a URL has more than two decimals", () => {
    expect(tour.texts["a URL"]).toContain("latitude=37.39&longitude=-5.99");
    expect(tour.requests.filter(({ url }) => /\d\.\d{3}/.test(url))).toEqual([]);
  });

  test("the system geocoder gets the rounded position", () => {
    expect(tour.geocodedPositions).toEqual([{ lat: 37.39, lon: -5.99 }]);
  });

  test("no URL holds a place's id or the name that the user gave it", () => {
    expect(
      tour.requests.filter(({ url }) => url.includes(tour.favouriteId) || url.includes(PRIVATE_PLACE_NAME)),
    ).toEqual([]);
  });

  test("apart from the keys, every header is the same for all users", () => {
    const headers = tour.requests.flatMap((request) =>
      Object.entries(request.headers).map((header) => header.join(": ")),
    );

    expect(new Set(headers.filter((header) => listKeysIn(header).length === 0))).toEqual(
      new Set([
        "Accept: application/json, text/plain, */*",
        "Cache-Control: no-store",
        "User-Agent: Verimeteo/1.0.0",
      ]),
    );
  });

  test("every query parameter describes the weather that is asked for, not the user", () => {
    const names = tour.requests.flatMap(({ url }) => [...new URL(url).searchParams.keys()]);

    expect(names.filter((name) => !ALLOWED_PARAMETER_NAMES.includes(name))).toEqual([]);
  });

  test("no request sends cookies", () => {
    expect(tour.requests.filter((request) => request.sendsCookies)).toEqual([]);
  });

  test.each([
    ["spain", "https://opendata.aemet.es"],
    ["france", "https://public-api.meteofrance.fr"],
    ["openaq", "https://api.openaq.org"],
  ] as const)("the %s key goes only to %s", (provider, expectedOrigin) => {
    const requestsWithKey = tour.requests.filter((request) =>
      JSON.stringify(request).includes(TEST_KEYS[provider]),
    );

    expect(new Set(requestsWithKey.map((request) => request.origin))).toEqual(new Set([expectedOrigin]));
  });

  test.each(["AsyncStorage", "an export", "a URL", "a log", "a screen"] as const)(
    "no key appears in %s",
    (source) => {
      expect(listKeysIn(tour.texts[source])).toEqual([]);
    },
  );

  test("the exact position is not stored", () => {
    expect(tour.texts.AsyncStorage).not.toContain(String(EXACT_POSITION.lat));
  });

  test.each(ALLOWED_ORIGINS)("the privacy screen says when %s was last contacted", (origin) => {
    expect(tour.texts["a screen"].includes(` ${new URL(origin).hostname}. Last contacted `)).toBe(true);
  });
});

test("no key appears in an error, although the transport's own error holds the request's headers", async () => {
  const environment = createTestEnvironment();
  await saveEveryKey(environment);
  const sites = [(await addPlace(environment, "Sevilla")).site, (await addPlace(environment, "Paris")).site];
  environment.adapters.network.transport = (config) =>
    Promise.reject(new AxiosError(`Failed to send ${config.headers}`, AxiosError.ERR_NETWORK, config));
  environment.clock.advanceTime(DAY_MS);
  const { refresh } = restartServices(environment);

  for (const site of sites) await refresh.runTask("warnings", site);

  const errors = sites.map((site) => refresh.getTaskStatus("warnings", site.id).error);
  expect(errors).toMatchObject([{ providerId: "aemet" }, { providerId: "meteoFrance" }]);
  expect(listKeysIn(inspect(errors, { depth: null }))).toEqual([]);
});
