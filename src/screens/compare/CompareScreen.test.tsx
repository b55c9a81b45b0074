import { fireEvent, screen } from "@testing-library/react-native";
import { HOUR_MS } from "@/utils";
import { addPlace, createTestEnvironment, suspendBulkProviders } from "../../../tests/support/environment";
import { renderApp, restartApp } from "../../../tests/support/renderApp";

const TROMSO = { name: "Tromsø", lat: 69.65, lon: 18.96, elevationM: 10, timezone: "Europe/Oslo" };

let environment;
let sevilla;

beforeEach(async () => {
  environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  suspendBulkProviders(environment);
  sevilla = await addPlace(environment, "Sevilla");
});

test("a searched city is compared at its own local time, without becoming a place", async () => {
  await renderApp(environment, { name: "Compare" });

  fireEvent.press(await screen.findByRole("button", { name: "Choose a place" }));
  fireEvent.changeText(await screen.findByLabelText("Search any city"), "Tokyo");
  fireEvent.press(await screen.findByRole("button", { name: /^Tokyo/ }));

  expect(await screen.findByLabelText(/^Tokyo: .+ Celsius\..+Local time: Saturday 22:20/)).toBeVisible();
  expect(screen.getByLabelText(/^Tokyo is 8 hours ahead\. The charts line up local hours/)).toBeVisible();
  expect(await environment.services.places.listPlaces()).toHaveLength(1);
});

test("the swapped comparison is still there offline after a restart", async () => {
  await environment.services.compare.chooseLocation(TROMSO);
  await renderApp(environment, { name: "Compare" });
  await screen.findByText(/^Sevilla is \d+° warmer than Tromsø$/);
  fireEvent.press(screen.getByRole("button", { name: "Swap the two places" }));
  await screen.findByText(/^Tromsø is/);

  environment.adapters.connectivity.setOnline(false);
  await restartApp(environment, { name: "Compare" });

  expect(await screen.findByText(/^Tromsø is \d+° colder than Sevilla$/)).toBeVisible();
});

test("the other place gives its age when it is older than the user's and cannot be updated", async () => {
  const { compare, forecast } = environment.services;
  await compare.chooseLocation(TROMSO);
  await compare.refreshForecasts(sevilla.site, TROMSO);
  environment.clock.advanceTime(3 * HOUR_MS);
  await forecast.refreshForecast(sevilla.site, {});
  environment.adapters.connectivity.setOnline(false);

  await renderApp(environment, { name: "Compare" });

  expect(await screen.findByText("Tromsø: last updated 14:20")).toBeVisible();
});

test("a comparison that failed loads when the user tries again", async () => {
  await environment.services.compare.chooseLocation(TROMSO);
  environment.mockServer.controls.faults.forecast = "500";
  await renderApp(environment, { name: "Compare" });
  await screen.findByRole("header", { name: "The comparison didn’t load" });

  delete environment.mockServer.controls.faults.forecast;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText(/warmer than Tromsø$/)).toBeVisible();
});

test("a favourite that was renamed after it was chosen has its new name", async () => {
  const paris = await addPlace(environment, "Paris");
  const { compare, places } = environment.services;
  await places.selectPlace(sevilla.id);
  await compare.chooseLocation(paris.site);
  await places.renamePlace(paris.id, "Office");

  await renderApp(environment, { name: "Compare" });

  expect(await screen.findByLabelText(/^Office: .+ Celsius\./)).toBeVisible();
});
