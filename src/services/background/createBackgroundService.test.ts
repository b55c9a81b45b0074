import type { Settings } from "@/types";
import { DAY_MS, MINUTE_MS } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import {
  createTaskMock,
  createTaskMocks,
  listSiteNames,
  suspendTask,
} from "../../../tests/support/refreshTasks";
import { ProviderError } from "../http";
import { createRefreshService } from "../refresh";
import { createBackgroundService } from "./createBackgroundService";
import { lastRunTable } from "./lastRunTable";

/** Sevilla, Madrid and Paris, of which Paris is selected. */
async function createTestService(settings: Partial<Settings> = {}) {
  const environment = createTestEnvironment();
  const { services, adapters } = environment;
  for (const cityName of ["Sevilla", "Madrid", "Paris"]) await addPlace(environment, cityName);
  await services.settings.updateSettings(settings);
  const tasks = { ...createTaskMocks(), history: createTaskMock() };
  const updateWidgets = jest.fn().mockResolvedValue(undefined);
  const background = createBackgroundService(services, {
    refresh: createRefreshService(services, tasks),
    climate: { downloadHistory: tasks.history },
    widgets: { updateWidgets },
  });
  background.registerBackgroundTask();
  return { ...environment, background, tasks, updateWidgets, scheduler: adapters.backgroundScheduler };
}

/** Lets `run` go as far as it can in `durationMs`, and returns whether it has ended. */
async function advanceRun(run: Promise<unknown>, durationMs = 1_000) {
  let hasEnded = false;
  void run.then(() => (hasEnded = true));
  await jest.advanceTimersByTimeAsync(durationMs);
  return hasEnded;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("registration", () => {
  test.each([
    [{ backgroundDownloadOn: true }, true],
    [{ backgroundDownloadOn: false }, false],
    [{ backgroundDownloadOn: false, anomalyAlertsOn: true }, true],
    [{ backgroundDownloadOn: false, recordAlertsOn: true }, true],
    [{ backgroundDownloadOn: false, warningAlertsOn: true }, true],
  ])("after the settings change to %j, the task's registration is %s", async (patch, expected) => {
    const { services, scheduler } = await createTestService();

    await advanceRun(services.settings.updateSettings(patch));

    expect(scheduler.isRegistered).toBe(expected);
  });
});

describe("a scheduled run", () => {
  test("starts with the selected place", async () => {
    const { scheduler, tasks } = await createTestService();

    await advanceRun(scheduler.runTask());

    expect(listSiteNames(tasks.forecast)).toEqual(["Paris", "Sevilla", "Madrid"]);
  });

  test("starts no history before the observations of every place are done", async () => {
    const { scheduler, tasks } = await createTestService();

    await advanceRun(scheduler.runTask());

    expect(tasks.history.mock.invocationCallOrder[0]).toBeGreaterThan(
      tasks.reliability.mock.invocationCallOrder[2],
    );
  });

  test("continues with the other places when one history fails", async () => {
    const { scheduler, tasks } = await createTestService();
    tasks.history.mockRejectedValueOnce(new ProviderError("archive", "server"));

    await advanceRun(scheduler.runTask());

    expect(listSiteNames(tasks.history)).toEqual(["Paris", "Sevilla", "Madrid"]);
  });

  test("records its time and its failures without waiting for the slow steps", async () => {
    const { scheduler, tasks, services, clock } = await createTestService();
    tasks.forecast.mockRejectedValueOnce(new ProviderError("forecast", "server"));
    suspendTask(tasks.climate);

    await advanceRun(scheduler.runTask());

    const lastRun = await services.store.read(lastRunTable.getRef({ id: "scheduler" }));
    expect(lastRun).toEqual({ refreshedAt: clock.now(), failedSiteCount: 1 });
  });

  test("does only what alerts need while background download is off", async () => {
    const { scheduler, tasks } = await createTestService({
      backgroundDownloadOn: false,
      anomalyAlertsOn: true,
    });

    await advanceRun(scheduler.runTask());

    const calledNames = Object.entries(tasks).flatMap(([name, task]) =>
      task.mock.calls.length > 0 ? name : [],
    );
    expect(calledNames).toEqual(["forecast", "snapshots", "warnings", "alerts"]);
  });

  test("never reads the device's position", async () => {
    const { scheduler, adapters } = await createTestService({ currentLocationOn: true });
    const getPosition = jest.spyOn(adapters.location, "getPosition");

    await advanceRun(scheduler.runTask());

    expect(getPosition).not.toHaveBeenCalled();
  });

  test("ends after 4 minutes when a host hangs", async () => {
    const { scheduler, tasks } = await createTestService();
    suspendTask(tasks.history);
    const run = scheduler.runTask();

    expect(await advanceRun(run, 4 * MINUTE_MS - 1)).toBe(false);
    expect(await advanceRun(run, 1)).toBe(true);
  });

  test("aborts its requests when the OS expires it", async () => {
    const { scheduler, tasks } = await createTestService();
    suspendTask(tasks.history);
    await advanceRun(scheduler.runTask());

    scheduler.expireTask();

    expect(tasks.history.mock.lastCall?.[1].signal?.aborted).toBe(true);
  });

  test("is not recorded as a success when the OS expires it before the forecasts arrive", async () => {
    const { scheduler, tasks, services } = await createTestService();
    tasks.forecast.mockImplementation(async () => {
      scheduler.expireTask();
      throw new ProviderError("forecast", "cancelled");
    });

    await advanceRun(scheduler.runTask());

    expect(await services.store.read(lastRunTable.getRef({ id: "scheduler" }))).toBeNull();
  });

  test("removes a location visited once 31 days ago", async () => {
    const { scheduler, services, adapters, clock } = await createTestService();
    adapters.location.position = getCity("Tokyo");
    await advanceRun(services.currentLocation.enableCurrentLocation());
    await services.currentLocation.disableCurrentLocation();
    clock.advanceTime(31 * DAY_MS);

    await advanceRun(scheduler.runTask());

    expect((await services.places.listSites()).map((site) => site.name)).not.toContain("Tokyo");
  });

  test("updates the widgets last", async () => {
    const { scheduler, tasks, updateWidgets } = await createTestService();

    await advanceRun(scheduler.runTask());

    expect(updateWidgets.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      tasks.history.mock.invocationCallOrder[2],
    );
  });
});

describe("refreshOnOpen", () => {
  test("leaves the first 2 seconds to Today", async () => {
    const { background, tasks, clock } = await createTestService();
    clock.sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

    await advanceRun(background.refreshOnOpen(), 1_999);

    expect(tasks.forecast).not.toHaveBeenCalled();
  });

  test("and an overlapping scheduled run request each forecast once", async () => {
    const environment = await createTestService();
    const { background, scheduler, tasks, services } = environment;
    tasks.forecast.mockImplementation(services.forecast.refreshForecast);

    await advanceRun(Promise.all([background.refreshOnOpen(), scheduler.runTask()]));

    expect(listRequests(environment, "forecast")).toHaveLength(3);
  });

  test("refreshes the forecasts while an earlier run waits for a history", async () => {
    const { background, tasks } = await createTestService();
    suspendTask(tasks.history);
    await advanceRun(background.refreshOnOpen());
    tasks.forecast.mockClear();

    await advanceRun(background.refreshOnOpen());

    expect(tasks.forecast).toHaveBeenCalledTimes(3);
  });

  test.each([
    { recordAlertsOn: false, expectedCount: 0 },
    { recordAlertsOn: true, expectedCount: 3 },
  ])(
    "downloads $expectedCount histories with background download off and recordAlertsOn $recordAlertsOn",
    async ({ recordAlertsOn, expectedCount }) => {
      const { background, tasks } = await createTestService({ backgroundDownloadOn: false, recordAlertsOn });

      await advanceRun(background.refreshOnOpen());

      expect(tasks.history).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("sends nothing more for a place that is deleted during the run", async () => {
    const { background, tasks, services } = await createTestService();
    const [sevilla] = await services.places.listPlaces();
    tasks.forecast.mockImplementationOnce(() => services.places.deletePlace(sevilla.id));

    await advanceRun(background.refreshOnOpen());

    expect(listSiteNames(tasks.climate)).toEqual(["Paris", "Madrid"]);
  });

  test.each([
    { kind: "network", expectedCount: 3 },
    { kind: "timeout", expectedCount: 3 },
    { kind: "server", expectedCount: 0 },
  ] as const)(
    "right after failures of kind $kind, retries $expectedCount forecasts",
    async ({ kind, expectedCount }) => {
      const { background, tasks } = await createTestService();
      tasks.forecast.mockRejectedValue(new ProviderError("forecast", kind));
      await advanceRun(background.refreshOnOpen());
      tasks.forecast.mockClear();

      await advanceRun(background.refreshOnOpen());

      expect(tasks.forecast).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("refreshes the town that the user has travelled to", async () => {
    const { background, tasks, adapters } = await createTestService({ currentLocationOn: true });
    adapters.location.position = getCity("Tokyo");

    await advanceRun(background.refreshOnOpen());

    expect(listSiteNames(tasks.forecast)).toContain("Tokyo");
  });

  test("removes a location visited once 31 days ago, also when the position is unavailable", async () => {
    const { background, services, adapters, clock } = await createTestService();
    adapters.location.position = getCity("Tokyo");
    await advanceRun(services.currentLocation.enableCurrentLocation());
    adapters.location.position = getCity("Madrid");
    await services.currentLocation.updateCurrentLocation();
    adapters.location.position = null;
    clock.advanceTime(31 * DAY_MS);

    await advanceRun(background.refreshOnOpen());

    expect((await services.places.listSites()).map((site) => site.name)).toEqual([
      "Sevilla",
      "Madrid",
      "Paris",
    ]);
  });
});
