import { computeChartLayout, hasChartValues } from "./computeChartLayout";

function buildChart(kind, values, overrides = {}) {
  return {
    series: [{ kind, values }],
    xTicks: [],
    formatYTick: (value) => String(Math.round(value)),
    ...overrides,
  };
}

function listYLabels(chart) {
  return computeChartLayout(chart, 300, 1).yTicks.map((tick) => tick.label);
}

function listXLabels(labels, emphasizedLabel) {
  const xTicks = labels.map((label, index) => ({ index, label, isEmphasized: label === emphasizedLabel }));
  const chart = buildChart("line", Array(labels.length).fill(1), { xTicks, formatYTick: undefined });
  return computeChartLayout(chart, 300, 1).xTicks.map((tick) => tick.label);
}

test("value ticks are round numbers, and a null does not pull the axis to zero", () => {
  expect(listYLabels(buildChart("line", [10.3, 29.1, null]))).toEqual(["10", "15", "20", "25", "30"]);
});

test("bars start at zero", () => {
  expect(listYLabels(buildChart("bars", [30, 40]))[0]).toBe("0");
});

test("a narrow range has no repeated labels", () => {
  expect(listYLabels(buildChart("line", [10, 11]))).toEqual(["10", "11"]);
});

test("of two overlapping labels, the emphasised one stays", () => {
  const xTicks = [
    { index: 24, label: "12" },
    { index: 25, label: "Now", isEmphasized: true },
  ];

  const layout = computeChartLayout(buildChart("line", Array(49).fill(1), { xTicks }), 300, 1);

  expect(layout.xTicks.map((tick) => tick.label)).toEqual(["Now"]);
});

test("labels that do not all fit are kept at equal intervals", () => {
  const labels = ["Janv.", "Févr.", "Mars", "Avr.", "Mai", "Juin", "Juil.", "Août", "Sept."];

  expect(listXLabels(labels)).toEqual(["Janv.", "Mars", "Mai", "Juil.", "Sept."]);
});

test("the intervals are counted from the emphasised label", () => {
  const labels = ["6 January", "7 January", "8 January", "Today", "10 January", "11 January", "12 January"];

  expect(listXLabels(labels, "Today")).toEqual(["7 January", "Today", "11 January"]);
});

test("the marker's label replaces the label that it overlaps", () => {
  const xTicks = [6, 24, 42].map((index) => ({ index, label: String(index) }));
  const chart = buildChart("line", Array(49).fill(1), { xTicks, marker: { index: 25, label: "Now" } });

  const layout = computeChartLayout(chart, 300, 1);

  expect(layout.xTicks.map((tick) => tick.label)).toEqual(["6", "Now", "42"]);
});

test("a series of nulls has no values to draw", () => {
  expect(hasChartValues(buildChart("line", [null, null]))).toBe(false);
});
