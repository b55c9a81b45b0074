import { sum } from "d3-array";
import { DAY_MS } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { TEST_KEYS } from "../../../dev/testKeys";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";
import {
  createEnvironmentWithEntries,
  exportText,
  importText,
  readUserEntries,
} from "../../../tests/support/userData";
import { reliabilitySummaryTable } from "../reliability";

const SEVILLA_SITE_ID = "37.38_-5.97";
const MADRID_SITE_ID = "40.42_-3.7";

let storedEntries: [string, string][];

// Sevilla is a favourite with a forecast and reliability scores. Madrid is an earlier location with a forecast.
beforeAll(async () => {
  const environment = createTestEnvironment();
  const { services, adapters } = environment;
  adapters.location.position = getCity("Madrid");
  await services.currentLocation.enableCurrentLocation();
  await services.currentLocation.disableCurrentLocation();
  const { site } = await addPlace(environment, "Sevilla");
  await services.refresh.refreshSiteForecast(site);
  await services.refresh.runTask("reliability", site);
  storedEntries = [...adapters.keyValueStore.entries];
});

function createOfflineDevice() {
  const environment = createEnvironmentWithEntries(storedEntries);
  environment.adapters.connectivity.setOnline(false);
  return environment;
}

function readScores({ services }: TestEnvironment) {
  return services.store.read(reliabilitySummaryTable.getRef({ siteId: SEVILLA_SITE_ID }));
}

function listSiteEntries({ adapters }: TestEnvironment, siteId: string) {
  return [...adapters.keyValueStore.entries].filter(([key]) => key.startsWith(`site/${siteId}/`));
}

describe("measureStorage", () => {
  test("gives a place the size of all its site's values", async () => {
    const device = createOfflineDevice();
    const expectedByteCount = sum(listSiteEntries(device, SEVILLA_SITE_ID), ([, text]) => text.length);

    const { sites } = await device.services.userData.measureStorage();

    expect(sites[0].totalByteCount).toBe(expectedByteCount);
  });

  test("gives the same sizes after a restart", async () => {
    const device = createOfflineDevice();
    const expectedUsage = await device.services.userData.measureStorage();

    expect(await restartServices(device).userData.measureStorage()).toEqual(expectedUsage);
  });

  test("lists an earlier location as a site without places", async () => {
    const { sites } = await createOfflineDevice().services.userData.measureStorage();

    expect(sites[1]).toMatchObject({ site: { name: "Madrid" }, places: [] });
  });

  test("reports the sites at once, and then their sizes one by one", async () => {
    const progress: boolean[][] = [];

    await createOfflineDevice().services.userData.measureStorage(({ sites }) =>
      progress.push(sites.map((site) => site.isMeasured)),
    );

    expect(progress).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
  });

  test("reads a site's value once when two measurements overlap", async () => {
    const { services, adapters } = createOfflineDevice();

    await Promise.all([services.userData.measureStorage(), services.userData.measureStorage()]);

    expect(
      adapters.keyValueStore.reads.filter(({ key }) => key === `site/${SEVILLA_SITE_ID}/cache/forecast`),
    ).toHaveLength(1);
  });

  test("follows a refresh in another JavaScript context", async () => {
    const device = createEnvironmentWithEntries(storedEntries);
    const { userData, places } = device.services;
    const [{ site }] = await places.listPlaces();
    await userData.measureStorage();

    device.clock.advanceTime(DAY_MS);
    await restartServices(device).refresh.refreshSiteForecast(site);

    const values = listSiteEntries(device, site.id).filter(([key]) => !key.endsWith("/sizeIndex"));
    const { sites } = await userData.measureStorage();
    expect(sites[0].totalByteCount).toBe(sum(values, ([, text]) => text.length));
  });

  test("follows a value that grows after the first measurement", async () => {
    const { userData, places } = createOfflineDevice().services;
    const before = await userData.measureStorage();

    await places.renamePlace(before.sites[0].places[0].id, "Sevilla1234");

    expect((await userData.measureStorage()).totalByteCount).toBe(before.totalByteCount + 4);
  });
});

describe("clearDownloadedData", () => {
  test("keeps every user record", async () => {
    const device = createOfflineDevice();
    const expectedEntries = readUserEntries(device);

    await device.services.userData.clearDownloadedData();

    expect(readUserEntries(device)).toEqual(expectedEntries);
  });

  test("leaves identical reliability scores, offline and after a restart", async () => {
    const device = createOfflineDevice();
    const expectedScores = await readScores(device);

    await device.services.userData.clearDownloadedData();
    restartServices(device);

    expect(JSON.stringify(expectedScores)).toContain("typicalErrorC");
    expect(await readScores(device)).toEqual(expectedScores);
  });

  test("for one site removes only that site's downloads", async () => {
    const { userData, forecast } = createOfflineDevice().services;

    await userData.clearDownloadedData(MADRID_SITE_ID);

    expect(await forecast.getForecast(MADRID_SITE_ID)).toBeNull();
    expect(await forecast.getForecast(SEVILLA_SITE_ID)).not.toBeNull();
  });
});

test("an import gives a new device the same reliability scores without a connection", async () => {
  const [source, target] = [createOfflineDevice(), createTestEnvironment()];
  target.adapters.connectivity.setOnline(false);

  await importText(target, await exportText(source));

  expect(await readScores(target)).toEqual(await readScores(source));
});

describe("deleteEarlierLocation", () => {
  test("removes every record of the site", async () => {
    const device = createOfflineDevice();

    await device.services.userData.deleteEarlierLocation(MADRID_SITE_ID);

    expect(listSiteEntries(device, MADRID_SITE_ID)).toEqual([]);
  });

  test("keeps a site that a place refers to", async () => {
    const { userData, places } = createOfflineDevice().services;

    await userData.deleteEarlierLocation(SEVILLA_SITE_ID);

    expect(await places.listPlaces()).toHaveLength(1);
  });
});

describe("eraseEverything", () => {
  test("empties the key-value store, values that were set aside included", async () => {
    const { services, adapters } = createEnvironmentWithEntries([
      ...storedEntries,
      ["corrupt/place/a@1", "{"],
    ]);

    await services.userData.eraseEverything();

    expect([...adapters.keyValueStore.entries.keys()]).toEqual([]);
  });

  test("empties the secure store", async () => {
    const { services, adapters } = createTestEnvironment();
    await services.apiKeys.saveKey("france", TEST_KEYS.france);
    expect(adapters.secureStore.entries.size).toBe(1);

    await services.userData.eraseEverything();

    expect(adapters.secureStore.entries.size).toBe(0);
  });

  test("deletes the export file from the cache directory", async () => {
    const device = createOfflineDevice();
    await exportText(device);

    await device.services.userData.eraseEverything();

    expect(device.adapters.documents.sharedFile).toBeNull();
  });

  test("dismisses the notifications, which name the user's places", async () => {
    const { services, adapters } = createOfflineDevice();

    await services.userData.eraseEverything();

    expect(adapters.notifications.dismissAllCount).toBe(1);
  });

  test("discards a position that arrives afterwards", async () => {
    const { services, adapters } = createTestEnvironment();
    await services.settings.updateSettings({ currentLocationOn: true });
    adapters.location.getPosition = () => services.userData.eraseEverything().then(() => getCity("Tokyo"));

    await services.currentLocation.updateCurrentLocation();

    expect(await services.places.listSites()).toEqual([]);
  });

  async function eraseDuringRefresh() {
    const device = createEnvironmentWithEntries(storedEntries);
    const { userData, refresh, places } = device.services;
    const [{ site }] = await places.listPlaces();
    const { handlers } = device.mockServer;
    const handleForecast = handlers.forecast;
    handlers.forecast = (request) => userData.eraseEverything().then(() => handleForecast(request));
    await refresh.refreshSite(site, { isForced: true });
    return device;
  }

  test("stops the remaining tasks of a refresh in flight", async () => {
    expect(listRequests(await eraseDuringRefresh(), "airQuality")).toHaveLength(0);
  });

  test("discards a forecast that arrives afterwards", async () => {
    expect(listSiteEntries(await eraseDuringRefresh(), SEVILLA_SITE_ID)).toEqual([]);
  });
});
