import type { Place } from "@/types";
import { HOUR_MS } from "@/utils";
import { listNotificationTitles, storeClimate, storeForecast } from "../../../tests/support/arrangeAlerts";
import {
  addPlace,
  createTestEnvironment,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";

const TODAY = "2027-01-09";
const TOMORROW = "2027-01-10";
const WARM_TITLE = "Sevilla: much warmer than normal";

let environment: TestEnvironment;
let place: Place;

beforeEach(async () => {
  environment = createTestEnvironment();
  place = await addPlace(environment);
  await environment.services.settings.updateSettings({ anomalyAlertsOn: true, anomalyThresholdC: 6 });
  await storeClimate(environment, place.siteId, { normalMeanC: 15 });
});

const sendAlerts = () => environment.services.alerts.sendAlerts(place.site, {});

function storeAnomalies(anomaliesC: Record<string, number>) {
  const days = Object.entries(anomaliesC).map(([date, anomalyC]) => [
    date,
    { tMax: 18 + anomalyC, tMin: 12 + anomalyC },
  ]);
  return storeForecast(environment, place.siteId, Object.fromEntries(days));
}

describe("with a threshold of 6 °C", () => {
  test.each([
    [{ [TODAY]: 5.9 }, []],
    [{ [TODAY]: 6 }, [WARM_TITLE]],
    [{ [TOMORROW]: -6 }, ["Sevilla: much colder than normal"]],
    [{ [TODAY]: 7, [TOMORROW]: 8 }, [WARM_TITLE]],
    [{ "2027-01-08": 9, "2027-01-11": 9 }, []],
  ])("anomalies %j send %j", async (anomaliesC, expectedTitles) => {
    await storeAnomalies(anomaliesC);

    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual(expectedTitles);
  });
});

describe("an alert for tomorrow", () => {
  beforeEach(() => storeAnomalies({ [TOMORROW]: 10 }));

  test("is written in the user's language and unit, on a named channel", async () => {
    await environment.services.settings.updateSettings({ language: "de", tempUnit: "F" });

    await sendAlerts();

    expect(environment.adapters.pushGateway.scheduledAlerts).toMatchObject([
      {
        channel: { id: "anomalies", name: "Ungewöhnlich warm oder kalt" },
        title: "Sevilla: viel wärmer als normal",
        body: "Sonntag · 18° wärmer als normal. Höchstwert 82°, Tiefstwert 72°.",
      },
    ]);
  });

  test("is not repeated after a restart", async () => {
    await sendAlerts();

    restartServices(environment);
    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([WARM_TITLE]);
  });

  test("is not repeated by overlapping runs", async () => {
    await Promise.all([sendAlerts(), sendAlerts()]);

    expect(listNotificationTitles(environment)).toEqual([WARM_TITLE]);
  });

  test("is not repeated when tomorrow becomes today", async () => {
    await sendAlerts();

    environment.clock.setTime(`${TOMORROW}T08:00:00Z`);
    await storeAnomalies({ [TOMORROW]: 11 });
    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([WARM_TITLE]);
  });

  test("is sent by the next run when scheduling fails once", async () => {
    jest
      .spyOn(environment.adapters.pushGateway, "schedule")
      .mockRejectedValueOnce(new Error("Scheduling failed"));
    await sendAlerts();
    expect(listNotificationTitles(environment)).toEqual([]);

    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([WARM_TITLE]);
  });

  test("waits until the permission is granted", async () => {
    environment.adapters.notifications.permission = "denied";
    await sendAlerts();
    expect(listNotificationTitles(environment)).toEqual([]);

    environment.adapters.notifications.permission = "granted";
    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([WARM_TITLE]);
  });

  test("is not sent from a forecast that is 3 hours old", async () => {
    environment.clock.advanceTime(3 * HOUR_MS);

    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([]);
  });

  test("is not sent while its switch is off", async () => {
    await environment.services.settings.updateSettings({ anomalyAlertsOn: false, recordAlertsOn: true });

    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([]);
  });
});

describe("a record alert", () => {
  const records = { highC: 22.4, lowC: -2, year: 1998 };

  beforeEach(() =>
    environment.services.settings.updateSettings({ anomalyAlertsOn: false, recordAlertsOn: true }),
  );

  test.each([
    [
      { tMax: 23 },
      [
        {
          title: "Sevilla: possible record high",
          body: "Saturday · Up to 23.0°. The date’s record is 22.4°, from 1998.",
        },
      ],
    ],
    [
      { tMin: -2.5 },
      [
        {
          title: "Sevilla: possible record low",
          body: "Saturday · Down to −2.5°. The date’s record is −2.0°, from 1998.",
        },
      ],
    ],
    [{ tMax: 22.4, tMin: -2 }, []],
  ])("for %j is %j", async (day, expected) => {
    await storeClimate(environment, place.siteId, { normalMeanC: 15, records });
    await storeForecast(environment, place.siteId, { [TODAY]: day });

    await sendAlerts();

    expect(environment.adapters.pushGateway.scheduledAlerts).toMatchObject(expected);
  });

  test("needs the complete history", async () => {
    await storeForecast(environment, place.siteId, { [TODAY]: { tMax: 45 } });

    await sendAlerts();

    expect(listNotificationTitles(environment)).toEqual([]);
  });
});
