import { listPlannedChunks } from "@/domain/climate";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { manifestTable } from "./tables";

describe("three places download with the provider's quotas enforced", () => {
  const environment = createTestEnvironment({ time: "2027-01-09T08:00:00Z" });
  const { services, clock, mockServer } = environment;
  const forecastDelaysMs = [];

  async function downloadThroughPauses(site) {
    try {
      await services.climate.downloadHistory(site, {});
    } catch (error) {
      if (error.kind !== "rateLimited") throw error;
      clock.advanceTime(error.retryAt - clock.now());
      await downloadThroughPauses(site);
    }
  }

  /** Refreshes the forecast while every fifth archive request is in flight. */
  function interleaveForecasts(site) {
    const handleArchive = mockServer.handlers.archive;
    mockServer.handlers.archive = async (request) => {
      const response = await handleArchive(request);
      if (listRequests(environment, "archive").length % 5 === 0) {
        await services.forecast.refreshForecast(site, { isForced: true });
        forecastDelaysMs.push(clock.now() - request.now);
      }
      return response;
    };
  }

  beforeAll(async () => {
    mockServer.controls.isQuotaEnforced = true;
    const sites = [];
    for (const cityName of ["Sevilla", "Paris", "Tromsø"])
      sites.push((await addPlace(environment, cityName)).site);
    interleaveForecasts(sites[0]);
    for (const site of sites) await downloadThroughPauses(site);
  });

  test("every chunk of every place is stored", async () => {
    const expectedIds = listPlannedChunks("2027-01-09").map(({ id }) => id);

    const manifests = await services.store.readAll(manifestTable);

    expect(manifests.map(({ chunks }) => Object.keys(chunks))).toEqual([
      expectedIds,
      expectedIds,
      expectedIds,
    ]);
  });

  test("no request gets a 429", () => {
    expect(new Set(mockServer.requests.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test("no forecast refresh in the middle is delayed", () => {
    expect(forecastDelaysMs).toEqual(new Array(10).fill(0));
  });
});
