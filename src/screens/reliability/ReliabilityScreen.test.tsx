import { fireEvent, screen } from "@testing-library/react-native";
import type { IsoDate } from "@/types";
import { listDates } from "@/utils";
import { addPlace, createTestEnvironment } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";
import { storeSamples } from "../../../tests/support/trackRecord";

const LAST_30_DATES = listDates("2026-12-10", "2027-01-08");

/** Each stored high is `leadDays` × 0.5 °C too high, and no provider answers. */
async function arrangeSamples(dates: IsoDate[]) {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);
  await storeSamples(environment, site, dates);
  environment.mockServer.controls.faults.all = "hang";
  return environment;
}

test("the All period includes older days, and 20 samples are no longer early", async () => {
  const dates = [...listDates("2026-06-01", "2026-06-12"), ...listDates("2027-01-01", "2027-01-08")];
  await renderApp(await arrangeSamples(dates), { name: "Reliability" });
  expect(await screen.findByText("Early result")).toBeVisible();

  fireEvent.press(screen.getByRole("radio", { name: "All" }));

  expect(await screen.findByText("The next-day high was within 2° on 20 of 20 days.")).toBeVisible();
  expect(screen.queryByText("Early result")).toBeNull();
});

test("choosing a lead shows its bias", async () => {
  await renderApp(await arrangeSamples(LAST_30_DATES), { name: "Reliability" });

  fireEvent.press(await screen.findByRole("radio", { name: "Forecast 3 days ahead" }));

  expect(screen.getByRole("header", { name: "Highs run 1.5 degrees Celsius too high" })).toBeVisible();
});

test("choosing the lows puts their bias in the heading", async () => {
  await renderApp(await arrangeSamples(LAST_30_DATES), { name: "Reliability" });

  fireEvent.press(await screen.findByRole("radio", { name: "Low" }));

  expect(screen.getByRole("header", { name: "Lows are right on average" })).toBeVisible();
});

test("in Fahrenheit an error of 1.5 °C is 2.7 degrees and the tolerance is 3.6", async () => {
  const environment = await arrangeSamples(LAST_30_DATES);
  await environment.services.settings.updateSettings({ tempUnit: "F" });

  await renderApp(environment, { name: "Reliability" });

  expect(
    await screen.findByLabelText(/^Forecast 3 days ahead\. .* 2\.7 degrees Fahrenheit for the high/),
  ).toBeVisible();
  expect(screen.getByText("The next-day high was within 3.6° on 30 of 30 days.")).toBeVisible();
});

test("after a failed backfill, trying again shows the table", async () => {
  const environment = createTestEnvironment();
  await addPlace(environment);
  const { controls } = environment.mockServer;
  controls.faults = { previousRuns: "500", archive: "500", airQuality: "500" };
  await renderApp(environment, { name: "Reliability" });
  await screen.findByText("Some data is still missing. The weather service isn’t answering.");
  delete controls.faults.previousRuns;

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText(/^29 days measured at Sevilla Airport/)).toBeVisible();
});

test("Today's card shows yesterday's result and the corrected forecast, and opens the screen", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);
  await environment.services.refresh.refreshSiteForecast(site);
  await environment.services.refresh.runTask("reliability", site);
  environment.mockServer.controls.faults.all = "hang";
  await renderApp(environment);

  expect(
    await screen.findByLabelText(/^forecast\s16 degrees Celsius\s· measured\s15 degrees Celsius$/),
  ).toBeVisible();
  expect(
    screen.getByLabelText(/The standard high is 16 degrees Celsius\. Corrected, it is 15 degrees Celsius/),
  ).toBeVisible();
  fireEvent.press(screen.getByRole("button", { name: "Can you trust it?" }));

  expect(await screen.findByRole("header", { name: "Corrected forecast" })).toBeVisible();
});
