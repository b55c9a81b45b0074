import { buildSite } from "@/domain/places";
import { MINUTE_MS } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { createTestEnvironment } from "../../../tests/support/environment";
import { createTaskMocks, listSiteNames, suspendTask } from "../../../tests/support/refreshTasks";
import { ProviderError } from "../http";
import { createRefreshService } from "./createRefreshService";

const [sevilla, paris] = ["Sevilla", "Paris"].map((name) =>
  buildSite({ ...getCity(name), countryName: null }, 0),
);

function createTestService() {
  const { clock, services } = createTestEnvironment();
  const tasks = createTaskMocks();
  return { clock, tasks, refresh: createRefreshService(services, tasks) };
}

afterEach(() => jest.useRealTimers());

test("overlapping runs of a task share one execution", async () => {
  const { refresh, tasks } = createTestService();

  await Promise.all([refresh.runTask("forecast", sevilla), refresh.runTask("forecast", sevilla)]);

  expect(tasks.forecast).toHaveBeenCalledTimes(1);
});

test("a failure goes to the status of its own task and site", async () => {
  const { refresh, tasks } = createTestService();
  const error = new ProviderError("forecast", "server");
  tasks.forecast.mockRejectedValueOnce(error);

  await refresh.refreshSites([sevilla, paris]);

  expect(refresh.getTaskStatus("forecast", sevilla.id).error).toBe(error);
  expect(refresh.getTaskStatus("forecast", paris.id).error).toBeNull();
  expect(refresh.getTaskStatus("climate", sevilla.id).error).toBeNull();
});

test.each([
  { kind: "server", retryAfterMs: null, elapsedMs: 5 * MINUTE_MS - 1, expectedRunCount: 1 },
  { kind: "server", retryAfterMs: null, elapsedMs: 5 * MINUTE_MS, expectedRunCount: 2 },
  { kind: "rateLimited", retryAfterMs: 42_000, elapsedMs: 41_999, expectedRunCount: 1 },
  { kind: "rateLimited", retryAfterMs: 42_000, elapsedMs: 42_000, expectedRunCount: 2 },
  { kind: "offline", retryAfterMs: null, elapsedMs: 0, expectedRunCount: 2 },
  { kind: "cancelled", retryAfterMs: null, elapsedMs: 0, expectedRunCount: 2 },
] as const)(
  "$elapsedMs ms after a failure of kind $kind, a second request makes $expectedRunCount run(s)",
  async ({ kind, retryAfterMs, elapsedMs, expectedRunCount }) => {
    const { refresh, tasks, clock } = createTestService();
    tasks.forecast.mockRejectedValueOnce(
      new ProviderError("forecast", kind, retryAfterMs && clock.now() + retryAfterMs),
    );
    await refresh.runTask("forecast", sevilla);
    clock.advanceTime(elapsedMs);

    await refresh.runTask("forecast", sevilla);

    expect(tasks.forecast).toHaveBeenCalledTimes(expectedRunCount);
  },
);

test("a forced run ignores the backoff and clears the error", async () => {
  const { refresh, tasks } = createTestService();
  tasks.forecast.mockRejectedValueOnce(new ProviderError("forecast", "server"));
  await refresh.runTask("forecast", sevilla);

  await refresh.runTask("forecast", sevilla, { isForced: true });

  expect(refresh.getTaskStatus("forecast", sevilla.id).error).toBeNull();
});

test("snapshots and alerts wait for the forecast", async () => {
  jest.useFakeTimers();
  const { refresh, tasks } = createTestService();
  suspendTask(tasks.forecast);

  void refresh.refreshSite(sevilla);
  await jest.runAllTimersAsync();

  expect(tasks.snapshots).not.toHaveBeenCalled();
  expect(tasks.alerts).not.toHaveBeenCalled();
});

test.each([
  ["forecast", "warnings"],
  ["warnings", "forecast"],
  ["warnings", "warnings"],
  ["warnings", "alerts"],
  ["station", "forecast"],
  ["climate", "alerts"],
  ["climate", "reliability"],
  ["reliability", "alerts"],
] as const)("while %s hangs, %s still runs for every site", async (hangingName, otherName) => {
  jest.useFakeTimers();
  const { refresh, tasks } = createTestService();
  suspendTask(tasks[hangingName]);

  void refresh.refreshSites([sevilla, paris]);
  await jest.runAllTimersAsync();

  expect(new Set(listSiteNames(tasks[otherName]))).toEqual(new Set(["Sevilla", "Paris"]));
});
