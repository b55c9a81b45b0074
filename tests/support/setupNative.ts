import "./setupNode";
import "react-native-gesture-handler/jestSetup";
import {
  clearTimeout as clearNodeTimeout,
  setInterval as setNodeInterval,
  setTimeout as setNodeTimeout,
} from "node:timers";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// The test renderer has no native scroll view whose offset Reanimated could observe.
jest.mock("react-native-reanimated", () => {
  const reanimated = jest.requireActual("react-native-reanimated");
  return { __esModule: true, ...reanimated, useScrollViewOffset: () => reanimated.useSharedValue(0) };
});
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The preset's default window is as wide as a tablet.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// An unused query starts a five-minute collection timer, which must not keep Jest running or the app in memory.
const queryTimers: NodeJS.Timeout[] = [];
afterAll(() => queryTimers.forEach(clearNodeTimeout));
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setNodeTimeout(callback, delayMs).unref();
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval: setNodeInterval,
  clearInterval,
});

// React's development build records a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

// The real services update the screen on their own schedule, as in an end-to-end test, so tests wait
// with `findBy…` and `waitFor` instead of wrapping each update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
