import { DAY_MS } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { createTestEnvironment } from "../../../tests/support/environment";

const MADRID = getCity("Madrid");
const TOKYO = getCity("Tokyo");

async function createEnvironmentAt(position) {
  const environment = createTestEnvironment();
  environment.adapters.location.position = position;
  await environment.services.currentLocation.enableCurrentLocation();
  return environment;
}

async function moveDevice({ adapters, services }, position) {
  adapters.location.position = position;
  await services.currentLocation.updateCurrentLocation();
  return services.places.getSelectedPlace();
}

test("travelling to Tokyo takes its name and time zone, although the device keeps Madrid's", async () => {
  const environment = await createEnvironmentAt(MADRID);

  expect(await moveDevice(environment, TOKYO)).toMatchObject({
    name: "Tokyo",
    site: { timezone: "Asia/Tokyo" },
  });
});

test("a site created while the forecast fails gets its own time zone at the next update", async () => {
  const environment = await createEnvironmentAt(MADRID);
  environment.mockServer.controls.faults.forecast = "500";
  await moveDevice(environment, TOKYO);
  environment.mockServer.controls.faults = {};

  expect((await moveDevice(environment, TOKYO)).site.timezone).toBe("Asia/Tokyo");
});

test("an update at a known site sends no request", async () => {
  const environment = await createEnvironmentAt(MADRID);
  environment.mockServer.requests.length = 0;

  await moveDevice(environment, MADRID);

  expect(environment.mockServer.requests).toEqual([]);
});

test("a drift of 200 m across a rounding boundary keeps the site", async () => {
  const environment = await createEnvironmentAt({ lat: 40.416, lon: -3.7 });

  expect((await moveDevice(environment, { lat: 40.4142, lon: -3.7 })).siteId).toBe("40.42_-3.7");
});

test("returning home resumes the earlier site", async () => {
  const environment = await createEnvironmentAt({ lat: 40.42, lon: -3.7 });
  await moveDevice(environment, TOKYO);

  expect((await moveDevice(environment, { lat: 40.44, lon: -3.7 })).siteId).toBe("40.42_-3.7");
});

test("a new favourite adopts a site within 5 km that only the current location used", async () => {
  const { services } = await createEnvironmentAt({ lat: 40.44, lon: -3.7 });

  expect((await services.places.addFavourite(MADRID)).siteId).toBe("40.44_-3.7");
});

test("a favourite across a border keeps its own country and time zone", async () => {
  const { services } = await createEnvironmentAt(MADRID);
  const borderTown = { ...MADRID, lat: MADRID.lat + 0.02, countryCode: "PT", timezone: "Europe/Lisbon" };

  expect((await services.places.addFavourite(borderTown)).site).toMatchObject({
    countryCode: "PT",
    timezone: "Europe/Lisbon",
  });
});

test("a favourite gives its country to an adopted site that has no address", async () => {
  const { services, adapters } = createTestEnvironment();
  adapters.location.position = MADRID;
  adapters.location.reverseGeocode = async () => null;
  await services.currentLocation.enableCurrentLocation();

  expect((await services.places.addFavourite(MADRID)).site.countryCode).toBe("ES");
});

test("a position without an address is named by its coordinates", async () => {
  const { services } = await createEnvironmentAt({ lat: 45.123, lon: -30.456 });

  expect((await services.places.getSelectedPlace()).name).toBe("45.12°, -30.46°");
});

test("a revoked permission removes the current location and keeps the favourites", async () => {
  const { services, adapters } = await createEnvironmentAt(MADRID);
  await services.places.addFavourite(TOKYO);
  adapters.location.permission = "denied";

  await services.currentLocation.updateCurrentLocation();

  expect(await services.places.listPlaces()).toMatchObject([{ name: "Tokyo" }]);
});

test.each([
  [2, 30, ["Tokyo", "Madrid"]],
  [2, 31, ["Tokyo"]],
  [3, 31, ["Tokyo", "Madrid"]],
])(
  "after %d days in Madrid and %d days away, the sites are %j",
  async (visitDayCount, absentDayCount, expectedNames) => {
    const environment = await createEnvironmentAt(MADRID);
    for (let day = 1; day < visitDayCount; day++) {
      environment.clock.advanceTime(DAY_MS);
      await moveDevice(environment, MADRID);
    }
    environment.clock.advanceTime(absentDayCount * DAY_MS);
    await moveDevice(environment, TOKYO);

    await environment.services.places.removeExpiredSites();

    expect((await environment.services.places.listSites()).map((site) => site.name)).toEqual(expectedNames);
  },
);
