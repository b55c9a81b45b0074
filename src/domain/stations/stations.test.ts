import type { StationObservation } from "@/types/stations";
import { HOUR_MS } from "@/utils";
import { formatStationName } from "./formatStationName";
import { chooseObservation } from "./nearestStations";

const NOW = 24 * HOUR_MS;
const POINT = { lat: 0, lon: 0 };

function buildObservation({ lat, ageHours }: { lat: number; ageHours: number }): StationObservation {
  const station = { stationId: "id", name: "Station", lat, lon: 0, elevationM: 0 };
  return {
    ...station,
    type: "airport",
    time: NOW - ageHours * HOUR_MS,
    tempC: 10,
    windKmh: null,
    pressureHPa: null,
  };
}

test("the nearer of two fresh observations is chosen", () => {
  const near = buildObservation({ lat: 0.1, ageHours: 2 });
  const far = buildObservation({ lat: 0.2, ageHours: 0 });

  expect(chooseObservation([far, near], POINT, NOW)).toBe(near);
});

test("a fresh observation is chosen over a nearer stale one", () => {
  const near = buildObservation({ lat: 0.1, ageHours: 2.1 });
  const far = buildObservation({ lat: 0.2, ageHours: 1 });

  expect(chooseObservation([near, far], POINT, NOW)).toBe(far);
});

test("the most recent observation is chosen when none is fresh", () => {
  const older = buildObservation({ lat: 0.1, ageHours: 9 });
  const newer = buildObservation({ lat: 0.2, ageHours: 5 });

  expect(chooseObservation([older, newer], POINT, NOW)).toBe(newer);
});

test.each([
  ["JEREZ DE LA FRONTERA", "Jerez de la Frontera"],
  ["A CORUÑA", "A Coruña"],
  ["ÁVILA  (AUTOMÁTICA)", "Ávila (Automática)"],
  ["TENERIFE/LOS RODEOS", "Tenerife/Los Rodeos"],
  ["LYON TÊTE D'OR", "Lyon Tête d'Or"],
  ["BALAN_AERO", "Balan Aero"],
])("the station name %s reads %s", (rawName, expected) => {
  expect(formatStationName(rawName)).toBe(expected);
});
