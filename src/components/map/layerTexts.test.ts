import { summarizeLayer } from "@/domain/map";
import { buildGrid, GRID_TIME } from "../../../tests/support/buildGrid";
import { buildLocalization } from "../../../tests/support/localization";
import { buildLegend } from "./buildLegend";
import { describeLayerSummary } from "./describeLayerSummary";

const localization = buildLocalization({
  tempUnit: "F",
  windUnit: "mph",
  rainUnit: "in",
  pressureUnit: "inHg",
});

function getSpokenSummary(layer, getValues) {
  return describeLayerSummary(layer, summarizeLayer(layer, buildGrid(getValues), GRID_TIME), localization)
    .spoken;
}

test.each([
  [
    "temperature",
    ({ lat }) => ({ tempC: lat > 37 ? -20 : 10 }),
    "From minus 4 degrees Fahrenheit to 50 degrees Fahrenheit in this area.",
  ],
  ["rain", () => ({ precipMm: 0 }), "No rain in this area."],
  ["rain", () => ({ precipMm: 2.54 }), "Up to 0.1 inches an hour, over 100 percent of the area."],
  ["rain", () => ({ precipMm: null }), "No data for this area at this time."],
  ["clouds", () => ({ cloudCoverPercent: 40 }), "Cloud covers 40 percent of this area."],
  [
    "wind",
    () => ({ windKmh: 32, windDirectionDeg: 225 }),
    "Mostly from the south-west, up to 20 miles per hour.",
  ],
  [
    "wind",
    ({ lon }) => ({ windKmh: 16, windDirectionDeg: lon < -6 ? 350 : 10 }),
    "Mostly from the north, up to 10 miles per hour.",
  ],
  [
    "wind",
    ({ lon }) => ({ windKmh: 16, windDirectionDeg: lon < -6 ? 90 : 270 }),
    "From varying directions, up to 10 miles per hour.",
  ],
  ["isobars", () => ({ pressureHPa: 1016 }), "About 30 inches of mercury across this area."],
])("the %s layer with %p is summarised as: %s", (layer, getValues, expected) => {
  expect(getSpokenSummary(layer, getValues)).toBe(expected);
});

test.each([
  ["temperature", ["0", "20", "40", "60", "80", "100"]],
  ["radar", ["0.03", "0.1", "0.3", "1"]],
  ["wind", ["10", "20", "30", "40", "50"]],
  ["isobars", ["29", "29.5", "30", "30.5"]],
])("the %s legend has round values of the user's unit", (layer, expected) => {
  expect(buildLegend(layer, 6, localization).ticks.map(({ label }) => label)).toEqual(expected);
});
