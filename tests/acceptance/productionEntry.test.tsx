import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { AppRegistry, DeviceEventEmitter, Networking } from "react-native";
import { addPlace, createTestEnvironment, suspendBulkProviders } from "../support/environment";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-audio", () => ({}));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  addExpirationListener: () => ({ remove: jest.fn() }),
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "granted" }),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-sensors", () => ({}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  getWidgetInfo: async () => [],
}));
jest.mock("react-native-maps", () => ({}));
// axios chooses its transport when it loads, and the presets leave out the phone's `XMLHttpRequest`.
jest.mock("axios", () => {
  globalThis.XMLHttpRequest = jest.requireActual("react-native/Libraries/Network/XMLHttpRequest").default;
  return jest.requireActual("axios");
});

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const environment = createTestEnvironment();

async function answerRequest(requestId, url, requestHeaders) {
  const { status, headers = {}, body } = await environment.mockServer.handleRequest(url, requestHeaders);
  DeviceEventEmitter.emit("didReceiveNetworkResponse", [requestId, status, headers, url]);
  DeviceEventEmitter.emit("didReceiveNetworkData", [requestId, Buffer.from(body).toString()]);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [requestId, ""]);
}

/** Replaces the native side of `XMLHttpRequest` with the mock server, so that no socket is opened. */
function mockNativeNetworking() {
  let requestCount = 0;
  jest
    .spyOn(Networking, "sendRequest")
    .mockImplementation((_method, _name, url, headers, _data, _type, _isIncremental, _timeout, onCreated) => {
      const requestId = ++requestCount;
      onCreated(requestId);
      void answerRequest(requestId, url, headers);
    });
}

// The entry runs once per process, as on a phone, here with Sevilla already stored.
beforeAll(async () => {
  await addPlace(environment, "Sevilla");
  await environment.services.settings.updateSettings({ backgroundDownloadOn: false, warningAlertsOn: true });
  await AsyncStorage.multiSet([...environment.adapters.keyValueStore.entries]);
  suspendBulkProviders(environment);
  mockNativeNetworking();
  jest.useFakeTimers({ now: environment.clock.now(), advanceTimers: true });
  jest.requireActual("../../index");
});

function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === "main")!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

afterAll(() => jest.useRealTimers());

test("the background task downloads the forecast from the live endpoint without any view", async () => {
  const [[taskName, runTask]] = jest.mocked(defineTask).mock.calls;

  const result = await runTask({ data: null, error: null, executionInfo: { eventId: "1", taskName } });

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(environment.mockServer.requests).toContainEqual(
    expect.objectContaining({
      url: expect.stringContaining("https://api.open-meteo.com/v1/forecast"),
      status: 200,
    }),
  );
});

test("the root component shows the stored place's weather", async () => {
  renderRootComponent();

  expect(await screen.findByLabelText(/^The temperature is \d+ degrees Celsius/)).toBeVisible();
});

test("the splash screen hides with the first frame", async () => {
  jest.mocked(hideSplashScreen).mockClear();
  renderRootComponent();
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await screen.findByRole("tab", { name: "Today" });

  expect(hideSplashScreen).toHaveBeenCalled();
});
