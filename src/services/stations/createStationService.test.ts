import type { Place } from "@/types";
import { DAY_MS, HOUR_MS } from "@/utils";
import { WARNINGS_ONLY_FRANCE_KEY } from "../../../dev/testKeys";
import { addPlaceWithKey } from "../../../tests/support/arrangeAlerts";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";
import { getStationReportRef, stationListTable, type StationNetwork } from "./tables";

let environment: TestEnvironment;

beforeEach(() => {
  environment = createTestEnvironment();
});

const refreshStation = ({ site }: Place) => environment.services.stations.refreshStation(site, {});
const readObservation = async ({ siteId }: Place, network: StationNetwork) =>
  (await environment.services.store.read(getStationReportRef(siteId, network)))?.observation;

test("without a key only the airport is read", async () => {
  const place = await addPlace(environment, "Sevilla");

  await refreshStation(place);

  expect(await readObservation(place, "airport")).toMatchObject({
    stationId: "LEZL",
    tempC: expect.any(Number),
  });
  expect(listRequests(environment, "aemet")).toEqual([]);
});

test("the nearest AEMET station with a thermometer is read, and keeps its accent", async () => {
  const place = await addPlaceWithKey(environment, "Sevilla");

  await refreshStation(place);

  expect(await readObservation(place, "national")).toMatchObject({
    name: "Sevilla Nervión",
    time: Date.parse("2027-01-09T13:00Z"),
  });
});

test("a French station without wind and pressure sensors reports them as null", async () => {
  const place = await addPlaceWithKey(environment, "Lyon");

  await refreshStation(place);

  expect(await readObservation(place, "national")).toMatchObject({
    name: "Lyon Tête d'Or",
    windKmh: null,
    pressureHPa: null,
  });
});

test.each([
  ["Madrid", "spain", "0000X", "3195"],
  ["Paris", "france", "75000000", "75114001"],
])(
  "in %s the next station is read when the nearest has no data",
  async (cityName, provider, nearestId, nextId) => {
    const place = await addPlaceWithKey(environment, cityName);
    await environment.services.store.write(stationListTable.getRef({ siteId: place.siteId, id: provider }), {
      fetchedAt: environment.clock.now(),
      stations: [nearestId, nextId].map((stationId) => ({ ...place.site, stationId })),
    });

    await refreshStation(place);

    expect(await readObservation(place, "national")).toMatchObject({ stationId: nextId });
  },
);

test("the station list is downloaded once for all places and restarts", async () => {
  await refreshStation(await addPlaceWithKey(environment, "Sevilla"));

  restartServices(environment);
  environment.clock.advanceTime(48 * HOUR_MS);
  await refreshStation(await addPlace(environment, "Madrid"));

  expect(listRequests(environment, "aemet").filter(({ path }) => path.endsWith("/todas"))).toHaveLength(1);
});

test("an expired station list is used when its download fails", async () => {
  const place = await addPlaceWithKey(environment, "Paris");
  await refreshStation(place);
  const { handlers } = environment.mockServer;
  const handleRequest = handlers.meteoFrance;
  handlers.meteoFrance = (request) =>
    request.path.endsWith("/liste-stations") ? { status: 500, body: "" } : handleRequest(request);

  environment.clock.advanceTime(31 * DAY_MS);
  await refreshStation(place);

  expect((await readObservation(place, "national"))?.time).toBeGreaterThan(environment.clock.now() - HOUR_MS);
});

test("the readings of two places are requested two seconds apart", async () => {
  const places = [await addPlaceWithKey(environment, "Sevilla"), await addPlace(environment, "Madrid")];
  environment.mockServer.requests.length = 0;

  for (const place of places) await refreshStation(place);

  const [first, second] = listRequests(environment, "aemet").filter(({ path }) =>
    path.includes("/estacion/"),
  );
  expect(second.now - first.now).toBe(2_000);
});

test.each([
  ["metar", "national"],
  ["aemet", "airport"],
] as const)("a failure of %s leaves the %s reading", async (providerId, network) => {
  const place = await addPlaceWithKey(environment, "Sevilla");
  environment.mockServer.controls.faults[providerId] = "500";

  await expect(refreshStation(place)).rejects.toMatchObject({ providerId });

  expect(await readObservation(place, network)).toMatchObject({ tempC: expect.any(Number) });
});

test("a key without the observations subscription is not used for stations", async () => {
  const place = await addPlace(environment, "Paris");
  await environment.services.apiKeys.saveKey("france", WARNINGS_ONLY_FRANCE_KEY);
  environment.mockServer.requests.length = 0;

  await refreshStation(place);

  expect(listRequests(environment, "meteoFrance")).toEqual([]);
});
