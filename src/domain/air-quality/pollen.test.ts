import { buildAirHours } from "../../../tests/support/buildAirQuality";
import { summarizePollen } from "./pollen";

const NOON = "2027-05-06T12:00Z";
const NOW = Date.parse(NOON);

test("the same count gives a different level for each plant", () => {
  const hours = buildAirHours(NOON, [
    { alder: 45, birch: 45, grass: 45, mugwort: 45, olive: 45, ragweed: 45 },
  ]);
  const levels = summarizePollen(hours, NOW, "UTC")?.readings.map(({ level }) => level);
  expect(levels).toEqual(["moderate", "moderate", "moderate", "high", "low", "veryHigh"]);
});

test.each([
  ["alder", 70, "high"],
  ["birch", 300, "veryHigh"],
  ["grass", 20, "moderate"],
  ["mugwort", 15, "high"],
  ["olive", 50, "moderate"],
  ["ragweed", 40, "veryHigh"],
])("%s at its threshold of %d grains/m³ is already %s", (pollenType, grainCount, expectedLevel) => {
  const hours = buildAirHours(NOON, [{ [pollenType]: grainCount }]);
  expect(summarizePollen(hours, NOW, "UTC")?.highestLevel).toBe(expectedLevel);
});

test("the count is the mean of the local date", () => {
  const hours = buildAirHours("2027-05-05T23:00+02:00", [{ alder: 900 }, { alder: 4 }, { alder: 12 }]);
  expect(summarizePollen(hours, NOW, "Europe/Madrid")?.readings[0]).toEqual({
    pollenType: "alder",
    grainCount: 8,
    level: "low",
  });
});

test("a count of zero is the level none", () => {
  expect(summarizePollen(buildAirHours(NOON, [{ grass: 0 }]), NOW, "UTC")?.highestLevel).toBe("none");
});

test("null counts give no summary instead of no pollen", () => {
  expect(summarizePollen(buildAirHours(NOON, [{ grass: null }]), NOW, "UTC")).toBeNull();
});
