import { act, fireEvent, screen } from "@testing-library/react-native";
import { HOUR_MS } from "@/utils";
import { TEST_KEYS } from "../../dev/testKeys";
import { addPlaceWithKey, listNotificationTitles } from "../support/arrangeAlerts";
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
});

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

test("with a valid France key, yellow then orange send two notifications, and orange again none", async () => {
  const { adapters, clock, mockServer, services } = environment;
  await addPlaceWithKey(environment, "Paris");
  await services.settings.updateSettings({ backgroundDownloadOn: false });
  services.background.registerBackgroundTask();

  for (const level of ["yellow", "orange", "orange"] as const) {
    mockServer.controls.warningLevel = level;
    clock.advanceTime(HOUR_MS);
    await adapters.backgroundScheduler.runTask();
  }

  expect(listNotificationTitles(environment)).toEqual(["Yellow warning · Wind", "Orange warning · Wind"]);
});

test("a tapped notification opens its place, whose warning leads to the source, issue time and département", async () => {
  const { adapters, services } = environment;
  await services.warnings.refreshWarnings((await addPlaceWithKey(environment, "Paris")).site, {});
  await addPlace(environment, "Sevilla");
  await renderApp(environment);

  await act(async () => adapters.notifications.tapAlert(adapters.pushGateway.scheduledAlerts[0]));
  await pressButton("Yellow warning. Wind. From today at 14:15 until tomorrow at 06:00. Météo-France.");

  expect(await screen.findByText("Issued by Météo-France, 14:15")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Paris \(75\)/ })).toBeVisible();
});

test("a key added through Today's link brings the warning and the national station", async () => {
  await addPlace(environment, "Sevilla");
  await renderApp(environment);
  expect(await screen.findByLabelText(/^Sevilla Airport measured/)).toBeVisible();

  await pressButton(/Add key in Settings/);
  await pressButton(/^AEMET,/);
  fireEvent.changeText(await screen.findByLabelText("Your key"), ` ${TEST_KEYS.spain}\n`);
  await pressButton("Save and test");
  await screen.findByLabelText(/^Key is valid/);
  await pressButton("Close");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Yellow warning\. Rain\./ })).toBeVisible();
  expect(await screen.findByLabelText(/^Sevilla Nervión measured/)).toBeVisible();
});

test("a failed check says so until a retry finds no warnings", async () => {
  const { controls } = environment.mockServer;
  await addPlaceWithKey(environment, "Paris");
  controls.warningLevel = null;
  controls.faults.meteoFrance = "500";
  await renderApp(environment);
  const failure = await screen.findByRole("button", { name: /^Couldn’t check for warnings/ });
  expect(screen.queryByText("No official warnings")).toBeNull();

  delete controls.faults.meteoFrance;
  fireEvent.press(failure);

  expect(await screen.findByRole("button", { name: /^No official warnings/ })).toBeVisible();
});
