import { listDayOutlooks, summarizeWeek } from "@/domain/forecast";
import { buildForecast } from "../../../tests/support/buildForecast";
import { buildLocalization } from "../../../tests/support/localization";
import { describeWeekDetails, describeWeekRain } from "./describeWeek";

const localization = buildLocalization();

/** Summarises the week at 14:20 on Saturday 9 January. Each date's rain falls at 09:00. */
function buildWeek(amountsByDateMm) {
  const forecast = buildForecast({
    dayCount: 9,
    getHour: (hour, date) =>
      hour === 9 && amountsByDateMm[date] ? { weatherCode: 61, precipMm: amountsByDateMm[date] } : {},
    getDay: (date) => ({ precipMm: amountsByDateMm[date] ?? 0, tMax: 18 }),
  });
  return summarizeWeek(listDayOutlooks(forecast, Date.parse("2027-01-09T14:20+01:00")));
}

test("rain that ended this morning is not announced", () => {
  expect(describeWeekRain(buildWeek({ "2027-01-09": 8 }), false, localization)).toBe(
    "Little or no rain for a week",
  );
});

test.each([
  [false, "Rain expected tomorrow"],
  [true, "Rain expected on Sunday"],
])("with isTomorrowAmbiguous %s, tomorrow's rain is “%s”", (isTomorrowAmbiguous, expectedText) => {
  expect(describeWeekRain(buildWeek({ "2027-01-10": 8 }), isTomorrowAmbiguous, localization)).toBe(
    expectedText,
  );
});

test("a wetter day after the first wet one is named", () => {
  expect(describeWeekDetails(buildWeek({ "2027-01-10": 1, "2027-01-11": 16 }), localization).text).toBe(
    "Another 16\u00a0mm on Monday. Highs stay near 18° all week.",
  );
});

test("the first wet day is not named again when it is the wettest", () => {
  expect(describeWeekDetails(buildWeek({ "2027-01-10": 16, "2027-01-11": 1 }), localization).text).toBe(
    "Highs stay near 18° all week.",
  );
});
