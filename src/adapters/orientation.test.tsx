import { getForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { yieldToEventLoop } from "@/utils";
import { createOrientationAdapter } from "./orientation";

const mockRemove = jest.fn();

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove: mockRemove })),
}));
jest.mock("expo-sensors", () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

afterEach(() => jest.clearAllMocks());

function setLocationPermission(granted: boolean) {
  (getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

/** Returns the reading for a device that lies face up, with a magnetic heading of 2°. */
async function readFaceUpDevice(trueHeading: number) {
  const listener = jest.fn();
  createOrientationAdapter().subscribe(listener);
  await yieldToEventLoop();
  jest.mocked(watchHeadingAsync).mock.lastCall?.[0]({ trueHeading, magHeading: 2, accuracy: 3 });
  jest.mocked(Magnetometer.addListener).mock.lastCall![0]({ x: 0, y: 27, z: -34, timestamp: 1 });
  jest
    .mocked(Accelerometer.addListener)
    .mock.lastCall![0]({ x: 0, y: 0, z: Platform.OS === "ios" ? -1 : 1, timestamp: 1 });
  return listener.mock.lastCall[0];
}

test("up points out of the screen of a device that lies face up", async () => {
  setLocationPermission(true);

  expect((await readFaceUpDevice(0)).up.z).toBe(1);
});

test.each([
  [-1, null],
  [-8, { trueDeg: -8, magneticDeg: 2, needsCalibration: false }],
])("a trueHeading of %d gives the system heading %j", async (trueHeading, expectedHeading) => {
  setLocationPermission(true);

  expect((await readFaceUpDevice(trueHeading)).systemHeading).toEqual(expectedHeading);
});

test("with location denied, readings come from the sensors alone", async () => {
  setLocationPermission(false);

  expect(await readFaceUpDevice(0)).toMatchObject({ magneticField: { y: 27 }, systemHeading: null });
  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

test("unsubscribing before the heading watch has started still stops all three sources", async () => {
  setLocationPermission(true);

  const unsubscribe = createOrientationAdapter().subscribe(jest.fn());
  unsubscribe();
  await yieldToEventLoop();

  expect(mockRemove).toHaveBeenCalledTimes(3);
});
