import { parseStorageKey, type StorageError } from "@/services/storage";
import { DAY_MS } from "@/utils";
import type { MockResponse } from "../../dev/mock-server/types";
import {
  addPlace,
  createTestEnvironment,
  restartServices,
  type TestEnvironment,
} from "../support/environment";
import { createEnvironmentWithEntries, exportText, importText, readUserEntries } from "../support/userData";

type Operation = (device: TestEnvironment) => Promise<unknown>;

let storedEntries: [string, string][];

// Paris has only its forecast and snapshots. Sevilla, which is selected, has had a whole refresh.
beforeAll(async () => {
  const environment = createTestEnvironment();
  const { refresh } = environment.services;
  await refresh.refreshSiteForecast((await addPlace(environment, "Paris")).site);
  await refresh.refreshSite((await addPlace(environment, "Sevilla")).site);
  storedEntries = [...environment.adapters.keyValueStore.entries];
});

// Every device of a test sends the same requests, and simulating the weather is most of the cost.
const responseCache = new Map<string, Promise<MockResponse>>();

function cacheResponses({ mockServer, clock }: TestEnvironment) {
  const { handleRequest } = mockServer;
  mockServer.handleRequest = (url, headers) => {
    const cacheKey = `${clock.now()} ${url}`;
    const response = responseCache.get(cacheKey) ?? handleRequest(url, headers);
    responseCache.set(cacheKey, response);
    return response;
  };
}

function createDevice(entries = storedEntries) {
  const device = createEnvironmentWithEntries(entries);
  cacheResponses(device);
  const reportedErrors: StorageError[] = [];
  device.services.store.subscribeToErrors((error) => reportedErrors.push(error));
  return Object.assign(device, { reportedErrors });
}

/** Yields one device per write or removal of `operation`, after a run in which that step failed. */
async function* runWithEachStepFailing(operation: Operation, entries = storedEntries) {
  for (let failingStep = 1; ; failingStep++) {
    const device = createDevice(entries);
    const { keyValueStore } = device.adapters;
    const { setItem, removeItem } = keyValueStore;
    let stepCount = 0;
    const runStep = (step: () => Promise<void>) =>
      ++stepCount === failingStep ? Promise.reject(new Error("I/O error")) : step();
    const writtenKeys = new Set<string>();
    keyValueStore.setItem = (key, text) => {
      // Each request updates the quota and the provider's status through the same code, so once is enough.
      const isRepeatedBookkeeping = key.startsWith("device/") && writtenKeys.has(key);
      writtenKeys.add(key);
      return isRepeatedBookkeeping ? setItem(key, text) : runStep(() => setItem(key, text));
    };
    keyValueStore.removeItem = (key) => runStep(() => removeItem(key));

    await Promise.allSettled([operation(device)]);
    expect(stepCount).toBeGreaterThan(0);
    if (stepCount < failingStep) return;
    Object.assign(keyValueStore, { setItem, removeItem });
    restartServices(device);
    yield device;
  }
}

async function readEntriesAfter(operation: Operation, entries = storedEntries) {
  const device = createDevice(entries);
  await operation(device);
  return readUserEntries(device);
}

async function refreshSelectedPlace({ services }: TestEnvironment) {
  const place = await services.places.getSelectedPlace();
  await services.refresh.refreshSite(place!.site);
}

function refreshOnNextDay(device: TestEnvironment) {
  device.clock.advanceTime(DAY_MS);
  return refreshSelectedPlace(device);
}

describe("a write that fails at any step", () => {
  test("of a refresh is reported, and the next refresh stores what is missing", async () => {
    const expectedEntries = await readEntriesAfter(refreshOnNextDay);

    for await (const device of runWithEachStepFailing(refreshOnNextDay)) {
      await refreshSelectedPlace(device);

      expect(device.reportedErrors).toMatchObject([{ kind: "write" }]);
      expect(readUserEntries(device)).toEqual(expectedEntries);
    }
  });

  test("of deleting a place is reported, and what remains can be deleted in Places or Storage", async () => {
    const [paris] = await createDevice().services.places.listPlaces();
    const deleteParis: Operation = ({ services }) => services.places.deletePlace(paris.id);
    const expectedEntries = await readEntriesAfter(deleteParis);

    for await (const device of runWithEachStepFailing(deleteParis)) {
      const { userData } = device.services;
      await deleteParis(device);
      for (const { siteId } of (await userData.measureStorage()).sites)
        await userData.deleteEarlierLocation(siteId);

      expect(device.reportedErrors).toMatchObject([{ kind: "write" }]);
      expect(readUserEntries(device)).toEqual(expectedEntries);
    }
  });

  test("of an import is reported, and repeating the import completes it", async () => {
    const text = await exportText(createDevice());
    const importFile: Operation = (device) => importText(device, text);
    const newPhone = createTestEnvironment();
    newPhone.adapters.location.position = { lat: 37.4, lon: -5.97 };
    await newPhone.services.currentLocation.enableCurrentLocation();
    const newPhoneEntries = [...newPhone.adapters.keyValueStore.entries];
    const expectedEntries = await readEntriesAfter(importFile, newPhoneEntries);

    for await (const device of runWithEachStepFailing(importFile, newPhoneEntries)) {
      await importFile(device);

      expect(device.reportedErrors).toMatchObject([{ kind: "write" }]);
      expect(readUserEntries(device)).toEqual(expectedEntries);
    }
  });

  test("of erasing everything leaves the app out of onboarding, where the erasure can be repeated", async () => {
    for await (const device of runWithEachStepFailing(({ services }) =>
      services.userData.eraseEverything(),
    )) {
      expect((await device.services.settings.getSettings()).isOnboardingComplete).toBe(true);

      await device.services.userData.eraseEverything();

      expect(device.adapters.keyValueStore.entries.size).toBe(0);
    }
  });
});

describe("on a full disk", () => {
  function createFullDevice() {
    const device = createDevice();
    device.adapters.keyValueStore.setItem = () => Promise.reject(new Error("database or disk is full"));
    return device;
  }

  test("a refresh reports the failure and changes no stored value", async () => {
    const device = createFullDevice();

    await refreshOnNextDay(device);

    expect(device.reportedErrors[0].kind).toBe("write");
    expect([...device.adapters.keyValueStore.entries]).toEqual(storedEntries);
  });

  test("the export still holds every record", async () => {
    expect(await exportText(createFullDevice())).toBe(await exportText(createDevice()));
  });
});

describe("a corrupt value", () => {
  const CORRUPT_TEXT = '{"cut off';

  function listKeys(...categories: string[]) {
    return storedEntries
      .map(([key]) => key)
      .filter((key) => categories.includes(parseStorageKey(key)!.category));
  }

  /** Starts offline, refreshes every place and reads every user record. */
  async function startWithCorruptValue(key: string) {
    const device = createDevice([...storedEntries, [key, CORRUPT_TEXT]]);
    device.adapters.connectivity.setOnline(false);
    await device.services.background.refreshOnOpen();
    await exportText(device);
    return device;
  }

  test("under any key leaves a place to show and every other user record", async () => {
    const allEntries = readUserEntries(createDevice());

    for (const key of listKeys("user", "cache", "device")) {
      const device = await startWithCorruptValue(key);

      expect(await device.services.places.getSelectedPlace()).not.toBeNull();
      expect(readUserEntries(device)).toEqual({ ...allEntries, [key]: undefined });
    }
  });

  test("under any user key is reported and set aside", async () => {
    for (const key of listKeys("user")) {
      const device = await startWithCorruptValue(key);

      expect(device.reportedErrors).toMatchObject([{ kind: "corrupt", key }]);
      expect([...device.adapters.keyValueStore.entries]).toContainEqual([
        expect.stringContaining("corrupt/"),
        CORRUPT_TEXT,
      ]);
    }
  });

  test("under a forecast's key is downloaded again", async () => {
    const device = createDevice([...storedEntries, ["site/37.38_-5.97/cache/forecast", CORRUPT_TEXT]]);

    await refreshSelectedPlace(device);

    expect(await device.services.forecast.getForecast("37.38_-5.97")).not.toBeNull();
  });
});
