import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addPlace, createTestEnvironment, restartServices } from "../support/environment";
import { renderApp } from "../support/renderApp";
import { startTour } from "../support/tour";
import { exportText, readUserEntries } from "../support/userData";

/** Sevilla with a month of scored forecasts, offline so that nothing is downloaded during a test. */
async function createOfflineDevice() {
  const environment = createTestEnvironment();
  const { refresh, settings } = environment.services;
  const { site } = await addPlace(environment, "Sevilla");
  await refresh.refreshSiteForecast(site);
  await refresh.runTask("reliability", site);
  await settings.updateSettings({ windUnit: "kn", comfortOffsetC: 1.5 });
  environment.adapters.connectivity.setOnline(false);
  restartServices(environment);
  return environment;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(await screen.findByRole("button", { name }));
}

test("export, erase and import restore every record", async () => {
  const environment = await createOfflineDevice();
  const { documents } = environment.adapters;
  const expectedEntries = readUserEntries(environment);
  const tour = await startTour(environment);

  await tour.openRoute({ name: "Settings" });
  await pressButtons(/^Backup/, "Export my data", "Back", /^Storage/, "Erase everything");
  documents.fileToPick = await waitFor(() => ({ text: documents.sharedFile!.text }));
  await pressButtons("Erase for good", "Get started");
  expect(readUserEntries(environment)).toEqual({});

  await pressButtons("Continue", "Continue", "Not now", "Finish");
  await screen.findByRole("header", { name: "Places" });
  await pressButtons("Back", "Settings", /^Backup/, "Choose a file");
  expect(await screen.findByText("1 new place")).toBeVisible();
  await pressButtons("Import");

  expect(await screen.findByText("Your backup has been imported.")).toBeVisible();
  expect(readUserEntries(environment)).toEqual(expectedEntries);
});

test("a truncated file gets a message that names the cause", async () => {
  const environment = await createOfflineDevice();
  environment.adapters.documents.fileToPick = { text: (await exportText(environment)).slice(0, -20) };
  await renderApp(environment, { name: "Backup" });

  await pressButtons("Choose a file");

  expect(await screen.findByText(/^This backup is cut short .* Nothing was changed\.$/)).toBeVisible();
});

test("on a full disk the app starts, and says that a change was not saved", async () => {
  const environment = await createOfflineDevice();
  environment.adapters.keyValueStore.setItem = () => Promise.reject(new Error("database or disk is full"));
  await renderApp(environment, { name: "Settings" });

  fireEvent(await screen.findByRole("switch", { name: "Background download" }), "valueChange", false);

  expect(await screen.findByText("Couldn’t save. The phone’s storage may be full.")).toBeVisible();
  expect(screen.getByRole("switch", { name: "Background download" })).toBeChecked();
});

test("the app starts with corrupt settings, and says so although the background task read them first", async () => {
  const environment = await createOfflineDevice();
  environment.adapters.keyValueStore.entries.set("user/settings", '{"language":');
  environment.services.background.registerBackgroundTask();
  await environment.adapters.backgroundScheduler.runTask();

  await renderApp(environment);

  expect(await screen.findByText(/^One saved item was damaged/)).toBeVisible();
});
