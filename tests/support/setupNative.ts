import "./setupNode";
import "react-native-gesture-handler/jestSetup";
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

configure({ asyncUtilTimeout: 30_000 });

// The real services update the screen on their own schedule, as in an end-to-end test, so tests wait
// with `findBy…` and `waitFor` instead of wrapping each update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
