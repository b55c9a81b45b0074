import type { AnnualAirHours } from "@/types/airQuality";
import { aggregateYear } from "./aggregateYear";

const NO_HOURS: AnnualAirHours = {
  europeanIndex: [],
  dust: [],
  pm25: [],
  pm10: [],
  o3: [],
  no2: [],
  so2: [],
  co: [],
};

function buildColumn(value: number, dayCount = 365): (number | null)[] {
  return Array(dayCount * 24).fill(value);
}

test("a mean ignores missing hours instead of counting them as zero", () => {
  const pm25 = buildColumn(12).fill(null, 0, 876);
  expect(aggregateYear(2025, { ...NO_HOURS, pm25 }).pm25).toBe(12);
});

test("a year that lacks more than a tenth of its hours has no mean and no count", () => {
  const europeanIndex = buildColumn(70).fill(null, 0, 877);
  expect(aggregateYear(2025, { ...NO_HOURS, europeanIndex })).toMatchObject({
    europeanIndex: null,
    badAirDayCount: null,
  });
});

test.each([
  [60, 0],
  [61, 1],
])("one hour with a European index of %d gives %d bad-air days", (aqi, dayCount) => {
  const europeanIndex = buildColumn(20).fill(aqi, 100, 101);
  expect(aggregateYear(2025, { ...NO_HOURS, europeanIndex }).badAirDayCount).toBe(dayCount);
});

test("bad hours from 22:00 to 02:00 count once for each of their two days", () => {
  const europeanIndex = buildColumn(20).fill(80, 22, 26);
  expect(aggregateYear(2025, { ...NO_HOURS, europeanIndex }).badAirDayCount).toBe(2);
});

test.each([
  [100, 1],
  [99, 0],
])("half a day with %d µg/m³ of dust gives %d dust-haze days", (concentration, dayCount) => {
  const dust = buildColumn(0).fill(concentration, 0, 12);
  expect(aggregateYear(2025, { ...NO_HOURS, dust }).dustHazeDayCounts[0]).toBe(dayCount);
});

test("the 60th day of a leap year counts for February", () => {
  const dust = buildColumn(0, 366).fill(80, 59 * 24, 60 * 24);
  expect(aggregateYear(2024, { ...NO_HOURS, dust }).dustHazeDayCounts.slice(0, 3)).toEqual([0, 1, 0]);
});

test("a month without dust values has no count instead of zero", () => {
  const dust = buildColumn(0).fill(null, 0, 31 * 24);
  expect(aggregateYear(2025, { ...NO_HOURS, dust }).dustHazeDayCounts.slice(0, 2)).toEqual([null, 0]);
});
