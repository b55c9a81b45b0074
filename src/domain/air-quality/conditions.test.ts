import { buildAirHours } from "../../../tests/support/buildAirQuality";
import { getAirConditions } from "./conditions";

const NOON = "2027-01-09T12:00Z";
const NOW = Date.parse("2027-01-09T12:20Z");

test("the conditions are those of the hour that contains the present", () => {
  const hours = buildAirHours("2027-01-09T11:00Z", [
    { europeanIndex: 10 },
    { europeanIndex: 65 },
    { europeanIndex: 30 },
  ]);
  expect(getAirConditions(hours, "europeanIndex", NOW)).toMatchObject({
    overall: { aqi: 65, category: "poor" },
    advice: "caution",
  });
});

test("the scale decides the overall category when the indices disagree", () => {
  const hours = buildAirHours(NOON, [{ europeanIndex: 65, usIndex: 40 }]);
  expect(getAirConditions(hours, "usIndex", NOW)?.overall.category).toBe("good");
});

test("a null index gives no conditions instead of good air", () => {
  const hours = buildAirHours(NOON, [{ europeanIndex: null, usIndex: 40 }]);
  expect(getAirConditions(hours, "europeanIndex", NOW)).toBeNull();
});

test("the dominant pollutant has the highest index, not the highest concentration", () => {
  const hours = buildAirHours(NOON, [{ europeanIndex: 49, pm25: 30, o3: 80 }]);
  expect(getAirConditions(hours, "europeanIndex", NOW)?.dominantPollutant).toBe("pm25");
});

test("carbon monoxide never dominates the European index", () => {
  const hours = buildAirHours(NOON, [{ europeanIndex: 8, pm25: 2, co: 9000 }]);
  expect(getAirConditions(hours, "europeanIndex", NOW)?.dominantPollutant).toBe("pm25");
});

test("the dominant pollutant has the overall band when the provider rounds differently", () => {
  const hours = buildAirHours(NOON, [{ usIndex: 50, pm25: 9.1 }]);
  expect(getAirConditions(hours, "usIndex", NOW)?.pollutants[0].rating?.category).toBe("good");
});

test("the US scale rates the mean of the last 24 hours of particles", () => {
  const hours = buildAirHours("2027-01-08T12:00Z", [
    { pm25: 900 },
    ...Array(23).fill({ pm25: 4 }),
    { pm25: 52, usIndex: 33 },
  ]);
  expect(getAirConditions(hours, "usIndex", NOW)?.pollutants[0]).toMatchObject({
    pollutant: "pm25",
    concentration: 6,
  });
});

test("a missing pollutant has no band", () => {
  const hours = buildAirHours(NOON, [{ europeanIndex: 26, pm25: 8, so2: null }]);
  expect(getAirConditions(hours, "europeanIndex", NOW)?.pollutants).toContainEqual({
    pollutant: "so2",
    concentration: null,
    rating: null,
  });
});
