import { parseLocationResponses, readGridPoint } from "@/services/providers/open-meteo/grid";
import { parseRadarIndex } from "@/services/providers/tiles";
import { resolveRequestUrl } from "@/services/http";
import { readSampleJson } from "./samples";

describe("the recorded radar index", () => {
  const frames = parseRadarIndex(readSampleJson("radar/rainviewer-weather-maps.json"));

  test("has 13 frames, and the newest keeps its hashed path", () => {
    expect(frames).toHaveLength(13);
    expect(frames.at(-1)).toEqual({
      time: 1_790_818_800_000,
      urlTemplate: "https://tilecache.rainviewer.com/v2/radar/bcf5f246d1f9/256/{z}/{x}/{y}/2/1_0.png",
    });
  });

  test("names a tile host that the allowlist accepts for its index URL", () => {
    const endpoints = { radar: "https://api.rainviewer.com/public/weather-maps.json" };

    expect(resolveRequestUrl(endpoints, "radar", frames[0].urlTemplate)).toBe(frames[0].urlTemplate);
  });
});

describe("the recorded multi-location forecast", () => {
  const body = readSampleJson("open-meteo/forecast-multi-location.json");

  test("gives one response per location in request order, although two share a model cell", () => {
    const responses = parseLocationResponses(body, body.length);

    expect(responses.slice(0, 4).map(({ elevation }) => elevation)).toEqual([1023, 2152, 2059, 2120]);
  });

  test("is rejected when a location is missing", () => {
    expect(() => parseLocationResponses(body.slice(1), body.length)).toThrow();
  });
});

test("a recorded forecast has every variable of the map grid", () => {
  const [response] = parseLocationResponses(readSampleJson("open-meteo/forecast-all-variables.json"), 1);

  const firstValues = Object.values(readGridPoint(response).hourlyValues).map(([value]) => value);

  expect(firstValues).toEqual(Array(6).fill(expect.any(Number)));
});
