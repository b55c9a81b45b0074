import { computeGuidance, isOnTarget } from "./guidance";

const JUPITER = { id: "jupiter", visibility: "visible" } as const;

test.each([
  [130, 90, -40],
  [350, 10, 20],
  [10, 350, -20],
  [359, 0, 0],
])("from heading %d° to azimuth %d° the turn is %d°", (headingDeg, azimuthDeg, expectedTurnDeg) => {
  const guidance = computeGuidance(
    { headingDeg, altitudeDeg: 0 },
    { ...JUPITER, azimuthDeg, altitudeDeg: 30 },
  );

  expect(guidance).toEqual({ turnDeg: expectedTurnDeg, tiltDeg: 30 });
});

test("a device raised above the target is guided down", () => {
  const guidance = computeGuidance(
    { headingDeg: 90, altitudeDeg: 52 },
    { ...JUPITER, azimuthDeg: 90, altitudeDeg: 30 },
  );

  expect(guidance.tiltDeg).toBe(-20);
});

test("near the zenith the target is found whatever the heading", () => {
  const guidance = computeGuidance(
    { headingDeg: 0, altitudeDeg: 87 },
    { ...JUPITER, azimuthDeg: 180, altitudeDeg: 88 },
  );

  expect(isOnTarget(guidance)).toBe(true);
});

test.each([
  { id: "sun", visibility: "visible", altitudeDeg: 30 },
  { id: "mercury", visibility: "skyTooBright", altitudeDeg: 30 },
  { id: "venus", visibility: "belowHorizon", altitudeDeg: -30 },
] as const)("there is no tilt towards $id when it is $visibility", (target) => {
  expect(
    computeGuidance({ headingDeg: 0, altitudeDeg: 0 }, { ...target, azimuthDeg: 90 }).tiltDeg,
  ).toBeNull();
});
