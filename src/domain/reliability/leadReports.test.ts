import type { ForecastSnapshot, TrackRecord } from "@/types/reliability";
import { listDates } from "@/utils";
import {
  buildReanalysisDay,
  buildSnapshot,
  buildStationDay,
  SEVILLA_AIRPORT,
} from "../../../tests/support/trackRecord";
import { buildLeadReport, countSamples, rateLead, summarizeScores } from "./leadReports";
import { countRainOutcomes } from "./rainScore";
import { getBiasDirection } from "./temperatureScores";

const DATES = listDates("2027-01-01", "2027-01-31");

/** The station measured 8 to 18 °C each day. Each list holds one lead's snapshots of consecutive dates. */
function buildRecord(...leads: Partial<ForecastSnapshot>[][]): TrackRecord {
  return {
    station: SEVILLA_AIRPORT,
    snapshots: leads.flatMap((rows, leadIndex) =>
      rows.map((row, index) => buildSnapshot(DATES[index], { leadDays: leadIndex + 1, ...row })),
    ),
    observations: DATES.map((date) => buildStationDay(date)),
  };
}

const repeatRow = (count: number, row: Partial<ForecastSnapshot> = {}) =>
  Array.from({ length: count }, () => row);

describe("temperature scores", () => {
  test("errors of opposite sign cancel in the bias but not in the typical error", () => {
    const record = buildRecord([...repeatRow(4, { tMax: 19 }), ...repeatRow(4, { tMax: 15 })]);

    expect(buildLeadReport(record, 1).score.tMax).toEqual({ typicalErrorC: 2, biasC: -1 });
  });

  test("a lead is scored from 7 samples", () => {
    const [first, second] = summarizeScores(buildRecord(repeatRow(7), repeatRow(6))).leads;

    expect(first).toMatchObject({ sampleCount: 7, tMax: { typicalErrorC: 0 } });
    expect(second).toMatchObject({ sampleCount: 6, tMax: null });
  });

  test("a null high is no sample, but a high of 0 is", () => {
    const record = buildRecord([{ tMax: 10 }, { tMax: 0 }, { tMax: null }]);

    expect(buildLeadReport(record, 1).samples.tMax.map((sample) => sample.forecastC)).toEqual([10, 0]);
  });

  test("neither ERA5 nor another station fills a day that the reference station lacks", () => {
    const observations = [
      buildStationDay(DATES[0]),
      buildReanalysisDay(DATES[1]),
      buildStationDay(DATES[2], { stationId: "LEMO" }),
    ];

    expect(buildLeadReport({ ...buildRecord(repeatRow(3)), observations }, 1).score.sampleCount).toBe(1);
  });

  test("without a reference station only ERA5 is used", () => {
    const observations = [
      buildStationDay(DATES[0], { tMax: 18 }),
      buildReanalysisDay(DATES[0], { tMax: 16.5 }),
    ];

    const { samples } = buildLeadReport({ ...buildRecord(repeatRow(1)), station: null, observations }, 1);

    expect(samples.tMax.map((sample) => sample.observedC)).toEqual([16.5]);
  });

  test("saved and backfilled forecasts are counted separately", () => {
    const record = buildRecord([{}, { isBackfilled: true }], repeatRow(3, { isBackfilled: true }));

    expect(countSamples([buildLeadReport(record, 1), buildLeadReport(record, 2)])).toEqual({
      dayCount: 3,
      savedCount: 1,
      backfilledCount: 4,
    });
  });

  test.each([
    [-0.3, "tooLow"],
    [0.2, "none"],
    [0.3, "tooHigh"],
  ])("a bias of %d is %s", (biasC, expected) => {
    expect(getBiasDirection(biasC)).toBe(expected);
  });
});

describe("verdict", () => {
  test("the forecast is good up to the lead before the first typical error above 2 degrees", () => {
    const record = buildRecord(
      repeatRow(7),
      repeatRow(7, { tMax: 20 }),
      repeatRow(7, { tMin: 10.1 }),
      repeatRow(7),
    );

    expect(summarizeScores(record).verdict).toMatchObject({ goodLeadDays: 2, isLowerBound: false });
  });

  test("it is a lower bound while the longer leads are not scored", () => {
    expect(summarizeScores(buildRecord(repeatRow(7), repeatRow(6))).verdict).toMatchObject({
      goodLeadDays: 1,
      isLowerBound: true,
    });
  });

  test("every scored lead after the first poor one is rated poor", () => {
    const record = buildRecord(repeatRow(7), repeatRow(7, { tMax: 21 }), repeatRow(7), repeatRow(6));

    const { leads, verdict } = summarizeScores(record);

    expect(leads.map((lead) => verdict && rateLead(lead, verdict))).toEqual([
      "good",
      "poor",
      "poor",
      "unscored",
      "unscored",
      "unscored",
      "unscored",
    ]);
  });

  test("an error of exactly 2 degrees is a hit, and one of 2.1 is not", () => {
    const observations = DATES.map((date) => buildStationDay(date, { tMax: 15.1 }));
    const record = { ...buildRecord([...repeatRow(6, { tMax: 17.1 }), { tMax: 17.2 }]), observations };

    expect(summarizeScores(record).verdict).toMatchObject({ hitCount: 6, sampleCount: 7 });
  });
});

describe("rain score", () => {
  function scoreDays(forecasts: Partial<ForecastSnapshot>[], observedMm: number[]) {
    const observations = observedMm.map((precipMm, index) => buildReanalysisDay(DATES[index], { precipMm }));
    return buildLeadReport({ ...buildRecord(forecasts), observations }, 1).rain;
  }

  test("a hit is a day with at least 1 mm among those forecast at 50% or more", () => {
    const forecasts = [...repeatRow(7, { precipProb: 50 }), { precipProb: 49 }];

    expect(scoreDays(forecasts, [1, 5, 12, 0.9, 0, 0, 0, 3])).toEqual({
      basis: "probability",
      sampleCount: 8,
      forecastCount: 7,
      hitCount: 3,
      unforecastCount: 1,
    });
  });

  test("each day counts towards one of the four outcomes", () => {
    const forecasts = [...repeatRow(3, { precipMm: 4 }), ...repeatRow(7, { precipMm: 0 })];

    expect(countRainOutcomes(scoreDays(forecasts, [4, 0, 0, 2, 2, 2, 0, 0, 0, 0]))).toEqual({
      hit: 1,
      falseAlarm: 2,
      miss: 3,
      correctNegative: 4,
    });
  });

  test("with 6 likely days the forecast amount is used", () => {
    const forecasts = [...repeatRow(6, { precipProb: 90, precipMm: 0.9 }), { precipProb: null, precipMm: 1 }];

    expect(scoreDays(forecasts, [0, 0, 0, 0, 0, 0, 2])).toMatchObject({
      basis: "amount",
      forecastCount: 1,
      hitCount: 1,
    });
  });

  test("rain on a day with a null probability is not unforecast", () => {
    const forecasts = [...repeatRow(7, { precipProb: 80 }), { precipProb: null }];

    expect(scoreDays(forecasts, [0, 0, 0, 0, 0, 0, 0, 9])).toMatchObject({
      sampleCount: 7,
      unforecastCount: 0,
    });
  });
});
