import { gunzipSync } from "node:zlib";
import { findWarningZone, mergeNotices, type ZoneOutline } from "@/domain/warnings";
import {
  parseAemetReading,
  parseAemetStations,
  parseArchiveNotices,
  parseArchiveOutlines,
} from "@/services/providers/aemet";
import { listZoneNotices, listZoneOutlines, parseCapMessage } from "@/services/providers/aemet/capMessage";
import { parseEnvelope } from "@/services/providers/aemet/transport";
import { readSampleBytes, readSampleJson } from "./samples";

const ARCHIVE = readSampleBytes("aemet/warnings-spain-2026-11-04.tar.gz");
const ARCHIVE_TIME = Date.parse("2026-11-04T22:50:00Z");

const readMessage = (fileName: string) => parseCapMessage(readSampleBytes(`aemet/${fileName}`));

describe("national archive", () => {
  let outlines: ZoneOutline[];
  beforeAll(async () => {
    outlines = await parseArchiveOutlines(ARCHIVE);
  });

  test("holds 182 land and 51 sea zones", () => {
    expect(outlines).toHaveLength(233);
    expect(outlines.filter(({ code }) => code.endsWith("C"))).toHaveLength(51);
  });

  test.each([
    ["Sevilla", 37.38, -5.97, "614102", "Campiña sevillana"],
    ["Cartagena", 37.61, -0.99, "733005", "Campo de Cartagena y Mazarrón"],
    ["Madrid", 40.42, -3.7, "722802", "Metropolitana y Henares"],
    ["Cádiz", 36.53, -6.29, "611103", "Litoral gaditano"],
    ["A Coruña", 43.37, -8.4, "711501", "Noroeste de A Coruña"],
    ["Ceuta", 35.89, -5.32, "785101", "Ceuta"],
    ["Melilla", 35.29, -2.94, "795201", "Melilla"],
    ["Las Palmas", 28.1, -15.42, "659001", "Norte de Gran Canaria"],
  ])("%s lies in its land zone", (_cityName, lat, lon, code, name) => {
    expect(findWarningZone(outlines, { lat, lon })).toEqual({ code, name });
  });

  test("Lisbon lies in no zone", () => {
    expect(findWarningZone(outlines, { lat: 38.72, lon: -9.14 })).toBeNull();
  });

  test("Cartagena has one rain warning, orange from 19:00 to 06:00", async () => {
    const notices = (await parseArchiveNotices(ARCHIVE)).filter(
      ({ zoneCode, end }) => zoneCode === "733005" && end > ARCHIVE_TIME,
    );

    expect(mergeNotices(notices, [], () => "id")).toMatchObject([
      {
        phenomenon: "rain",
        issuedAt: Date.parse("2026-11-04T09:46:48Z"),
        periods: [
          { level: "yellow", start: Date.parse("2026-11-04T16:00+01:00") },
          {
            level: "orange",
            start: Date.parse("2026-11-04T19:00+01:00"),
            end: Date.parse("2026-11-05T06:00+01:00"),
          },
        ],
      },
    ]);
  });

  test("19 of its 42 warnings had expired when it was issued", async () => {
    const notices = await parseArchiveNotices(ARCHIVE);
    const languageCount = 2;

    expect(notices).toHaveLength(42 * languageCount);
    expect(notices.filter(({ end }) => end <= ARCHIVE_TIME)).toHaveLength(19 * languageCount);
  });

  test("reads the same without gzip", async () => {
    expect(await parseArchiveNotices(new Uint8Array(gunzipSync(ARCHIVE)))).toEqual(
      await parseArchiveNotices(ARCHIVE),
    );
  });
});

test("the orange update has a description in each language", () => {
  expect(listZoneNotices([readMessage("cap-orange-rain-update.xml")])).toMatchObject([
    {
      level: "orange",
      description: {
        language: "es",
        text: expect.stringContaining("Precipitación acumulada en una hora: 30 mm"),
      },
    },
    {
      level: "orange",
      description: {
        language: "en",
        text: expect.stringContaining("One-hour accumulated precipitation: 30 mm"),
      },
    },
  ]);
});

test("the expired yellow alert ends at 19:00", () => {
  const [notice] = listZoneNotices([readMessage("cap-yellow-rain-alert-expired.xml")]);

  expect(notice).toMatchObject({
    level: "yellow",
    phenomenon: "rain",
    end: Date.parse("2026-11-04T19:00+01:00"),
  });
});

test("the coastal warning belongs to A Coruña's sea zone", () => {
  const [notice] = listZoneNotices([readMessage("cap-yellow-coastal.xml")]);

  expect(notice).toMatchObject({
    zoneCode: "711501C",
    phenomenon: "coastal",
    start: Date.parse("2026-10-24T18:00Z"),
  });
});

test("the green message gives Andalucía's outlines and no warning", () => {
  const message = readMessage("cap-green-andalucia.xml");

  expect(listZoneNotices([message])).toEqual([]);
  expect(listZoneOutlines(message)).toHaveLength(29);
});

test("the envelope gives the data URL", () => {
  expect(parseEnvelope(readSampleJson("aemet/response-envelope.json"))).toBe(
    "https://opendata.aemet.es/opendata/sh/208c3ca3",
  );
});

test("Madrid Retiro's latest reading is in UTC, with sea-level pressure and no wind", () => {
  expect(parseAemetReading(readSampleBytes("aemet/station-observations-madrid-retiro.json"))).toEqual({
    time: Date.parse("2021-01-09T12:00Z"),
    tempC: -0.7,
    windKmh: null,
    pressureHPa: 1004.4,
  });
});

test("the observations of all stations give the station list", async () => {
  expect(
    await parseAemetStations(readSampleBytes("aemet/all-station-observations-excerpt.json")),
  ).toMatchObject([
    { stationId: "3194U", name: "Madrid C. Universitaria" },
    { stationId: "3194Y" },
    { stationId: "3195", name: "Madrid Retiro", lat: 40.411804, lon: -3.678095, elevationM: 667 },
  ]);
});
