import { layoutLabels } from "./layoutLabels";

const FONT_SIZE = 12;
const CHART_RADIUS = 150;

test("of three labels at one point, the first goes below, the second above and the third is left out", () => {
  const markers = ["Jupiter", "Mars", "Regulus"].map((text) => ({
    x: 0,
    y: 0,
    radius: 5,
    isPoint: true,
    text,
  }));

  const labels = layoutLabels(markers, FONT_SIZE, CHART_RADIUS);

  expect(labels.map(({ marker, y }) => [marker.text, Math.sign(y)])).toEqual([
    ["Jupiter", 1],
    ["Mars", -1],
  ]);
});

test("a label at the edge moves inside the chart", () => {
  const [label] = layoutLabels(
    [{ x: CHART_RADIUS, y: 0, radius: 5, isPoint: true, text: "Saturn" }],
    FONT_SIZE,
    CHART_RADIUS,
  );

  expect(label.x + label.halfWidth).toBeCloseTo(CHART_RADIUS);
});

test("a label moves further out when bodies block it both above and below", () => {
  const markers = [
    { x: 0, y: 0, text: "Jupiter" },
    { x: -10, y: -4, text: "Mars" },
    { x: -30, y: 16, text: "Moon" },
  ].map((marker) => ({ ...marker, radius: 9, isPoint: true }));

  expect(layoutLabels(markers, FONT_SIZE, CHART_RADIUS)[0].marker.text).toBe("Jupiter");
});
