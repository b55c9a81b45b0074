import { listComparedDates } from "@/domain/compare";
import { DAY_MS, MINUTE_MS, yieldToEventLoop } from "@/utils";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
} from "../../../tests/support/environment";

const PARIS = { name: "Paris", lat: 48.85, lon: 2.35, elevationM: 42, timezone: "Europe/Paris" };
const TOKYO = { name: "Tokyo", lat: 35.69, lon: 139.69, elevationM: 44, timezone: "Asia/Tokyo" };

async function compareWithParis() {
  const environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  const place = await addPlace(environment, "Sevilla");
  await environment.services.compare.refreshForecasts(place.site, PARIS);
  return { ...environment, environment, place };
}

test("a week before and after today is still there offline after a restart", async () => {
  const { environment, adapters } = await compareWithParis();

  adapters.connectivity.setOnline(false);
  const forecast = await restartServices(environment).compare.getForecast(PARIS);

  expect(forecast.days.map(({ date }) => date)).toEqual(
    expect.arrayContaining(listComparedDates("2027-01-09")),
  );
});

test.each([
  { minuteCount: 19, requestCount: 2 },
  { minuteCount: 20, requestCount: 4 },
])(
  "a refresh after $minuteCount minutes makes $requestCount requests in all",
  async ({ minuteCount, requestCount }) => {
    const { environment, services, clock, place } = await compareWithParis();

    clock.advanceTime(minuteCount * MINUTE_MS);
    await services.compare.refreshForecasts(place.site, PARIS);

    expect(listRequests(environment, "forecast")).toHaveLength(requestCount);
  },
);

test("a newer forecast of the user's place renews the other location too", async () => {
  const { services, clock, place } = await compareWithParis();

  clock.advanceTime(MINUTE_MS);
  await services.forecast.refreshForecast(place.site, { isForced: true });
  await services.compare.refreshForecasts(place.site, PARIS);

  expect((await services.compare.getForecast(PARIS)).fetchedAt).toBe(clock.now());
});

test("a place's newer forecast supplies the present, and the older comparison the past days", async () => {
  const { services, clock, place } = await compareWithParis();

  clock.advanceTime(DAY_MS);
  await services.forecast.refreshForecast(place.site, {});
  const forecast = await services.compare.getForecast(place.site);

  expect(forecast.fetchedAt).toBe(clock.now());
  expect(forecast.days[0].date).toBe("2027-01-01");
});

test("a favourite that was never compared is served from its own stored forecast", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment, "Madrid");
  await environment.services.forecast.refreshForecast(site, {});

  expect(await environment.services.compare.getForecast(site)).toEqual(
    await environment.services.forecast.getForecast(site.id),
  );
});

test("only the last compared location stays in storage", async () => {
  const { services, place } = await compareWithParis();

  await services.compare.refreshForecasts(place.site, TOKYO);

  expect(await services.compare.getForecast(PARIS)).toBeNull();
});

test("a failed download keeps the previous location's forecast", async () => {
  const { services, mockServer, place } = await compareWithParis();

  mockServer.controls.faults.forecast = "500";
  await expect(services.compare.refreshForecasts(place.site, TOKYO)).rejects.toMatchObject({
    kind: "server",
  });

  expect(await services.compare.getForecast(PARIS)).not.toBeNull();
});

test("deleting the user's place deletes its comparison forecast", async () => {
  const { services, place } = await compareWithParis();

  await services.places.deletePlace(place.id);

  expect(await services.compare.getForecast(place.site)).toBeNull();
});

test("a location that is already on the next date has the first day of the user's past week", async () => {
  const environment = createTestEnvironment({ time: "2027-01-09T20:00:00Z" });
  const { compare } = environment.services;
  const { site } = await addPlace(environment, "Sevilla");

  await compare.refreshForecasts(site, TOKYO);

  expect((await compare.getForecast(TOKYO)).days[0].date).toBe("2027-01-02");
});

test("deleting the compared favourite leaves no record of it", async () => {
  const { environment, services, adapters, place } = await compareWithParis();
  const madrid = await addPlace(environment, "Madrid");
  await services.compare.chooseLocation(madrid.site);
  await services.compare.refreshForecasts(place.site, madrid.site);

  await services.places.deletePlace(madrid.id);
  await yieldToEventLoop();

  const keys = [...adapters.keyValueStore.entries.keys()];
  expect(keys.filter((key) => key.includes("comparison"))).toEqual([
    `site/${place.siteId}/cache/comparisonForecast`,
  ]);
});
