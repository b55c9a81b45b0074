import { getCity } from "../../../dev/mock-server/cities";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
} from "../../../tests/support/environment";

function listSiteKeys({ adapters }, siteId) {
  return [...adapters.keyValueStore.entries.keys()].filter((key) => key.startsWith(`site/${siteId}/`));
}

test("a forecast request carries two decimals and the geocoder's elevation", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment, "Chamonix");

  await environment.services.refresh.runTask("forecast", site);

  expect(listRequests(environment, "forecast")[0].query).toMatchObject({
    latitude: "45.92",
    longitude: "6.87",
    elevation: "1037",
  });
});

test("a place at longitude 0 is added and its forecast loads", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment, "Greenwich");

  await environment.services.refresh.runTask("forecast", site);

  expect(site).toMatchObject({ lat: 51.48, lon: 0 });
  expect(await environment.services.forecast.getForecast(site.id)).not.toBeNull();
});

test("adding one city twice at once creates one favourite", async () => {
  const { places } = createTestEnvironment().services;

  await Promise.all([places.addFavourite(getCity("Roma")), places.addFavourite(getCity("Roma"))]);

  expect(await places.listPlaces()).toHaveLength(1);
});

test("adding a city whose site record is corrupt restores its favourite", async () => {
  const environment = createTestEnvironment();
  const { id, siteId } = await addPlace(environment, "Roma");
  environment.adapters.keyValueStore.entries.set(`site/${siteId}/user/site`, "{");
  const { places } = restartServices(environment);

  await addPlace(environment, "Roma");

  expect(await places.listPlaces()).toMatchObject([{ id }]);
});

test("the 31st favourite is refused", async () => {
  const { places } = createTestEnvironment().services;
  for (let lat = 0; lat < 30; lat++) await places.addFavourite({ ...getCity("Roma"), lat });

  await expect(places.addFavourite(getCity("Berlin"))).rejects.toMatchObject({ kind: "tooManyFavourites" });
});

test("a new name is trimmed and otherwise kept as typed", async () => {
  const { places } = createTestEnvironment().services;
  const { id } = await places.addFavourite(getCity("Roma"));

  await places.renamePlace(id, "  <b>Nonna</b> {{casa}} ");

  expect((await places.getPlace(id)).name).toBe("<b>Nonna</b> {{casa}}");
});

test.each([
  ["emptyName", "  "],
  ["nameTooLong", "x".repeat(61)],
])("renaming fails with %s", async (kind, name) => {
  const { places } = createTestEnvironment().services;
  const { id } = await places.addFavourite(getCity("Roma"));

  await expect(places.renamePlace(id, name)).rejects.toMatchObject({ kind });
});

test("deleting a place removes every record of its site", async () => {
  const environment = createTestEnvironment();
  const place = await addPlace(environment);
  await environment.services.refresh.refreshSiteForecast(place.site);

  await environment.services.places.deletePlace(place.id);

  expect(listSiteKeys(environment, place.siteId)).toEqual([]);
});

test("a refresh that ends after its place was deleted stores nothing", async () => {
  const environment = createTestEnvironment();
  const place = await addPlace(environment);
  await environment.services.places.deletePlace(place.id);

  await environment.services.refresh.refreshSiteForecast(place.site);

  expect(listSiteKeys(environment, place.siteId)).toEqual([]);
});

test("deleting a favourite keeps the site that the current location shares", async () => {
  const { places, currentLocation } = createTestEnvironment().services;
  const favourite = await places.addFavourite(getCity("Sevilla"));
  await currentLocation.enableCurrentLocation();

  await places.deletePlace(favourite.id);

  expect(await places.listSites()).toMatchObject([{ id: favourite.siteId }]);
});

test("deleting the selected place selects the first one left", async () => {
  const { places } = createTestEnvironment().services;
  await places.addFavourite(getCity("Roma"));
  const selected = await places.addFavourite(getCity("Berlin"));

  await places.deletePlace(selected.id);

  expect(await places.getSelectedPlace()).toMatchObject({ name: "Roma" });
});
