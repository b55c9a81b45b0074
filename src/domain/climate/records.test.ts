import { buildSeries } from "../../../tests/support/buildClimate";
import { computeDateRecords, getAllTimeRecords, getRecordsOfDate } from "./records";

test("a tie for one calendar day goes to the most recent year", () => {
  const days = { "1995-07-15": { tMax: 40 }, "2012-07-15": { tMax: 40 } };

  const records = computeDateRecords(buildSeries({ everyDay: { tMax: 20 }, days }));

  expect(getRecordsOfDate(records, "2027-07-15").hottest).toEqual({ date: "2012-07-15", value: 40 });
});

test("an all-time tie goes to the most recent date, although it is earlier in the year", () => {
  const days = { "1995-12-20": { tMin: -9 }, "2012-02-03": { tMin: -9 } };

  const records = computeDateRecords(buildSeries({ everyDay: { tMin: 5 }, days }));

  expect(getAllTimeRecords(records).coldest).toEqual({ date: "2012-02-03", value: -9 });
});

test("a missing low is not a record of zero", () => {
  const records = computeDateRecords(
    buildSeries({ everyDay: { tMin: 22 }, days: { "2020-12-31": { tMin: null } } }),
  );

  expect(getAllTimeRecords(records).coldest).toEqual({ date: "2020-12-30", value: 22 });
});

test("29 February has records of its own", () => {
  const days = { "2001-02-28": { tMax: 30 }, "2001-03-01": { tMax: 30 }, "1996-02-29": { tMax: 21 } };

  const records = computeDateRecords(buildSeries({ everyDay: { tMax: 20 }, days }));

  expect(getRecordsOfDate(records, "2028-02-29").hottest).toEqual({ date: "1996-02-29", value: 21 });
});

test("later years replace only the known records that they reach", () => {
  const known = computeDateRecords(buildSeries({ everyDay: { tMax: 20 } }));
  const days = { "2021-06-02": { tMax: 25 } };

  const records = computeDateRecords(
    buildSeries({ startYear: 2021, endDate: "2021-12-31", everyDay: { tMax: 15 }, days }),
    known,
  );

  expect(getRecordsOfDate(records, "2027-06-01").hottest).toEqual({ date: "2020-06-01", value: 20 });
  expect(getRecordsOfDate(records, "2027-06-02").hottest).toEqual({ date: "2021-06-02", value: 25 });
});
