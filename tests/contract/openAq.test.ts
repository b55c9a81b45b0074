import { getMicrogramsPerUnit, listCandidateStations } from "@/domain/air-quality";
import { parseSensorAggregates, parseStationListings } from "@/services/providers/openaq";
import type { Pollutant } from "@/types/airQuality";
import { readSampleJson } from "./samples";

const listings = parseStationListings(readSampleJson("openaq/locations-page-excerpt.json"));
const [delNorte] = parseStationListings(readSampleJson("openaq/location-2178.json"));

test("a page whose total is a string and whose dates can be null parses in full", () => {
  expect(listings).toHaveLength(28);
});

test("a station has its name, provider and local dates", () => {
  expect(delNorte).toMatchObject({
    id: 2178,
    name: "Del Norte",
    providerName: "AirNow",
    firstDate: "2016-03-06",
    lastDate: "2023-10-13",
  });
});

test("a station keeps both sensors of each of the six pollutants, and no weather sensor", () => {
  expect(listings.find(({ id }) => id === 17)?.sensorIds).toHaveLength(12);
});

test("a station that closed in 2018 is no candidate for 2023, even at its own coordinates", () => {
  const [nearest] = listCandidateStations(listings, { lat: 28.744, lon: 77.12 }, [2023]);
  expect(nearest.name).toBe("R K Puram, Delhi - DPCC");
});

test("the recorded units of a US station convert to µg/m³", () => {
  const { results } = readSampleJson("openaq/location-2178-sensors.json") as {
    results: { id: number; parameter: { name: Pollutant; units: string } }[];
  };
  const factors = results
    .filter(({ id }) => delNorte.sensorIds.includes(id))
    .map(({ parameter }) => [parameter.name, getMicrogramsPerUnit(parameter.name, parameter.units)]);
  expect(Object.fromEntries(factors)).toEqual({ pm25: 1, pm10: 1, o3: 2000, no2: 1910, so2: 2660, co: 1160 });
});

test("aggregates have their local date, mean, maximum and coverage", () => {
  expect(parseSensorAggregates(readSampleJson("openaq/hourly-aggregates.json"), 3920)[1]).toEqual({
    sensorId: 3920,
    pollutant: "pm25",
    date: "2023-10-16",
    mean: 7.5,
    max: 7.5,
    percentComplete: 100,
  });
});
