import { fireEvent, screen } from "@testing-library/react-native";
import { CITIES } from "../../../dev/mock-server/cities";
import { addPlaceWithForecast } from "../../../tests/support/addPlaceWithForecast";
import { buildForecast } from "../../../tests/support/buildForecast";
import { addPlace, createTestEnvironment } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

async function openEditSheet() {
  const environment = createTestEnvironment();
  await addPlace(environment, "Sevilla");
  environment.mockServer.controls.faults.all = "hang";
  await renderApp(environment, { name: "Places" });
  fireEvent.press(await screen.findByRole("button", { name: "Edit Sevilla" }));
}

async function saveName(name) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

test("a row's high includes the current temperature, as on Today", async () => {
  const environment = createTestEnvironment();
  const forecast = buildForecast({ getHour: () => ({ tempC: 19 }), getDay: () => ({ tMax: 18 }) });
  await addPlaceWithForecast(environment, forecast);

  await renderApp(environment, { name: "Places" });

  expect(await screen.findByLabelText(/with a high of 19 degrees Celsius/)).toBeOnTheScreen();
});

test("the country of a place that was added in English follows a change to German", async () => {
  const environment = createTestEnvironment();
  await addPlaceWithForecast(environment, buildForecast(), "Tromsø");
  await environment.services.settings.updateSettings({ language: "de" });

  await renderApp(environment, { name: "Places" });

  expect(await screen.findByText(/Norwegen/)).toBeVisible();
});

test("the offline banner gives the time of the oldest forecast in the list", async () => {
  const environment = createTestEnvironment({ time: "2027-01-09T09:00+01:00" });
  const { refreshSiteForecast } = environment.services.refresh;
  await refreshSiteForecast((await addPlace(environment, "Paris")).site);
  environment.clock.setTime("2027-01-09T11:00+01:00");
  await refreshSiteForecast((await addPlace(environment, "Sevilla")).site);
  environment.adapters.connectivity.setOnline(false);

  await renderApp(environment, { name: "Places" });

  expect(await screen.findByText(/Last updated 09:00/)).toBeVisible();
});

test("a list longer than one screen shows every favourite", async () => {
  const environment = createTestEnvironment();
  for (const { name } of CITIES.slice(0, 8)) await addPlace(environment, name);
  environment.mockServer.controls.faults.all = "hang";

  await renderApp(environment, { name: "Places" });

  expect(await screen.findByLabelText(`Edit ${CITIES[7].name}`)).toBeOnTheScreen();
});

test("a renamed place shows its new name in the list", async () => {
  await openEditSheet();

  await saveName("Home");

  expect(await screen.findByRole("button", { name: "Edit Home" })).toBeOnTheScreen();
});

test("a name over 60 characters shows the limit beside the field", async () => {
  await openEditSheet();

  await saveName("x".repeat(61));

  expect(await screen.findByText("Use at most 60 characters.")).toBeVisible();
});

test("deleting asks first, says that saved forecasts go too, and then empties the list", async () => {
  await openEditSheet();

  fireEvent.press(await screen.findByRole("button", { name: "Delete this place" }));
  await screen.findByText(/saved forecasts and measurements are deleted too/);
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  expect(await screen.findByRole("header", { name: "No saved places yet" })).toBeVisible();
});
