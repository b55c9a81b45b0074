import { computeBodies, isVisible, selectHighlights } from "./bodies";

const SEVILLA = { lat: 37.39, lon: -5.99 };

function listVisibleBodies(isoTime: string) {
  return computeBodies(SEVILLA, Date.parse(isoTime)).filter(isVisible);
}

test("by day a planet above the horizon is hidden by the bright sky", () => {
  const [venus] = computeBodies(SEVILLA, Date.parse("2027-06-21T12:00Z"), ["venus"]);

  expect(venus).toMatchObject({ altitudeDeg: expect.closeTo(73, 0), visibility: "skyTooBright" });
});

test("by day the Sun and a first-quarter Moon are the only visible bodies", () => {
  expect(listVisibleBodies("2027-01-15T16:00Z").map(({ id }) => id)).toEqual(["sun", "moon"]);
});

test("in twilight a bright star is visible before a faint one", () => {
  const stars = computeBodies(SEVILLA, Date.parse("2027-01-09T17:55Z"), ["capella", "polaris"]);

  expect(stars.map(({ visibility }) => visibility)).toEqual(["visible", "skyTooBright"]);
});

test("at night a body below the horizon is not visible, however bright", () => {
  const [venus] = computeBodies(SEVILLA, Date.parse("2027-01-09T22:30Z"), ["venus"]);

  expect(venus.visibility).toBe("belowHorizon");
});

test("the highlights are the planets, three stars and two constellations, each from the brightest", () => {
  const highlights = selectHighlights(listVisibleBodies("2027-01-09T22:30Z"));

  expect(highlights.map(({ id }) => id).join(" ")).toBe(
    "jupiter mars saturn sirius capella rigel orion canisMajor",
  );
});

test("Sirius, 3° above the horizon, is not among the three highlighted stars", () => {
  const stars = computeBodies(SEVILLA, Date.parse("2027-01-09T19:00Z"), [
    "sirius",
    "vega",
    "capella",
    "rigel",
  ]);

  expect(selectHighlights(stars).map(({ id }) => id)).toEqual(["vega", "capella", "rigel"]);
});
