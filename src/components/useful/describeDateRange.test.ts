import { buildLocalization } from "../../../tests/support/localization";
import { describeDateRange } from "./describeDateRange";

test.each([
  ["en", "24–30\u00a0May"],
  ["de", "24.–30.\u00a0Mai"],
])("a range within a month names the month once in %s", (language, expectedText) => {
  const range = { startDate: "2027-05-24", endDate: "2027-05-30" };

  expect(describeDateRange(range, buildLocalization({ language })).text).toBe(expectedText);
});

test("a range across two months names both", () => {
  const range = { startDate: "2026-12-28", endDate: "2027-01-03" };

  expect(describeDateRange(range, buildLocalization()).text).toBe("28\u00a0Dec – 3\u00a0Jan");
});

test("a range across years gives both years in the style that has a year", () => {
  const range = { startDate: "1997-08-19", endDate: "2000-06-24" };

  expect(describeDateRange(range, buildLocalization(), "dateShort").spoken).toBe(
    "19 August 1997 to 24 June 2000",
  );
});
