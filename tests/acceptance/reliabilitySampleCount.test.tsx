import { act, screen } from "@testing-library/react-native";
import { listDates } from "@/utils";
import { addPlace, createTestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";
import { storeSamples } from "../support/trackRecord";

test("Reliability is collecting data with 6 samples, and shows the table with the 7th", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);
  environment.mockServer.controls.faults.all = "hang";
  await storeSamples(environment, site, listDates("2027-01-01", "2027-01-06"));
  await renderApp(environment, { name: "Reliability" });

  expect(await screen.findByLabelText(/^6 of 7 days checked/)).toBeVisible();
  expect(screen.getByRole("header", { name: "Collecting data" })).toBeVisible();
  expect(screen.queryByRole("header", { name: "Typical error" })).toBeNull();

  await act(() => storeSamples(environment, site, ["2027-01-07"]));

  expect(await screen.findByRole("header", { name: "Typical error" })).toBeVisible();
  expect(
    screen.getByLabelText(
      /^Forecast 1 day ahead\. The typical error over 7 days is 0\.5 degrees Celsius for the high/,
    ),
  ).toBeVisible();
  expect(screen.queryByRole("header", { name: "Collecting data" })).toBeNull();
});
