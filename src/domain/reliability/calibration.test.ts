import fc from "fast-check";
import type { ModelForecast } from "@/types/reliability";
import { addDays } from "@/utils";
import { calibrateForecasts } from "./calibration";
import { summarizeCalibration } from "./calibrationSummary";

const getDate = (dayIndex: number) => addDays("2027-01-01", dayIndex);

function buildForecasts(dayCount: number, values: Partial<ModelForecast>): ModelForecast[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    targetDate: getDate(index),
    leadDays: 1,
    isBackfilled: false,
    tMax: [20],
    tMin: [10],
    ...values,
  }));
}

function buildObservations(dayCount: number, getHigh: (dayIndex: number) => number = () => 20) {
  return new Map(
    Array.from({ length: dayCount }, (_, index) => [getDate(index), { tMax: getHigh(index), tMin: 10 }]),
  );
}

describe("calibrateForecasts", () => {
  test("no observation dated on or after the issue date changes a prediction", () => {
    const temperature = fc.option(fc.integer({ min: -20, max: 40 }), { freq: 20 });
    const models = fc.array(temperature, { minLength: 3, maxLength: 3 });
    const buildDays = <T>(day: fc.Arbitrary<T>) =>
      fc.array(fc.option(day, { freq: 20 }), { minLength: 40, maxLength: 40 });
    const observedDays = buildDays(fc.record({ tMax: temperature, tMin: temperature }));
    const scenario = fc.record({
      forecastDays: buildDays(fc.record({ tMax: models, tMin: models })),
      leads: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 3 }),
      observed: observedDays,
      otherObserved: observedDays,
      cutoffIndex: fc.integer({ min: 0, max: 39 }),
    });

    fc.assert(
      fc.property(scenario, ({ forecastDays, leads, observed, otherObserved, cutoffIndex }) => {
        const forecasts = forecastDays.flatMap((day, index) =>
          day
            ? leads.map((leadDays) => ({ ...day, targetDate: getDate(index), leadDays, isBackfilled: false }))
            : [],
        );
        const predictUpToCutoff = (days: typeof observed) =>
          calibrateForecasts(
            forecasts,
            new Map(days.flatMap((day, index) => (day ? [[getDate(index), day]] : []))),
          ).filter(
            ({ forecast }) => addDays(forecast.targetDate, -forecast.leadDays) <= getDate(cutoffIndex),
          );
        const changedFromCutoff = [...observed.slice(0, cutoffIndex), ...otherObserved.slice(cutoffIndex)];

        expect(predictUpToCutoff(changedFromCutoff)).toEqual(predictUpToCutoff(observed));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test("the observation of the day before the issue date is used", () => {
    const predictions = calibrateForecasts(
      buildForecasts(5, { leadDays: 3, tMax: [30] }),
      buildObservations(1),
    );

    expect(predictions.map((row) => row.tMax?.value)).toEqual([30, 30, 30, 30, 29.5]);
  });

  test("a constant error of 3 degrees is removed", () => {
    const predictions = calibrateForecasts(buildForecasts(120, { tMax: [23] }), buildObservations(120));

    expect(predictions.at(-1)?.tMax?.value).toBeCloseTo(20, 1);
  });

  test("an exact model outweighs one that alternates between 5 degrees too high and too low", () => {
    const forecasts = buildForecasts(90, {}).map((row, index) => ({
      ...row,
      tMax: [index % 2 ? 25 : 15, 20],
    }));

    expect(calibrateForecasts(forecasts, buildObservations(90)).at(-1)?.tMax?.value).toBeCloseTo(20, 1);
  });

  test("a model beyond its horizon is left out of the blend", () => {
    const [prediction] = calibrateForecasts(
      buildForecasts(1, { tMax: [20, null, 22], tMin: [null] }),
      new Map(),
    );

    expect(prediction).toMatchObject({ tMax: { value: 21 }, tMin: null });
  });

  test("the interval appears with the 14th out-of-sample error", () => {
    const predictLast = (observedDayCount: number) =>
      calibrateForecasts(buildForecasts(20, {}), buildObservations(observedDayCount)).at(-1)?.tMax;

    expect(predictLast(13)).toMatchObject({ lower: null, upper: null });
    expect(predictLast(14)).toMatchObject({ lower: expect.closeTo(20), upper: expect.closeTo(20) });
  });

  test("with 19 errors the bounds are the 2nd and the 18th", () => {
    const observations = buildObservations(19, (index) => 20 + ((index * 7) % 19) - 9);
    const predictions = calibrateForecasts(buildForecasts(21, {}), observations).map((row) => row.tMax!);
    const residuals = [...observations.values()]
      .map(({ tMax }, index) => tMax - predictions[index].value)
      .sort((a, b) => a - b);

    const { value, lower, upper } = predictions[20];

    expect([lower, upper]).toEqual([
      expect.closeTo(value + residuals[1]),
      expect.closeTo(value + residuals[17]),
    ]);
  });
});

describe("summarizeCalibration", () => {
  const today = getDate(30);
  const observations = buildObservations(30);
  const summarizeForecasts = (forecasts: ModelForecast[]) =>
    summarizeCalibration(calibrateForecasts(forecasts, observations), observations, today);

  test("only the variable that was closer than the provider is shown", () => {
    const calibration = summarizeForecasts(buildForecasts(32, { tMax: [23, 20], tMin: [10, 14] }));

    expect(calibration?.days).toEqual([{ date: getDate(31), tMax: expect.any(Object), tMin: null }]);
    expect(calibration?.providerErrorC).toBe(3);
  });

  test("nothing is shown while the provider is closer", () => {
    expect(summarizeForecasts(buildForecasts(32, { tMax: [20, 24], tMin: [10, 14] }))).toBeNull();
  });

  test("a date uses its most recent forecast", () => {
    const olderForecasts = buildForecasts(32, { leadDays: 2, tMax: [23] });
    olderForecasts[31].tMax = [40];

    const calibration = summarizeForecasts([
      ...olderForecasts,
      ...buildForecasts(32, { leadDays: 1, tMax: [23] }),
    ]);

    expect(calibration?.days[0].tMax?.value).toBeLessThan(23);
  });
});
