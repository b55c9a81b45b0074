import { buildNormals, buildRun, buildSeries } from "../../../tests/support/buildClimate";
import {
  computeSpellThresholds,
  findLongestSpell,
  findSpells,
  groupSpellsByYear,
  isWarmSpell,
  listAnnualSpellDays,
} from "./spells";

function listSpells(kind, everyDay, days) {
  const series = buildSeries({ everyDay, days });
  return findSpells(series, kind, computeSpellThresholds(series, kind));
}

test("three days above the 90th percentile are a heat wave, and two are not", () => {
  const days = {
    ...buildRun("2003-06-01", "2003-06-02", { tMax: 35 }),
    ...buildRun("2003-08-01", "2003-08-02", { tMax: 35 }),
    "2003-08-03": { tMax: 38 },
  };

  expect(listSpells("heatWave", { tMax: 20 }, days)).toEqual([
    { startDate: "2003-08-01", dayCount: 3, peakC: 38 },
  ]);
});

test("a cold wave peaks at its lowest low", () => {
  const days = { ...buildRun("2012-02-01", "2012-02-04", { tMin: -3 }), "2012-02-02": { tMin: -8 } };

  expect(listSpells("coldWave", { tMin: 5 }, days)).toEqual([
    { startDate: "2012-02-01", dayCount: 4, peakC: -8 },
  ]);
});

test("a missing day ends a run", () => {
  const days = { ...buildRun("2003-08-01", "2003-08-05", { tMax: 35 }), "2003-08-03": { tMax: null } };

  expect(listSpells("heatWave", { tMax: 20 }, days)).toEqual([]);
});

test("15 days below 1 mm are a dry spell, and 14 are not", () => {
  const days = {
    ...buildRun("2005-05-01", "2005-05-14", { precipMm: 0 }),
    ...buildRun("2005-07-01", "2005-07-15", { precipMm: 0.9 }),
  };

  expect(listSpells("drySpell", { precipMm: 1 }, days)).toEqual([
    { startDate: "2005-07-01", dayCount: 15, peakC: null },
  ]);
});

test("a dry spell that lasts to the end of the series counts", () => {
  expect(listSpells("drySpell", { precipMm: 0 }, {})).toMatchObject([
    { startDate: "1991-01-01", dayCount: 10_958 },
  ]);
});

test("a spell across New Year counts once, in the year in which it starts", () => {
  const spells = listSpells("coldWave", { tMin: 5 }, buildRun("1996-12-30", "1997-01-04", { tMin: -5 }));

  expect(groupSpellsByYear(spells, { startYear: 1996, endYear: 1997 })).toMatchObject([
    { year: 1996, dayCount: 6 },
    { year: 1997, dayCount: 0 },
  ]);
});

test.each([
  ["2020-01-10", false],
  ["2020-07-10", true],
])("where January is the warmest month, a heat wave from %s is a warm spell: %s", (startDate, expected) => {
  const normals = buildNormals();
  normals.tMax = normals.tMax.map((_, index) => 22 + 5 * Math.cos((2 * Math.PI * (index - 15)) / 366));

  expect(isWarmSpell({ startDate, dayCount: 3, peakC: 35 }, normals)).toBe(expected);
});

test("an incomplete year has no total of spell days, so it cannot pull the trend down", () => {
  const spellYears = groupSpellsByYear([{ startDate: "2026-07-01", dayCount: 5 }], {
    startYear: 2025,
    endYear: 2027,
  });
  const metricYears = [
    { year: 2025, value: 0 },
    { year: 2026, value: 19 },
    { year: 2027, value: null },
  ];

  expect(listAnnualSpellDays(spellYears, metricYears).map(({ value }) => value)).toEqual([0, 5, null]);
});

test("of two equally long spells the most recent is the longest", () => {
  const spells = [
    { startDate: "1953-07-01", dayCount: 9 },
    { startDate: "2003-08-01", dayCount: 9 },
  ];

  expect(findLongestSpell(spells).startDate).toBe("2003-08-01");
});
