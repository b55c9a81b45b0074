import type { Settings } from "@/types";
import { CITIES } from "../../../dev/mock-server/cities";
import { addPlace, createTestEnvironment, type TestEnvironment } from "../../../tests/support/environment";
import { createEnvironmentWithEntries, exportText, importText } from "../../../tests/support/userData";
import { readRows, saveRows, snapshotTable } from "../reliability";
import { widgetConfigTable } from "../widgets/tables";

async function createDevice(cityNames: string[], settings: Partial<Settings> = {}) {
  const environment = createTestEnvironment();
  await environment.services.settings.updateSettings({ isOnboardingComplete: true, ...settings });
  for (const cityName of cityNames) await addPlace(environment, cityName);
  return environment;
}

async function saveSnapshot({ services }: TestEnvironment, targetDate: string) {
  const [place] = await services.places.listPlaces();
  const values = { tMax: 17, tMin: 8, precipMm: 0, precipProb: 5 };
  await saveRows(services.store, snapshotTable, place.siteId, [
    { targetDate, leadDays: 1, isBackfilled: false, ...values },
  ]);
}

async function listSnapshotDates({ services }: TestEnvironment) {
  const [place] = await services.places.listPlaces();
  return (await readRows(services.store, snapshotTable, place.siteId)).map((row) => row.targetDate);
}

async function listPlaceNames({ services }: TestEnvironment) {
  return (await services.places.listPlaces()).map((place) => place.name);
}

async function getPreview(target: TestEnvironment, source: TestEnvironment) {
  target.adapters.documents.fileToPick = { text: await exportText(source) };
  return (await target.services.userData.pickImport())?.preview;
}

describe("places", () => {
  test("a place on both devices is kept once, and new ones follow it", async () => {
    const target = await createDevice(["Paris"]);

    await importText(target, await exportText(await createDevice(["Sevilla", "Paris"])));

    expect(await listPlaceNames(target)).toEqual(["Paris", "Sevilla"]);
  });

  test("a widget of a place on both devices is linked to the stored place", async () => {
    const [source, target] = [await createDevice(["Sevilla"]), await createDevice([])];
    const [importedParis, storedParis] = [await addPlace(source, "Paris"), await addPlace(target, "Paris")];
    const widgetRef = widgetConfigTable.getRef({ id: "nextDays-1" });
    await source.services.store.write(widgetRef, {
      kind: "nextDays",
      widgetId: "1",
      placeId: importedParis.id,
    });

    await importText(target, await exportText(source));

    expect(await target.services.store.read(widgetRef)).toMatchObject({ placeId: storedParis.id });
  });

  test("the snapshots of one month from both devices are merged", async () => {
    const [source, target] = [await createDevice(["Sevilla"]), await createDevice(["Sevilla"])];
    await saveSnapshot(source, "2027-01-02");
    await saveSnapshot(target, "2027-01-08");

    await importText(target, await exportText(source));

    expect(await listSnapshotDates(target)).toEqual(["2027-01-02", "2027-01-08"]);
  });

  test("a new phone's current location takes over the old phone's snapshots from 2 km away", async () => {
    const [source, target] = [await createDevice([]), await createDevice([])];
    source.adapters.location.position = { lat: 37.38, lon: -5.97 };
    target.adapters.location.position = { lat: 37.4, lon: -5.97 };
    await source.services.currentLocation.enableCurrentLocation();
    await target.services.currentLocation.enableCurrentLocation();
    await saveSnapshot(source, "2026-06-01");

    await importText(target, await exportText(source));

    expect(await listSnapshotDates(target)).toEqual(["2026-06-01"]);
  });

  test("an import brings back a place whose site record was corrupt", async () => {
    const source = await createDevice(["Sevilla"]);
    const target = createEnvironmentWithEntries([
      ...source.adapters.keyValueStore.entries,
      ["site/37.38_-5.97/user/site", "{"],
    ]);

    await importText(target, await exportText(source));

    expect(await listPlaceNames(target)).toEqual(["Sevilla"]);
  });
});

describe("the limit of 30 favourites", () => {
  const cityNames = CITIES.slice(0, 29).map((city) => city.name);

  test("does not count duplicates", async () => {
    const target = await createDevice(cityNames);

    await importText(target, await exportText(await createDevice([cityNames[0], "Tokyo"])));

    expect(await listPlaceNames(target)).toHaveLength(30);
  });

  test("refuses a file that would make 31", async () => {
    const target = await createDevice(cityNames);
    const text = await exportText(await createDevice(["Sydney", "Tokyo"]));

    await expect(importText(target, text)).rejects.toMatchObject({ kind: "tooManyFavourites" });

    expect(await listPlaceNames(target)).toHaveLength(29);
  });
});

describe("settings", () => {
  test.each([
    { shouldRestoreSettings: true, expectedUnit: "F" },
    { shouldRestoreSettings: false, expectedUnit: "C" },
  ])(
    "with shouldRestoreSettings $shouldRestoreSettings, the unit is $expectedUnit",
    async ({ expectedUnit, ...options }) => {
      const target = await createDevice([], { tempUnit: "C" });

      await importText(target, await exportText(await createDevice([], { tempUnit: "F" })), options);

      expect((await target.services.settings.getSettings()).tempUnit).toBe(expectedUnit);
    },
  );

  test("restoring keeps the current location that the user turned on during onboarding", async () => {
    const target = await createDevice([], { currentLocationOn: true });

    await importText(target, await exportText(await createDevice([], { currentLocationOn: false })));

    expect((await target.services.settings.getSettings()).currentLocationOn).toBe(true);
  });

  test("the file's current location does not become a place while that setting stays off", async () => {
    const [source, target] = [await createDevice([]), await createDevice([])];
    await source.services.currentLocation.enableCurrentLocation();

    await importText(target, await exportText(source), { shouldRestoreSettings: false });

    expect(await listPlaceNames(target)).toEqual([]);
  });

  test("restoring alerts asks for the notification permission", async () => {
    const target = await createDevice([]);
    const requestPermission = jest.spyOn(target.adapters.notifications, "requestPermission");

    await importText(target, await exportText(await createDevice([], { recordAlertsOn: true })));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("the preview", () => {
  test("lists only what is missing on this device", async () => {
    const source = await createDevice(["Paris", "Sevilla"]);
    await saveSnapshot(source, "2027-01-02");

    expect(await getPreview(await createDevice(["Paris"]), source)).toMatchObject({
      newFavouriteNames: ["Sevilla"],
      extendedSiteCount: 1,
    });
  });

  test("of a device's own export lists nothing", async () => {
    const device = await createDevice(["Sevilla"]);
    await saveSnapshot(device, "2027-01-02");

    expect(await getPreview(device, device)).toMatchObject({
      newFavouriteNames: [],
      newLocationCount: 0,
      extendedSiteCount: 0,
      otherRecordCount: 0,
      hasDifferentSettings: false,
    });
  });

  test("writes nothing", async () => {
    const target = createTestEnvironment();

    await getPreview(target, await createDevice(["Sevilla"]));

    expect(target.adapters.keyValueStore.entries.size).toBe(0);
  });
});
