import { fireEvent, screen } from "@testing-library/react-native";
import { providerStatusTable } from "@/services/http";
import { saveRows, snapshotTable } from "@/services/reliability";
import { HOUR_MS } from "@/utils";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import { suspendBulkProviders } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

const DAY_IN_1953 = { name: "HistoryDay", params: { date: "1953-02-01" } };
const ANOMALY_TITLE = /degrees? Celsius (warmer|colder) than normal$/;

async function createEnvironment(taskName) {
  const environment = await createEnvironmentAfter(taskName);
  suspendBulkProviders(environment);
  return environment;
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole("button", { name }));
}

/** Answers the archive's requests for the 1950s only, so that the rest of the history costs no time. */
function serveOnlyFifties({ mockServer }) {
  const handleArchive = mockServer.handlers.archive;
  mockServer.controls.faults.archive = undefined;
  mockServer.handlers.archive = (request) =>
    request.query.start_date === "1951-01-01" ? handleArchive(request) : { status: 400, body: "" };
}

test("a month of 1953 is two taps from the picker", async () => {
  await renderApp(await createEnvironment("downloadHistory"), { name: "History" });

  await pressButtons("January 2027, Choose a month", "1953", "February 1953");

  expect(
    await screen.findAllByRole("button", { name: /^Sunday 1 February\..* High \d+ degrees Celsius/ }),
  ).toHaveLength(2);
});

test("a partial download is titled with its own first year", async () => {
  await renderApp(await createEnvironment("refreshClimate"), { name: "History" });

  fireEvent.press(await screen.findByRole("radio", { name: "Since 1940" }));

  expect(await screen.findByRole("header", { name: "Every month since 1991" })).toBeVisible();
  expect(await screen.findByText("1991 to today is ready. About a minute to go.")).toBeVisible();
});

test("a row of the grid opens one of its months", async () => {
  await renderApp(await createEnvironment("downloadHistory"), { name: "History" });
  fireEvent.press(await screen.findByRole("radio", { name: "Since 1940" }));

  await pressButtons(/^2025, /, /^November 2025, /);

  expect(await screen.findByRole("button", { name: "November 2025, Choose a month" })).toBeVisible();
});

test("a count prints its threshold in the user's unit", async () => {
  const environment = await createEnvironment("downloadHistory");
  await environment.services.settings.updateSettings({ tempUnit: "F" });
  await renderApp(environment, { name: "History" });
  fireEvent.press(await screen.findByRole("radio", { name: "Year by year" }));

  await pressButtons("Hot days, What to count", "Frost");

  expect(await screen.findByLabelText("Days with a low below 32 degrees Fahrenheit")).toBeVisible();
});

test("a day shows the forecast that was saved for it", async () => {
  const environment = await createEnvironment("downloadHistory");
  const snapshot = {
    targetDate: "2026-12-28",
    leadDays: 3,
    tMax: 21,
    tMin: 4,
    precipMm: 2,
    precipProb: 60,
    isBackfilled: false,
  };
  await saveRows(environment.services.store, snapshotTable, environment.site.id, [snapshot]);

  await renderApp(environment, { name: "HistoryDay", params: { date: "2026-12-28" } });

  const expectedLabel =
    "Forecast 3 days before. High 21 degrees Celsius, low 4 degrees Celsius, rain 2 millimetres.";
  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

test("a day whose decade is missing loads when the connection returns", async () => {
  const environment = await createEnvironment("refreshClimate");
  serveOnlyFifties(environment);
  environment.adapters.connectivity.setOnline(false);
  await renderApp(environment, DAY_IN_1953);
  await screen.findByRole("header", { name: "That day" });
  await screen.findByRole("header", { name: "You’re offline" });

  environment.adapters.connectivity.setOnline(true);

  expect(await screen.findByRole("header", { name: ANOMALY_TITLE })).toBeVisible();
});

test("a paused download continues when the quota is back", async () => {
  const environment = await createEnvironment("refreshClimate");
  const { services, clock } = environment;
  serveOnlyFifties(environment);
  await services.store.write(providerStatusTable.getRef({ id: "archive" }), {
    lastContactAt: clock.now(),
    retryAt: clock.now() + HOUR_MS,
  });
  await renderApp(environment, DAY_IN_1953);
  await screen.findByRole("header", { name: "The download is paused" });

  clock.advanceTime(HOUR_MS);

  expect(await screen.findByRole("header", { name: ANOMALY_TITLE })).toBeVisible();
});

test("a past month whose last days are not downloaded is not summarised as complete", async () => {
  const environment = await createEnvironment("refreshClimate");
  environment.adapters.connectivity.setOnline(false);
  environment.clock.setTime("2027-02-01T12:00:00Z");

  await renderApp(environment, { name: "History" });

  expect(await screen.findByRole("header", { name: /^The month / })).toHaveTextContent("The month so far");
});

test("offline on 2 January 2031, the month that is not downloaded leads back to the stored ones", async () => {
  const environment = await createEnvironment("refreshClimate");
  environment.adapters.connectivity.setOnline(false);
  environment.clock.setTime("2031-01-02T12:00:00Z");
  await renderApp(environment, { name: "History" });
  await screen.findByRole("header", { name: "Not downloaded yet" });

  await pressButtons("January 2031, Choose a month", "2026", "December 2026");

  expect(await screen.findByRole("header", { name: "The month in short" })).toBeVisible();
});
