import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, AppState, Platform } from "react-native";
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget";
import { widgetConfigTable } from "@/services/widgets";
import { MINUTE_MS } from "@/utils";
import { AppProviders } from "../../App";
import { registerWidgets } from "../../registerWidgets";
import { createWidgetAdapter } from "../../widget";
import { addPlaceWithForecast } from "../support/addPlaceWithForecast";
import { listAndroidTexts } from "../support/androidWidgetRuntime";
import { buildForecast } from "../support/buildForecast";
import { addPlace, createTestEnvironment, restartServices } from "../support/environment";
import { createIosWidgetRenderer, listIosTexts } from "../support/iosWidgetRuntime";
import { renderApp } from "../support/renderApp";

// The real adapters and layouts run. Only the native module of each library is replaced.
const ANDROID_WIDGET = { widgetName: "TodayVsNormalWidget", widgetId: 7, width: 158, height: 158 };
const mockIosWidgets = new Map();
let mockAndroidWidgets;

jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => mockAndroidWidgets.filter((widget) => widget.widgetName === name),
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  },
}));

jest.mock("expo-widgets", () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => mockIosWidgets.set(name, { layout, entries }),
  }),
}));

const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

let renderIosWidget;
let environment;

beforeAll(async () => {
  renderIosWidget = await createIosWidgetRenderer();
});

// A device with Paris and Sevilla, and one widget that shows Sevilla.
beforeEach(async () => {
  mockAndroidWidgets = [ANDROID_WIDGET];
  environment = createTestEnvironment();
  await addPlace(environment, "Paris");
  await addPlaceWithForecast(environment, buildForecast(), "Sevilla");
  environment.adapters.widgets = createWidgetAdapter();
  const services = restartServices(environment);
  registerWidgets(services, (children) => <AppProviders services={services}>{children}</AppProviders>);
  await services.widgets.updateWidgets();
});

// Leaving the foreground starts the pending update, and a further update waits for it, so none outlives a test.
afterEach(async () => {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("background");
  await environment.services.widgets.updateWidgets(["onThisDay"]);
});

function listWidgetTexts(slot = "slot1") {
  if (Platform.OS === "android") return listAndroidTexts(AndroidWidget.drawWidgetById.mock.lastCall[0].light);
  const { layout, entries } = mockIosWidgets.get("TodayVsNormalWidget");
  return listIosTexts(renderIosWidget({ layout, props: entries[0].props, family: "systemSmall", slot }));
}

test('deleting the place of a widget makes it show "Choose a place"', async () => {
  await renderApp(environment, { name: "Places" });
  expect(listWidgetTexts()).toContain("Sevilla");

  fireEvent.press(await screen.findByRole("button", { name: "Edit Sevilla" }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete this place" }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await waitFor(() => expect(listWidgetTexts()).toEqual(["Choose a place", "Tap to set it up"]));
});

test("choosing another place in Settings changes the widget", async () => {
  await renderApp(environment, { name: "WidgetSettings" });

  fireEvent.press(
    await screen.findByRole("button", { name: /^Today vs normal, (Place|Widget) 1, Sevilla$/ }),
  );
  fireEvent.press(await screen.findByRole("button", { name: /^Paris\./ }));

  await waitFor(() => expect(listWidgetTexts()).toContain("Paris"));
});

if (Platform.OS === "ios") {
  test("each slot shows its own place", async () => {
    const { services } = environment;
    const [paris] = await services.places.listPlaces();

    await services.widgets.linkWidget({ kind: "todayVsNormal", widgetId: "slot2" }, paris);

    expect(["slot1", "slot2", "slot3"].map((slot) => listWidgetTexts(slot)[0])).toEqual([
      "Sevilla",
      "Paris",
      "Choose a place",
    ]);
  });

  test("an update that changes nothing reloads no timeline", async () => {
    mockIosWidgets.clear();
    environment.clock.advanceTime(MINUTE_MS);

    await environment.services.widgets.updateWidgets();

    expect([...mockIosWidgets.keys()]).toEqual([]);
  });
} else {
  test("the configuration screen draws the chosen place before it finishes", async () => {
    const ConfigurationScreen = registerComponent.mock.lastCall[1]();
    render(<ConfigurationScreen widgetInfo={ANDROID_WIDGET} />);

    fireEvent.press(await screen.findByRole("button", { name: /^Paris\./ }));

    await waitFor(() => expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, "ok"));
    expect(listWidgetTexts()).toContain("Paris");
  });

  test("removing a widget from the home screen removes its link", async () => {
    const { services } = environment;
    const runWidgetTask = registerHeadlessTask.mock.lastCall[1]();

    mockAndroidWidgets = [];
    await runWidgetTask({ ...ANDROID_WIDGET, widgetAction: "WIDGET_DELETED" });

    expect(await services.store.readAll(widgetConfigTable)).toEqual([]);
  });
}
