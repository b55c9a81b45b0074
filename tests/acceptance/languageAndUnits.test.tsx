import Slider from "@react-native-community/slider";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CATALOGUES } from "@/i18n/catalogues";
import type { Settings } from "@/types";
import { addRefreshedPlace, createTestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";
import { listRenderedTexts, startTour, TOUR_ROUTES } from "../support/tour";

function listMessages(node: object): string[] {
  return Object.values(node).flatMap((child) => (typeof child === "string" ? child : listMessages(child)));
}

async function renderSettings(settings: Partial<Settings> = {}) {
  const environment = createTestEnvironment();
  await environment.services.settings.updateSettings({ isOnboardingComplete: true, ...settings });
  await renderApp(environment, { name: "Settings" });
  return environment.services;
}

test("switching to Fahrenheit and German updates all screens and spoken labels", async () => {
  const germanMessages = new Set(listMessages(CATALOGUES.de));
  const englishMessages = new Set(
    listMessages(CATALOGUES.en).filter((message) => !germanMessages.has(message)),
  );
  const listOutdatedTexts = () =>
    listRenderedTexts().filter((text) => englishMessages.has(text) || /degrees|\d Grad Celsius/.test(text));
  const environment = createTestEnvironment();
  await addRefreshedPlace(environment, "Sevilla");
  environment.adapters.connectivity.setOnline(false);
  const tour = await startTour(environment);
  await screen.findAllByLabelText(/\d degrees Celsius/);

  fireEvent.press(screen.getByRole("button", { name: "Settings" }));
  fireEvent.press(await screen.findByRole("radio", { name: /Fahrenheit/ }));
  fireEvent.press(screen.getByRole("button", { name: "Language, English" }));
  fireEvent.press(await screen.findByRole("radio", { name: "Deutsch" }));
  fireEvent.press(await screen.findByRole("button", { name: "Zurück" }));

  expect(await screen.findAllByLabelText(/\d Grad Fahrenheit/)).not.toHaveLength(0);
  expect(listOutdatedTexts()).toEqual([]);
  for (const route of TOUR_ROUTES) {
    await tour.openRoute(route);
    expect({ [route.name]: listOutdatedTexts() }).toEqual({ [route.name]: [] });
  }
});

test("the text size preview follows the drag, and the app follows its end", async () => {
  await renderSettings();
  fireEvent.press(await screen.findByRole("button", { name: /^Text size/ }));

  fireEvent(screen.UNSAFE_getByType(Slider), "valueChange", 1.6);
  expect(screen.getByText("This is how text will look.")).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText("Language")).toHaveStyle({ fontSize: 15 });

  fireEvent(screen.UNSAFE_getByType(Slider), "slidingComplete", 1.6);
  await waitFor(() => expect(screen.getByText("Language")).toHaveStyle({ fontSize: 24 }));
});

test("the learned clothing preference is spoken in the user's unit, and can be reset", async () => {
  const { settings } = await renderSettings({ comfortOffsetC: 1.5, tempUnit: "F" });
  expect(await screen.findByLabelText(/2\.7 degrees Fahrenheit colder/)).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Reset to standard" }));

  await waitFor(async () => expect((await settings.getSettings()).comfortOffsetC).toBe(0));
});
