import { listDates } from "@/utils";
import { buildNormals, buildSeries } from "../../../tests/support/buildClimate";
import { computeDateRecords } from "./records";
import { compareWithNormal, computeModelOffset, findPossibleRecords } from "./summary";

function buildSummary({ normal = {}, modelOffset = { tMax: 0, tMin: 0 }, series = null }) {
  return { normals: buildNormals(normal), modelOffset, records: series && computeDateRecords(series) };
}

function buildDays(endDate, values) {
  return listDates("2027-01-01", endDate).map((date) => ({ date, ...values }));
}

test("the anomaly excludes the model offset, and the normal shown includes it", () => {
  const summary = buildSummary({ normal: { tMax: 16, tMin: 6 }, modelOffset: { tMax: 2, tMin: 0 } });

  const comparison = compareWithNormal(summary, { date: "2027-01-09", tMax: 20, tMin: 10 });

  expect(comparison).toMatchObject({ forecastMeanC: 15, normalMeanC: 12, normalTMax: 18, anomalyC: 3 });
});

test("a forecast without a low has no anomaly", () => {
  expect(compareWithNormal(buildSummary({}), { date: "2027-01-09", tMax: 20, tMin: null })).toBeNull();
});

test("a record belongs to its month and day, not to its ordinal day", () => {
  const days = { "1984-12-28": { tMax: 17 }, "1999-12-29": { tMax: 12 } };
  const summary = buildSummary({ series: buildSeries({ startYear: 1984, everyDay: { tMax: 5 }, days }) });

  const records = findPossibleRecords(summary, { date: "2026-12-29", tMax: 13, tMin: 4 });

  expect(records).toMatchObject([{ kind: "hottest", forecastC: 13, recordC: 12, recordYear: 1999 }]);
});

test.each([
  { tMax: 31.1, tMin: 9, expectedKinds: [] },
  { tMax: 31.2, tMin: 9, expectedKinds: ["hottest"] },
  { tMax: 25, tMin: 8.9, expectedKinds: ["coldest"] },
])(
  "a forecast of $tMax and $tMin must pass the record plus the model offset",
  ({ tMax, tMin, expectedKinds }) => {
    const series = buildSeries({ everyDay: { tMax: 30, tMin: 10 } });
    const summary = buildSummary({ series, modelOffset: { tMax: 1.1, tMin: -1 } });

    const records = findPossibleRecords(summary, { date: "2027-01-09", tMax, tMin });

    expect(records.map(({ kind }) => kind)).toEqual(expectedKinds);
  },
);

test("no record is possible before the history is complete", () => {
  expect(
    findPossibleRecords(buildSummary({ series: null }), { date: "2027-01-09", tMax: 60, tMin: -60 }),
  ).toEqual([]);
});

test("the model offset is the mean difference over the days that the reanalysis has", () => {
  const modelDays = buildDays("2027-01-20", { tMax: 21.5, tMin: 9 });
  const reanalysisDays = buildDays("2027-01-20", { tMax: 20, tMin: 10 }).fill({ tMax: null, tMin: null }, 14);

  expect(computeModelOffset(modelDays, reanalysisDays)).toEqual({ tMax: 1.5, tMin: -1 });
});

test("13 shared days give no model offset", () => {
  const days = buildDays("2027-01-13", { tMax: 20, tMin: 10 });

  expect(computeModelOffset(days, days)).toBeNull();
});
