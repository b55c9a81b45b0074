import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addPlace, createTestEnvironment, listRequests, suspendBulkProviders } from "../support/environment";
import { renderApp } from "../support/renderApp";

/** Stores a forecast at 23:00 on 8 January in Sevilla, then opens the app offline at 07:00 the next day. */
async function openOffline(route?) {
  const environment = createTestEnvironment({ time: "2027-01-08T22:00Z" });
  suspendBulkProviders(environment);
  const { site } = await addPlace(environment, "Sevilla");
  await environment.services.refresh.refreshSiteForecast(site);
  environment.clock.setTime("2027-01-09T06:00Z");
  environment.adapters.connectivity.setOnline(false);
  await renderApp(environment, route);
  return environment;
}

test("Today shows the stored forecast for the present day, with the time of the last update", async () => {
  await openOffline();

  expect(await screen.findByText("Offline · Last updated yesterday 23:00")).toBeVisible();
  expect(screen.getByText("Saturday 9 January · 07:00")).toBeVisible();
  expect(screen.getByLabelText(/^The temperature is \d+ degrees Celsius/)).toBeVisible();
});

test("the map is replaced by an offline message", async () => {
  const { adapters } = await openOffline();

  fireEvent.press(screen.getByRole("tab", { name: "Map" }));

  expect(await screen.findByText("The map needs a connection")).toBeVisible();
  expect(adapters.map.props).toBeNull();
});

test("search is disabled with a message", async () => {
  await openOffline({ name: "Places" });

  expect(await screen.findByText(/Search needs a connection/)).toBeVisible();
  expect(screen.getByLabelText("Search any city")).toBeDisabled();
});

test("the forecast refreshes when the connection returns", async () => {
  const environment = await openOffline();

  environment.adapters.connectivity.setOnline(true);

  await waitFor(() =>
    expect(listRequests(environment, "forecast").filter(({ query }) => query.current)).toHaveLength(2),
  );
  await waitFor(() => expect(screen.queryAllByText(/Last updated/).length).toBe(0));
});
