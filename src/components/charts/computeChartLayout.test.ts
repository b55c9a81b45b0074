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

test("a series of nulls has no values to draw", () => {
  expect(hasChartValues(buildChart("line", [null, null]))).toBe(false);
});
