import { range } from "d3-array";
import { yieldToEventLoop } from "@/utils";
import { buildSeries } from "../../../tests/support/buildClimate";
import { addPlace, createTestEnvironment, restartServices } from "../../../tests/support/environment";
import { searchPlaces } from "../places";
import { tripNormalsRef, tripPlanRef } from "./tables";

const LISBON = { name: "Lisboa", lat: 38.7251, lon: -9.1498, elevationM: 68, timezone: "Europe/Lisbon" };

function createEnvironmentWithoutDownloads() {
  const environment = createTestEnvironment();
  environment.services.climate.loadNormalPeriod = async () => buildSeries({ everyDay: { tMax: 20 } });
  return environment;
}

test("a destination is stored with rounded coordinates, and keeps the chosen week", async () => {
  const { tripPlanner, store } = createTestEnvironment().services;
  await tripPlanner.chooseWeek(23);

  await tripPlanner.chooseDestination(LISBON);

  expect(await store.read(tripPlanRef)).toEqual({
    week: 23,
    destination: { ...LISBON, lat: 38.73, lon: -9.15 },
  });
});

test("a destination that was loaded once works offline after a restart", async () => {
  const environment = createTestEnvironment();
  const expectedWeeks = await environment.services.tripPlanner.loadWeekNormals(LISBON);
  environment.adapters.connectivity.setOnline(false);

  const weeks = await restartServices(environment).tripPlanner.loadWeekNormals(LISBON);

  expect(weeks).toEqual(expectedWeeks);
});

test("only the five latest destinations stay stored", async () => {
  const { tripPlanner, store } = createEnvironmentWithoutDownloads().services;

  for (const lat of range(1, 7)) await tripPlanner.loadWeekNormals({ ...LISBON, lat, lon: 0 });

  const entries = await store.read(tripNormalsRef);
  expect(entries.map(({ locationId }) => locationId)).toEqual(["6_0", "5_0", "4_0", "3_0", "2_0"]);
});

test("a saved place leaves no week normals that would outlive it", async () => {
  const environment = createEnvironmentWithoutDownloads();
  const { site } = await addPlace(environment);

  await environment.services.tripPlanner.loadWeekNormals(site);

  expect(await environment.services.store.read(tripNormalsRef)).toBeNull();
});

test.each([
  ["Madrid", undefined],
  ["Sevilla", "Madrid"],
])("after %s is deleted, a trip to Madrid has the destination %s", async (deletedName, expectedName) => {
  const environment = createTestEnvironment();
  const { tripPlanner, places, store } = environment.services;
  const placesByName = {
    Madrid: await addPlace(environment, "Madrid"),
    Sevilla: await addPlace(environment, "Sevilla"),
  };
  await tripPlanner.chooseDestination(placesByName.Madrid.site);

  await places.deletePlace(placesByName[deletedName].id);
  await yieldToEventLoop();

  expect((await store.read(tripPlanRef)).destination?.name).toBe(expectedName);
});

test("deleting a place deletes the week normals from before it was saved", async () => {
  const environment = createEnvironmentWithoutDownloads();
  const { tripPlanner, places, store, http } = environment.services;
  const [searchResult] = await searchPlaces(http, "Madrid", "en");
  await tripPlanner.loadWeekNormals(searchResult);
  const place = await addPlace(environment, "Madrid");

  await places.deletePlace(place.id);
  await yieldToEventLoop();

  expect(await store.read(tripNormalsRef)).toEqual([]);
});
