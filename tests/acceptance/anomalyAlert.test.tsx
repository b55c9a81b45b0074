import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listNotificationTitles, storeClimate, storeForecast } from "../support/arrangeAlerts";
import {
  addPlace,
  createTestEnvironment,
  suspendBulkProviders,
  type TestEnvironment,
} from "../support/environment";
import { renderApp } from "../support/renderApp";

let environment: TestEnvironment;

beforeEach(() => {
  environment = createTestEnvironment();
  suspendBulkProviders(environment);
  environment.adapters.notifications.permission = "undetermined";
});

async function enableSwitch(name: string) {
  fireEvent(await screen.findByRole("switch", { name }), "valueChange", true);
  await screen.findByRole("switch", { name, checked: true });
}

test("an anomaly of +4 °C with a threshold of 3 °C is notified by the first background run only", async () => {
  const { adapters, services } = environment;
  const { siteId } = await addPlace(environment);
  await services.settings.updateSettings({ backgroundDownloadOn: false });
  services.background.registerBackgroundTask();
  await renderApp(environment, { name: "AlertSettings" });
  await enableSwitch("Unusually warm or cold");
  for (let stepCount = 0; stepCount < 3; stepCount++)
    fireEvent(screen.getByRole("adjustable", { name: "Difference from normal" }), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
  await waitFor(async () =>
    expect(await services.settings.getSettings()).toMatchObject({ anomalyThresholdC: 3 }),
  );
  screen.unmount();
  await storeClimate(environment, siteId, { normalMeanC: 15 });
  await storeForecast(environment, siteId, { "2027-01-09": { tMax: 22, tMin: 16 } });

  await adapters.backgroundScheduler.runTask();
  expect(listNotificationTitles(environment)).toEqual(["Sevilla: much warmer than normal"]);

  await adapters.backgroundScheduler.runTask();
  expect(listNotificationTitles(environment)).toHaveLength(1);
});

test("denying the permission after turning an alert on is explained", async () => {
  environment.adapters.notifications.promptAnswer = "denied";
  await environment.services.settings.updateSettings({ isOnboardingComplete: true });
  await renderApp(environment, { name: "AlertSettings" });

  await enableSwitch("Possible records");

  expect(
    await screen.findByRole("button", { name: /^Notifications are turned off.*Open phone settings/ }),
  ).toBeVisible();
});

test("the threshold of 6 °C is a difference of 10.8 °F", async () => {
  await environment.services.settings.updateSettings({ isOnboardingComplete: true, tempUnit: "F" });

  await renderApp(environment, { name: "AlertSettings" });

  expect(
    await screen.findByLabelText("At least 10.8 degrees Fahrenheit above or below normal"),
  ).toBeVisible();
});

test("Today shows a possible record with the old value and its year", async () => {
  const { siteId } = await addPlace(environment);
  await storeClimate(environment, siteId, {
    normalMeanC: 15,
    records: { highC: 22.4, lowC: -2, year: 1998 },
  });
  await storeForecast(environment, siteId, { "2027-01-10": { tMax: 24 } });

  await renderApp(environment);

  expect(
    await screen.findByRole("button", {
      name: /^Possible record high tomorrow.*22\.4 degrees Celsius, from 1998/,
    }),
  ).toBeVisible();
});
