import { buildGrid, GRID_TIME } from "../../../tests/support/buildGrid";
import { buildLocalization } from "../../../tests/support/localization";
import { buildLayerShapes } from "./buildLayerShapes";

function buildShapes(layer, getValues, units = {}) {
  return buildLayerShapes(layer, buildGrid(getValues), GRID_TIME, buildLocalization(units));
}

const getEastwardRise = ({ lon }) => ({ pressureHPa: 1012 + 2 * (lon + 6) });

test("an isobar is labelled at the longitude at which the pressure has its value", () => {
  const { labels } = buildShapes("isobars", getEastwardRise);

  expect(labels.find(({ text }) => text === "1016").coordinates.lon).toBeCloseTo(-4, 1);
});

test("isobars lie at round values of the user's unit", () => {
  const { labels } = buildShapes("isobars", getEastwardRise, { pressureUnit: "inHg" });

  expect(labels.map(({ text }) => text)).toEqual(["29.6", "29.7", "29.8", "29.9", "30", "30.1", "30.2"]);
});

test("temperature labels follow the user's unit", () => {
  const { labels } = buildShapes("temperature", () => ({ tempC: 10 }), { tempUnit: "F" });

  expect(new Set(labels.map(({ text }) => text))).toEqual(new Set(["50°"]));
});

test("a uniform temperature fills the map with one band", () => {
  expect(buildShapes("temperature", () => ({ tempC: 0 })).polygons).toHaveLength(1);
});

test.each([
  { from: "west", windDirectionDeg: 270, eastward: 1, northward: 0 },
  { from: "north", windDirectionDeg: 360, eastward: 0, northward: -1 },
])("the arrow of a wind from the $from points away from it", ({ windDirectionDeg, eastward, northward }) => {
  const [tail, tip] = buildShapes("wind", () => ({ windDirectionDeg })).lines[0].points;

  const length = Math.hypot(tip.lon - tail.lon, tip.lat - tail.lat);
  expect((tip.lon - tail.lon) / length).toBeCloseTo(eastward);
  expect((tip.lat - tail.lat) / length).toBeCloseTo(northward);
});

test("every arrow between winds from 350° and 10° points south", () => {
  const { lines } = buildShapes("wind", ({ lon }) => ({ windDirectionDeg: lon < -6 ? 350 : 10 }));

  expect(new Set(lines.map(({ points: [tail, tip] }) => Math.sign(tip.lat - tail.lat)))).toEqual(
    new Set([-1]),
  );
});

test("calm air has no arrows", () => {
  expect(buildShapes("wind", () => ({ windKmh: 0 })).lines).toEqual([]);
});

test("a dry area has no rain bands", () => {
  expect(buildShapes("rain", () => ({ precipMm: 0 })).polygons).toEqual([]);
});

test("the lightest rain that the provider reports is drawn", () => {
  expect(buildShapes("rain", () => ({ precipMm: 0.1 })).polygons).toHaveLength(1);
});
