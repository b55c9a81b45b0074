import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";
import { CompassDial } from "@/components/sky";
import type { DevicePose } from "../../../dev/fakes/orientation";
import { addPlace, createTestEnvironment, type TestEnvironment } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

const SEVILLA_AFTERNOON = "2027-01-09T13:20:00Z";

/** Jupiter is at altitude 26° and azimuth 92°. */
const SEVILLA_NIGHT = "2027-01-09T22:30:00Z";

// Jest's default screen has the size of a tablet.
beforeAll(() => {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
});

/** Offline and without a forecast, because the sky needs neither a network nor stored weather. */
async function createSevillaEnvironment(time: string) {
  const environment = createTestEnvironment({ time });
  await addPlace(environment, "Sevilla");
  environment.adapters.connectivity.setOnline(false);
  return environment;
}

async function emitPose({ adapters: { orientation } }: TestEnvironment, pose: DevicePose) {
  await waitFor(() => expect(orientation.getSubscriberCount()).toBe(1));
  act(() => orientation.emitPose(pose));
}

async function renderJupiterCompass(environment: TestEnvironment) {
  await renderApp(environment, { name: "SkyCompass", params: { bodyId: "jupiter" } });
}

test("Sky now reads a visible body's altitude, azimuth, set and rise in full", async () => {
  await renderApp(await createSevillaEnvironment(SEVILLA_NIGHT), { name: "SkyNow" });

  expect(
    await screen.findByRole("button", {
      name: /^Jupiter\. 26 degrees up\. east, 92 degrees\. Sets 10:\d\d\. Rises 21:\d\d\.$/,
    }),
  ).toBeOnTheScreen();
});

test("by day the stars of tonight are one press away", async () => {
  await renderApp(await createSevillaEnvironment(SEVILLA_AFTERNOON), { name: "SkyNow" });

  fireEvent.press(await screen.findByRole("radio", { name: "Stars" }));
  fireEvent.press(await screen.findByRole("button", { name: "Show tonight’s sky" }));

  expect(await screen.findByRole("button", { name: "Find Capella" })).toBeOnTheScreen();
});

test("the sensors stop when the compass is left", async () => {
  const environment = await createSevillaEnvironment(SEVILLA_NIGHT);
  await renderApp(environment, { name: "SkyNow" });
  fireEvent.press(await screen.findByRole("button", { name: "Find Jupiter" }));
  await emitPose(environment, { headingDeg: 0 });

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  await waitFor(() => expect(environment.adapters.orientation.getSubscriberCount()).toBe(0));
});

test("the compass speaks its guidance in full", async () => {
  const environment = await createSevillaEnvironment(SEVILLA_NIGHT);
  await renderJupiterCompass(environment);

  await emitPose(environment, { headingDeg: 132 });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Turn left 40 degrees, then look 25 degrees up",
    ),
  );
});

test("a heading update renders only the compass", async () => {
  const environment = await createSevillaEnvironment(SEVILLA_NIGHT);
  await renderJupiterCompass(environment);
  await emitPose(environment, { headingDeg: 132 });
  // An element receives a new props object whenever its parent renders.
  const propsBefore = new Set(screen.getAllByText(/./).map(({ props }) => props));

  await emitPose(environment, { headingDeg: 92, pitchDeg: 116 });

  const renderedTexts = screen.getAllByText(/./).filter(({ props }) => !propsBefore.has(props));
  expect(renderedTexts.map(({ props }) => props.children)).toEqual(["There it is, straight ahead"]);
});

test("the dial turns by 2° from heading 359° to heading 1°", async () => {
  const environment = await createSevillaEnvironment(SEVILLA_NIGHT);
  await renderJupiterCompass(environment);
  const getDialHeadingDeg = () => screen.UNSAFE_getByType(CompassDial).props.headingDeg;
  await emitPose(environment, { headingDeg: 359 });
  const startDeg = getDialHeadingDeg();

  await emitPose(environment, { headingDeg: 1 });

  expect(getDialHeadingDeg() - startDeg).toBe(2);
});

test("the compass uses the device's position in Sydney although Sevilla is selected", async () => {
  const environment = await createSevillaEnvironment("2027-03-20T11:00:00Z");
  environment.adapters.location.position = { lat: -33.87, lon: 151.21 };

  await renderJupiterCompass(environment);

  expect(await screen.findByLabelText("39 degrees up. north, 8 degrees.")).toBeOnTheScreen();
});

test("without a heading sensor the compass gives the azimuth as text", async () => {
  const environment = await createSevillaEnvironment(SEVILLA_NIGHT);
  environment.adapters.orientation.isSensorPresent = false;

  await renderJupiterCompass(environment);

  expect(await screen.findByLabelText("Direction: east, 92 degrees")).toBeOnTheScreen();
  expect(environment.adapters.orientation.getSubscriberCount()).toBe(0);
});

test("the compass warns never to look at the Sun", async () => {
  await renderApp(await createSevillaEnvironment(SEVILLA_AFTERNOON), {
    name: "SkyCompass",
    params: { bodyId: "sun" },
  });

  expect(await screen.findByText(/^Never look at the Sun/)).toBeOnTheScreen();
});
