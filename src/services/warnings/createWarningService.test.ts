import type { Place } from "@/types";
import type { WarningLevel } from "@/types/warnings";
import { buildDeepLink, MINUTE_MS } from "@/utils";
import { buildJsonResponse } from "../../../dev/mock-server/types";
import { addPlaceWithKey, listNotificationTitles } from "../../../tests/support/arrangeAlerts";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";
import { warningReportTable } from "./tables";

let environment: TestEnvironment;

beforeEach(() => {
  environment = createTestEnvironment();
});

const refreshWarnings = ({ site }: Place) => environment.services.warnings.refreshWarnings(site, {});
const readReport = ({ siteId }: Place) =>
  environment.services.store.read(warningReportTable.getRef({ siteId }));

/** Lets the provider reissue its warnings at `level`, then checks them. */
function reissueWarnings(place: Place, level: WarningLevel | null) {
  environment.mockServer.controls.warningLevel = level;
  environment.clock.advanceTime(30 * MINUTE_MS);
  return refreshWarnings(place);
}

test.each([
  ["Sevilla", "614102", ["rain"]],
  ["Cádiz", "611103", ["rain", "coastal"]],
  ["Paris", "75", ["wind"]],
  ["Marseille", "13", ["wind", "coastal"]],
  ["Perpignan", "66", ["wind", "flood"]],
])("%s gets the warnings in force for zone %s and its coast: %j", async (cityName, code, phenomena) => {
  const place = await addPlaceWithKey(environment, cityName);

  await refreshWarnings(place);

  expect(await readReport(place)).toMatchObject({
    zone: { code },
    warnings: phenomena.map((phenomenon) => ({ phenomenon })),
  });
});

describe.each([
  ["Sevilla", "Rain", "spain", "aemet"],
  ["Paris", "Wind", "france", "meteoFrance"],
] as const)("after a yellow warning for %s", (cityName, phenomenonName, provider, providerId) => {
  const [yellowTitle, orangeTitle] = ["Yellow", "Orange"].map(
    (colour) => `${colour} warning · ${phenomenonName}`,
  );
  let place: Place;

  beforeEach(async () => {
    place = await addPlaceWithKey(environment, cityName);
    await refreshWarnings(place);
  });

  test("a reissue after a restart sends no notification", async () => {
    restartServices(environment);

    await reissueWarnings(place, "yellow");

    expect(listNotificationTitles(environment)).toEqual([yellowTitle]);
  });

  test("clearing the cached report repeats no notification", async () => {
    await environment.services.store.remove(warningReportTable.getRef({ siteId: place.siteId }));

    await reissueWarnings(place, "yellow");

    expect(listNotificationTitles(environment)).toEqual([yellowTitle]);
  });

  test("a level that rises, falls and rises again is notified once", async () => {
    for (const level of ["orange", "yellow", "orange"] as const) await reissueWarnings(place, level);

    expect(listNotificationTitles(environment)).toEqual([yellowTitle, orangeTitle]);
  });

  test("a withdrawal removes the warning and its notification", async () => {
    await reissueWarnings(place, null);

    const { scheduledAlerts, cancelledIds } = environment.adapters.pushGateway;
    expect((await readReport(place))?.warnings).toEqual([]);
    expect(cancelledIds).toEqual([scheduledAlerts[0].id]);
  });

  test("a warning that is withdrawn and issued again is notified again", async () => {
    await reissueWarnings(place, null);
    await reissueWarnings(place, "yellow");

    expect(listNotificationTitles(environment)).toEqual([yellowTitle, yellowTitle]);
  });

  test.each(["500", "429", "truncated"] as const)(
    "fault %s fails the check and keeps the warning",
    async (fault) => {
      environment.mockServer.controls.faults[providerId] = fault;

      await expect(reissueWarnings(place, null)).rejects.toMatchObject({ name: "ProviderError" });

      expect((await readReport(place))?.warnings).toHaveLength(1);
    },
  );

  test("a key that expires is marked as rejected and not sent again", async () => {
    const handler = jest.fn(() => buildJsonResponse({}, 401));
    environment.mockServer.handlers[providerId] = handler;

    await expect(reissueWarnings(place, "yellow")).rejects.toMatchObject({ kind: "unauthorized" });
    await reissueWarnings(place, "yellow");

    expect(await environment.services.apiKeys.getKeyState(provider)).toMatchObject({ status: "rejected" });
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("a key that expires is notified once, because the silence would read as an all-clear", async () => {
    environment.mockServer.handlers[providerId] = () => buildJsonResponse({}, 401);

    await expect(reissueWarnings(place, "red")).rejects.toMatchObject({ kind: "unauthorized" });
    restartServices(environment);
    await reissueWarnings(place, "red");

    expect(listNotificationTitles(environment)).toEqual([yellowTitle, "Warnings can’t be checked any more"]);
  });

  test("a check 9 minutes later sends no request", async () => {
    environment.mockServer.requests.length = 0;
    environment.clock.advanceTime(9 * MINUTE_MS);

    await refreshWarnings(place);

    expect(environment.mockServer.requests).toEqual([]);
  });
});

test("a warning that is extended day after day is notified once", async () => {
  const place = await addPlaceWithKey(environment, "Paris");

  for (const time of ["2027-01-09T13:00Z", "2027-01-10T02:00Z", "2027-01-11T02:00Z", "2027-01-12T02:00Z"]) {
    environment.clock.setTime(time);
    await refreshWarnings(place);
  }

  expect(listNotificationTitles(environment)).toEqual(["Yellow warning · Wind"]);
});

test("a warning that follows an all-clear is new, even if it starts when the last one ended", async () => {
  const place = await addPlaceWithKey(environment, "Paris");
  const { clock, mockServer } = environment;
  await refreshWarnings(place);

  // The first warning ends at 06:00. The second is issued at 06:12, backdated to 06:00.
  clock.setTime("2027-01-10T06:01+01:00");
  mockServer.controls.warningLevel = null;
  await refreshWarnings(place);
  clock.setTime("2027-01-10T06:12+01:00");
  mockServer.controls.warningLevel = "yellow";
  await refreshWarnings(place);

  expect(listNotificationTitles(environment)).toEqual(["Yellow warning · Wind", "Yellow warning · Wind"]);
});

test("a notification lists the hours of each level", async () => {
  await reissueWarnings(await addPlaceWithKey(environment, "Sevilla"), "orange");

  expect(environment.adapters.pushGateway.scheduledAlerts[0].body.split("\n")).toEqual([
    "Sevilla · Saturday 17:00–23:59 · AEMET",
    "Yellow · Saturday 12:00–17:00",
    "Yellow · Sunday 00:00–06:00",
  ]);
});

test("the areas of two Spanish places are requested two seconds apart", async () => {
  const places = [await addPlaceWithKey(environment, "Sevilla"), await addPlace(environment, "Madrid")];

  await Promise.all(places.map(refreshWarnings));

  const [first, second] = listRequests(environment, "aemet").filter(({ path }) => /\/area\/\d+$/.test(path));
  expect(second.now - first.now).toBe(2_000);
});

test("overlapping runs send one notification", async () => {
  const place = await addPlaceWithKey(environment, "Paris");

  await Promise.all([refreshWarnings(place), refreshWarnings(place)]);

  expect(listNotificationTitles(environment)).toEqual(["Yellow warning · Wind"]);
});

test("a notification that fails once is sent by the next run", async () => {
  const place = await addPlaceWithKey(environment, "Paris");
  jest
    .spyOn(environment.adapters.pushGateway, "schedule")
    .mockRejectedValueOnce(new Error("Scheduling failed"));

  await refreshWarnings(place);
  await refreshWarnings(place);

  expect(listNotificationTitles(environment)).toEqual(["Yellow warning · Wind"]);
});

test("no notification is sent while the switch is off", async () => {
  const place = await addPlaceWithKey(environment, "Paris");
  await environment.services.settings.updateSettings({ warningAlertsOn: false });

  await refreshWarnings(place);

  expect(listNotificationTitles(environment)).toEqual([]);
});

test("the current location and a favourite in Sevilla cause one notification, which opens the favourite", async () => {
  const favourite = await addPlaceWithKey(environment, "Sevilla");
  await environment.services.currentLocation.enableCurrentLocation();

  for (const place of await environment.services.places.listPlaces()) await refreshWarnings(place);

  expect(environment.adapters.pushGateway.scheduledAlerts).toMatchObject([
    {
      body: "Sevilla · Saturday 17:00–23:59 · AEMET",
      url: buildDeepLink({ screen: "Today", placeId: favourite.id }),
    },
  ]);
});

test("two places in Andalucía share their downloads, and resolve their zones only once", async () => {
  const places = [await addPlaceWithKey(environment, "Sevilla"), await addPlace(environment, "Ronda")];

  await Promise.all(places.map(refreshWarnings));
  restartServices(environment);
  await reissueWarnings(places[0], "yellow");

  const areaCodes = listRequests(environment, "aemet").flatMap(({ path }) => path.split("/area/").slice(1));
  expect(areaCodes).toEqual(["esp", "61", "61"]);
});

test("without a key nothing is requested or reported", async () => {
  const place = await addPlace(environment, "Sevilla");

  await refreshWarnings(place);

  expect(listRequests(environment, "aemet")).toEqual([]);
  expect(await readReport(place)).toBeNull();
});

test("the user's département replaces that of the postcode", async () => {
  const place = await addPlaceWithKey(environment, "Paris");
  await refreshWarnings(place);

  await environment.services.warnings.chooseDepartment(place.siteId, "92");
  await refreshWarnings(place);

  expect((await readReport(place))?.zone).toEqual({ code: "92", name: "Hauts-de-Seine" });
});
