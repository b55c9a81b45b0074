import { fireEvent, screen } from "@testing-library/react-native";
import { TEST_KEYS } from "../../dev/testKeys";
import { addPlace, createTestEnvironment, type TestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";

async function arrangeSydney() {
  const environment = createTestEnvironment({ time: "2027-06-15T02:00:00Z" });
  // Failing, not hanging: a hanging archive request would hold the one slot that history downloads share.
  environment.mockServer.controls.faults = { archive: "500", historicalForecast: "500", previousRuns: "500" };
  await addPlace(environment, "Sydney");
  return environment;
}

async function openReport(environment: TestEnvironment) {
  await renderApp(environment, { name: "AnnualReports" });
  fireEvent.press(await screen.findByRole("radio", { name: "Air quality" }));
}

function readNextChartPoint() {
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  return screen.getByText(/^\d{4}: /).props.children;
}

test("outside Europe the report starts in 2023 and leaves out the current year", async () => {
  await openReport(await arrangeSydney());
  await screen.findByLabelText(/^Cleanest year/);

  const years = Array.from({ length: 5 }, () => readNextChartPoint().slice(0, 4));

  // The fifth step stays on the last point.
  expect(years).toEqual(["2023", "2024", "2025", "2026", "2026"]);
});

test("with an OpenAQ key the nearest station is drawn beside the model", async () => {
  const environment = await arrangeSydney();
  await environment.services.apiKeys.saveKey("openaq", TEST_KEYS.openaq);
  await openReport(environment);
  await screen.findByLabelText(/^Cleanest year/);

  fireEvent.press(await screen.findByRole("button", { name: "Show its measurements" }));

  expect(screen.getByText("Measured (Sydney Park)")).toBeVisible();
  expect(screen.getByLabelText("4.2 kilometres away")).toBeVisible();
  expect(
    screen.getByRole("adjustable", {
      name: /2026: .+ estimated, [\d.]+ micrograms per cubic metre measured/,
    }),
  ).toBeVisible();
});

test("the retry button continues a download that failed", async () => {
  const environment = await arrangeSydney();
  environment.mockServer.controls.faults.airQuality = "500";
  await openReport(environment);
  await screen.findByRole("header", { name: "The download stopped" });

  delete environment.mockServer.controls.faults.airQuality;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByLabelText(/^Cleanest year/)).toBeVisible();
});
