import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  suspendBulkProviders,
} from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

async function createEnvironment() {
  const environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  suspendBulkProviders(environment);
  await addPlace(environment, "Sevilla");
  return environment;
}

async function openMap(environment) {
  await renderApp(environment, { name: "Map" });
  fireEvent(await screen.findByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await screen.findByLabelText(/^Weather map: Temperature\. From \d+ degrees Celsius to/);
}

const selectLayer = (name) => fireEvent.press(screen.getByRole("radio", { name }));

function countGridRequests(environment) {
  return listRequests(environment, "forecast").filter(({ query }) => query.latitude.includes(",")).length;
}

test("without tile sources, every layer is labelled as modelled and comes from one grid request", async () => {
  const environment = await createEnvironment();
  Object.assign(environment.adapters.network.endpoints, { radar: null, satellite: null });
  await openMap(environment);

  for (const name of ["Rain", "Clouds", "Wind", "Isobars"]) {
    selectLayer(name);
    expect(
      await screen.findByLabelText(new RegExp(`^${name}\\. Modelled, 14:00\\. (?!Loading)`)),
    ).toBeVisible();
  }

  expect(countGridRequests(environment)).toBe(1);
});

test("the radar opens on its newest frame, and playing continues with the oldest", async () => {
  const environment = await createEnvironment();
  const { map } = environment.adapters;
  await openMap(environment);
  selectLayer("Radar");
  await screen.findByText("Measured, 14:20");

  fireEvent.press(screen.getByRole("button", { name: "Play the animation" }));
  await screen.findByText("Measured, 12:40");
  fireEvent.press(screen.getByRole("button", { name: "Pause the animation" }));

  const [oldestFrame] = await environment.services.map.loadRadarFrames();
  expect(map.props.overlay).toMatchObject({
    kind: "xyzTiles",
    urlTemplate: oldestFrame.urlTemplate,
    maxZoom: 7,
  });
});

test("on a map that keeps no frames, the radar animation stops at the newest one", async () => {
  await openMap(await createEnvironment());
  selectLayer("Radar");
  await screen.findByText("Measured, 14:20");
  fireEvent(screen.getByLabelText("Time on the map"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  await screen.findByText("Measured, 14:00");

  fireEvent.press(screen.getByRole("button", { name: "Play the animation" }));
  await screen.findByText("Measured, 14:20");

  expect(screen.getByRole("button", { name: "Play the animation" })).toBeVisible();
});

test("a layer that fails leaves the base map, and loads when the user tries again", async () => {
  const environment = await createEnvironment();
  const { map } = environment.adapters;
  environment.mockServer.controls.faults.satellite = "500";
  await openMap(environment);

  selectLayer("Satellite");
  await screen.findByText("This layer didn’t load");
  expect(map.props).toMatchObject({ overlay: null, markers: [{ name: "Sevilla" }] });

  delete environment.mockServer.controls.faults.satellite;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await waitFor(() => expect(map.props.overlay).toMatchObject({ kind: "wmsTiles" }));
});

test("pans that end on the recentre button before the camera rests request nothing", async () => {
  const environment = await createEnvironment();
  const { map } = environment.adapters;
  await openMap(environment);
  const firstCamera = map.props.initialCamera;

  for (const lon of [20, 60, 100]) act(() => map.moveCamera({ center: { lat: 0, lon }, zoom: 6 }));
  fireEvent.press(screen.getByRole("button", { name: "Centre the map on Sevilla" }));
  await waitFor(() => expect(map.props.initialCamera).not.toBe(firstCamera));

  expect(map.props.initialCamera).toEqual({ center: { lat: 37.38, lon: -5.97 }, zoom: 6 });
  expect(countGridRequests(environment)).toBe(1);
});

test("going offline disables the map, and it returns where the user left it", async () => {
  const environment = await createEnvironment();
  const { map, connectivity } = environment.adapters;
  const camera = { center: { lat: -17, lon: 179 }, zoom: 4 };
  await openMap(environment);
  act(() => map.moveCamera(camera));

  act(() => connectivity.setOnline(false));
  expect(screen.getByRole("header", { name: "The map needs a connection" })).toBeVisible();
  expect(map.props).toBeNull();

  act(() => connectivity.setOnline(true));
  expect(map.props.initialCamera).toEqual(camera);
});

test("a build without a Google Maps key explains that, and mounts no map", async () => {
  const environment = await createEnvironment();
  environment.adapters.map.hasKey = false;

  await renderApp(environment, { name: "Map" });

  expect(await screen.findByText(/built without a Google Maps key/)).toBeVisible();
  expect(environment.adapters.map.props).toBeNull();
});
