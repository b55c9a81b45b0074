import fc from "fast-check";
import { buildOrientationReading } from "../../../dev/fakes/orientation";
import { computeAttitude, smoothReading } from "./attitude";
import { computeTurnDeg } from "./guidance";

test("a level phone with magnetic north to its left faces east", () => {
  const reading = {
    timestampMs: 0,
    up: { x: 0, y: 0, z: 1 },
    magneticField: { x: -27, y: 0, z: -34 },
    systemHeading: null,
  };

  expect(computeAttitude(reading, true)?.headingDeg).toBeCloseTo(90);
});

test("the heading is the true heading at any pitch and declination", () => {
  const poses = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -30, max: 175 }),
    declinationDeg: fc.integer({ min: -25, max: 25 }),
  });
  fc.assert(
    fc.property(poses, (pose) => {
      const { headingDeg } = computeAttitude(buildOrientationReading(pose), true)!;
      expect(computeTurnDeg(headingDeg, pose.headingDeg)).toBeCloseTo(0);
    }),
  );
});

test("the heading is magnetic when location is denied", () => {
  const reading = buildOrientationReading({ headingDeg: 100, declinationDeg: 12, isLocationDenied: true });

  expect(computeAttitude(reading, true)?.headingDeg).toBeCloseTo(88);
});

test.each([
  [0, 0],
  [90, 0],
  [120, 30],
])("a pitch of %d° looks %d° above the horizon", (pitchDeg, expectedAltitudeDeg) => {
  const reading = buildOrientationReading({ headingDeg: 0, pitchDeg });

  expect(computeAttitude(reading, true)?.altitudeDeg).toBeCloseTo(expectedAltitudeDeg);
});

test.each([0, 90, 180, 270])("a tilted tablet rotated by %d° keeps its heading", (rotationDeg) => {
  const reading = buildOrientationReading({ headingDeg: 200, pitchDeg: 30, rotationDeg });

  expect(computeAttitude(reading, false)?.headingDeg).toBeCloseTo(200);
});

test("a phone held on its side with rotation locked keeps its heading", () => {
  const reading = buildOrientationReading({ headingDeg: 200, pitchDeg: 80, rotationDeg: 90 });

  expect(computeAttitude(reading, true)?.headingDeg).toBeCloseTo(200);
});

test("a level tablet has no attitude, because its top edge is unknown", () => {
  expect(computeAttitude(buildOrientationReading({ headingDeg: 200, pitchDeg: 5 }), false)).toBeNull();
});

test("a zero magnetic field gives no attitude", () => {
  const reading = { ...buildOrientationReading({ headingDeg: 0 }), magneticField: { x: 0, y: 0, z: 0 } };

  expect(computeAttitude(reading, true)).toBeNull();
});

test("smoothing from 350° to 10° passes through north", () => {
  const halfLifeMs = 104;
  const reading = smoothReading(
    buildOrientationReading({ headingDeg: 350 }, 0),
    buildOrientationReading({ headingDeg: 10 }, halfLifeMs),
  );

  expect(computeTurnDeg(0, computeAttitude(reading, true)!.headingDeg)).toBeCloseTo(0, 1);
});
