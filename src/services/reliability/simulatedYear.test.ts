import { mean, sum } from "d3-array";
import type { IsoDate, Site } from "@/types";
import { addDays, listDates } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { createTestEnvironment, restartServices } from "../../../tests/support/environment";
import {
  ERA5_DELAY_DAYS,
  getActualDay,
  getArchivedForecast,
  getLiveForecast,
  installScriptedWeather,
  isStationOutage,
} from "../../../tests/support/scriptedWeather";
import { loadReliabilityReport, reliabilitySummaryTable } from ".";

const LEADS = [1, 2, 3, 4, 5, 6, 7];
const LAST_DATE = "2027-12-31";
const YEAR_DATES = listDates("2027-01-01", LAST_DATE);

/** Longer than the backfill, so some days at home stay unscored. */
const TRIP_DATES = listDates("2027-07-10", "2027-08-20");

/** DST starts on 28 March, inside a gap. It ends on 31 October, between days of use. */
const MISSED_DATES = [
  ...listDates("2027-03-25", "2027-03-31"),
  ...YEAR_DATES.filter((date) => date.endsWith("7")),
];

const HOME_DATES = new Set(
  YEAR_DATES.filter((date) => !TRIP_DATES.includes(date) && !MISSED_DATES.includes(date)),
);

const environment = createTestEnvironment({ time: "2027-01-01T08:00Z" });
let homeSite: Site;
let tripSite: Site;

async function openApp(time: string, cityName: string) {
  environment.clock.setTime(time);
  environment.adapters.location.position = getCity(cityName);
  const { currentLocation, places, forecast, reliability } = environment.services;
  await currentLocation.updateCurrentLocation();
  const { site } = (await places.getSelectedPlace())!;
  await forecast.refreshForecast(site, {});
  await reliability.saveSnapshots(site, {});
  await reliability.refreshReliability(site, {});
  return site;
}

/** The samples that the rules allow, derived from the calendar above alone. */
function listExpectedSamples(leadDays: number, startDate = "2026-12-01") {
  const wasHomeWithin = (date: IsoDate, dayCount: number) =>
    listDates(addDays(date, 1), addDays(date, dayCount)).some((laterDate) => HOME_DATES.has(laterDate));
  // In the morning the provider's 30 days of reports hold 29 complete dates.
  return listDates(startDate, LAST_DATE)
    .filter((date) => wasHomeWithin(date, 29) && !isStationOutage(date))
    .map((date) => {
      const isSaved = HOME_DATES.has(addDays(date, -leadDays));
      const forecast = isSaved ? getLiveForecast(date, leadDays) : getArchivedForecast(date, leadDays);
      const actual = getActualDay(date);
      return {
        date,
        isSaved,
        highErrorC: forecast.tMax - actual.tMax,
        lowErrorC: forecast.tMin - actual.tMin,
      };
    });
}

function computeExpectedScore(leadDays: number, startDate?: IsoDate) {
  const samples = listExpectedSamples(leadDays, startDate);
  const scoreErrors = (errors: number[]) => ({
    typicalErrorC: expect.closeTo(mean(errors, Math.abs)!, 9),
    biasC: expect.closeTo(mean(errors)!, 9),
  });
  return {
    leadDays,
    sampleCount: samples.length,
    tMax: scoreErrors(samples.map((sample) => sample.highErrorC)),
    tMin: scoreErrors(samples.map((sample) => sample.lowErrorC)),
  };
}

const loadWholeReport = (site: Site) => loadReliabilityReport(environment.services.store, site.id);
const readSummary = () =>
  environment.services.store.read(reliabilitySummaryTable.getRef({ siteId: homeSite.id }));

beforeAll(async () => {
  installScriptedWeather(environment.mockServer);
  await environment.services.currentLocation.enableCurrentLocation();
  for (const date of YEAR_DATES) {
    if (date.endsWith("5")) restartServices(environment);
    if (HOME_DATES.has(date)) {
      homeSite = await openApp(`${date}T08:00Z`, "Sevilla");
      if (date.endsWith("2")) await openApp(`${date}T18:00Z`, "Sevilla");
    } else if (TRIP_DATES.includes(date) && date.endsWith("0")) {
      tripSite = await openApp(`${date}T08:00Z`, "Tokyo");
    }
  }
}, 120_000);

test("the year's error and bias by lead match an independent calculation", async () => {
  const { leads } = await loadWholeReport(homeSite);

  expect(leads.map((lead) => lead.score)).toEqual(LEADS.map((leadDays) => computeExpectedScore(leadDays)));
});

test("the stored summary holds the scores of the last 30 days", async () => {
  expect((await readSummary())?.leads).toEqual(
    LEADS.map((leadDays) => computeExpectedScore(leadDays, "2027-12-01")),
  );
});

test("the share of next-day highs within 2 degrees matches", async () => {
  const samples = listExpectedSamples(1);

  expect((await loadWholeReport(homeSite)).verdict).toMatchObject({
    hitCount: samples.filter((sample) => Math.abs(sample.highErrorC) <= 2).length,
    sampleCount: samples.length,
  });
});

test("forecasts of days of use count as saved, and the others as backfilled", async () => {
  const samples = LEADS.flatMap((leadDays) => listExpectedSamples(leadDays));

  expect((await loadWholeReport(homeSite)).counts).toEqual({
    dayCount: samples.length / LEADS.length,
    savedCount: samples.filter((sample) => sample.isSaved).length,
    backfilledCount: samples.filter((sample) => !sample.isSaved).length,
  });
});

test("the next-day rain counts match, the days before the trip included", async () => {
  const days = [...HOME_DATES]
    .map((issueDate) => addDays(issueDate, 1))
    .filter((date) => date <= addDays(LAST_DATE, -ERA5_DELAY_DAYS))
    .map((date) => ({
      isLikely: getLiveForecast(date, 1).precipProb! >= 50,
      isWet: getActualDay(date).precipMm >= 1,
    }));

  expect((await loadWholeReport(homeSite)).leads[0].rain).toEqual({
    basis: "probability",
    sampleCount: days.length,
    forecastCount: days.filter((day) => day.isLikely).length,
    hitCount: days.filter((day) => day.isLikely && day.isWet).length,
    unforecastCount: days.filter((day) => !day.isLikely && day.isWet).length,
  });
});

test("tomorrow's calibrated high is the forecast minus the weighted error of the last 90 days", async () => {
  const newestFirst = listExpectedSamples(1, addDays(LAST_DATE, -90)).reverse();
  const biasC = sum(newestFirst, (sample, index) => 0.05 * 0.95 ** index * sample.highErrorC);

  const [tomorrow] = (await readSummary())!.calibration!.days;

  expect(tomorrow.tMax?.value).toBeCloseTo(getLiveForecast("2028-01-01", 1).tMax - biasC, 2);
});

test("the trip has its own station and record", async () => {
  const { station, counts } = await loadWholeReport(tripSite);

  expect(station?.name).toBe("Tokyo Airport");
  expect(counts.dayCount).toBe(listDates(addDays("2027-07-10", -29), "2027-08-19").length);
});
