import { parseReportPage } from "@/services/providers/metar";
import { parseOpenMeteoResponse, readValues } from "@/services/providers/open-meteo";
import { parseModelForecasts } from "@/services/providers/open-meteo/modelForecasts";
import { buildVariableName, fetchPastSnapshots } from "@/services/providers/open-meteo/previousRuns";
import { readSampleJson } from "./samples";

describe("METAR", () => {
  test("a US report is read in metric units", () => {
    const { reports } = parseReportPage(readSampleJson("metar/metar-united-states.json"));

    expect(reports[0]).toMatchObject({
      stationId: "KLAX",
      name: "Los Angeles Airport",
      elevationM: 30,
      time: Date.parse("2026-07-29T13:53Z"),
      tempC: 21.7,
      windKmh: 9.3,
      windDirectionDeg: 90,
      pressureHPa: 1011.4,
    });
  });

  test.each(["metar-united-states.json", "metar-asia-pacific.json"])(
    "each row of %s agrees with its report text",
    (fileName) => {
      const body = readSampleJson(`metar/${fileName}`) as unknown[];

      const { reports } = parseReportPage(body);

      expect(reports).toHaveLength(body.length);
      for (const { stationId, tempC, rawText } of reports) {
        expect(rawText).toMatch(new RegExp(`${stationId} .* 0?${Math.round(tempC!)}/`));
      }
    },
  );
});

describe("previous runs", () => {
  const body = readSampleJson("open-meteo/previous-runs-hourly.json");

  test("the requested variable names are the provider's", () => {
    const { hourly } = parseOpenMeteoResponse(body);

    expect(readValues(hourly, buildVariableName("temperature_2m", 2))).toEqual([14.4, 14.2, 13.4]);
    expect(readValues(hourly, buildVariableName("precipitation", 1))).toEqual([0, 0, 0]);
  });

  test("the recording's 3 hours give no daily extremes", async () => {
    const location = { lat: 52.28, lon: 6.87, elevationM: 29, timezone: "GMT" };
    const request = { location, startDate: "2026-10-02", endDate: "2026-10-02" };

    expect(await fetchPastSnapshots({ sendRequest: async ({ parse }) => parse(body) }, request)).toEqual([]);
  });
});

test("a multi-model response fills GFS and ICON, and leaves absent models null", () => {
  const rows = parseModelForecasts(readSampleJson("open-meteo/forecast-multi-model.json"), "2026-10-02");

  expect(rows).toMatchObject([
    { targetDate: "2026-10-03", leadDays: 1, tMax: [null, null, 22.4, 23.1, null, null, null] },
  ]);
});
