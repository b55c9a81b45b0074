import { parseVerificationCsv } from "./parseVerificationCsv";

const HEADER = "targetDate,leadDays,model,forecastMaxC,forecastMinC,observedMaxC,observedMinC";
const ROW = "2027-01-01,1,best_match,10.5,-2,11,0";

test("the models of one date and lead form one forecast, with best_match first", () => {
  const { forecasts, observations } = parseVerificationCsv(
    [HEADER, "2027-01-01,1,arome,12,,11,0", ROW].join("\n"),
  );

  expect(forecasts).toMatchObject([
    { targetDate: "2027-01-01", leadDays: 1, tMax: [10.5, 12], tMin: [-2, null] },
  ]);
  expect(observations).toEqual(new Map([["2027-01-01", { tMax: 11, tMin: 0 }]]));
});

test.each([
  ["CRLF and empty rows", `${HEADER}\r\n\r\n${ROW}\r\n,,,,,,\r\n`],
  ["spaces and upper case", `${HEADER}\n${ROW}`.toUpperCase().replaceAll(",", " , ")],
  ["semicolons and decimal commas", `${HEADER}\n${ROW}`.replaceAll(",", ";").replaceAll(".", ",")],
  ["a quoted header and semicolons", `${HEADER.replace(/\w+/g, '"$&"')}\n${ROW}`.replaceAll(",", ";")],
  ["a title row", `London\n${HEADER}\n${ROW}`],
  ["an extra first column", `note,${HEADER}\n"cold, clear",${ROW}`],
])("a file with %s gives the same data", (_, text) => {
  expect(parseVerificationCsv(text)).toEqual(parseVerificationCsv(`${HEADER}\n${ROW}`));
});

test.each([
  [
    "01/02/2027,1,gfs,10,2,11,0",
    'row 3: targetDate must be a date such as 2026-07-31, received "01/02/2027"',
  ],
  ["2027-01-02,8,gfs,10,2,11,0", 'row 3: leadDays must be a whole number from 1 to 7, received "8"'],
  [
    "2027-01-02,1,gfs,n/a,2,11,0",
    'row 3: forecastMaxC must be a number such as -3.5, or empty, received "n/a"',
  ],
  ["2027-01-02,1,gfs,10,2,-999,0", 'row 3: observedMaxC must be from -90 to 60 °C, received "-999"'],
  ["2027-01-02,1,gfs,10,5,2,11,0", "row 3 has 8 cells, but the header has 7"],
  ["2027-01-01,2,gfs,10,2,12,0", "row 3: the observation of 2027-01-01 differs from an earlier row's"],
  ["2027-01-02,1,**gfs**,10,2,11,0", 'row 3: model must be a name such as best_match, received "**gfs**"'],
  [ROW, "row 3 repeats the targetDate, leadDays and model of row 2"],
])("the row %s is rejected with its cause", (row, expectedMessage) => {
  expect(() => parseVerificationCsv([HEADER, ROW, row].join("\n"))).toThrow(expectedMessage);
});
