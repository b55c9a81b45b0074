import fc from "fast-check";
import { DAY_MS } from "@/utils";
import { buildStationList } from "../../../../dev/mock-server/meteo-france/observations";
import { buildVigilanceMap } from "../../../../dev/mock-server/meteo-france/vigilance";
import { DEFAULT_MOCK_CONTROLS } from "../../../../dev/mock-server/types";
import { createTestEnvironment } from "../../../../tests/support/environment";
import { mutateBytes } from "../../../../tests/support/mutateBytes";
import { isProviderError } from "../../http";
import { parseMeteoFranceReading, parseMeteoFranceStations } from "./observations";
import { fetchVigilanceMap, listDepartmentNotices, parseVigilanceMap } from "./vigilance";

const NOW = Date.parse("2027-01-09T13:20:00Z");
const YELLOW_WIND_MAP = buildVigilanceMap({
  now: NOW,
  controls: { ...DEFAULT_MOCK_CONTROLS, warningLevel: "yellow" },
});

test("a map whose last day has ended is an error, not an all-clear", () => {
  const map = parseVigilanceMap(YELLOW_WIND_MAP);

  expect(() => listDepartmentNotices(map, "75", NOW + 2 * DAY_MS)).toThrow('kind "invalidResponse"');
});

test("a damaged map gives its warning or a typed error", async () => {
  const { mockServer, services } = createTestEnvironment();
  // Without the other départements, every mutation reaches something that is read.
  const parisMap = JSON.stringify(YELLOW_WIND_MAP, (key, value) =>
    key === "domain_ids" ? value.filter((domain: { domain_id: string }) => domain.domain_id === "75") : value,
  );

  await fc.assert(
    fc.asyncProperty(mutateBytes(Buffer.from(parisMap)), async (body) => {
      mockServer.handlers.meteoFrance = () => ({ status: 200, body });

      const result = await fetchVigilanceMap({ http: services.http, apiKey: "key" })
        .then((map) => listDepartmentNotices(map, "75", NOW).filter(({ end }) => end > NOW))
        .catch((error) => error);

      if (!isProviderError(result, "invalidResponse"))
        expect(result).toContainEqual(expect.objectContaining({ phenomenon: "wind", level: "yellow" }));
    }),
    { numRuns: 200 },
  );
});

test("a station list that is cut inside a row is invalid", async () => {
  await expect(parseMeteoFranceStations(buildStationList().slice(0, -20))).rejects.toMatchObject({
    kind: "invalidResponse",
  });
});

test("a row without a temperature is no reading", () => {
  expect(
    parseMeteoFranceReading([{ validity_time: "2027-01-09T13:12:00Z", t: null, ff: 3, pmer: 101_300 }]),
  ).toBeNull();
});

test("a row with a malformed id is left out of the station list", async () => {
  const csv = [
    "Id_station;Nom_usuel;Latitude;Longitude;Altitude;Pack",
    "TEST;ESSAI;46.1;5.6;200;ETENDU",
    "01014002;ARBENT;46.28;5.67;534;RADOME",
  ].join("\n");

  expect(await parseMeteoFranceStations(csv)).toMatchObject([{ stationId: "01014002" }]);
});
