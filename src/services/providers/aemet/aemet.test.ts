import { gzipSync } from "node:zlib";
import { range } from "d3-array";
import fc from "fast-check";
import { HOUR_MS } from "@/utils";
import { buildCapArchive, type MockCapMessage } from "../../../../dev/mock-server/aemet/capArchive";
import { ZONES } from "../../../../dev/mock-server/aemet/zones";
import { buildJsonResponse } from "../../../../dev/mock-server/types";
import { TEST_KEYS } from "../../../../dev/testKeys";
import { createTestEnvironment, type TestEnvironment } from "../../../../tests/support/environment";
import { mutateBytes } from "../../../../tests/support/mutateBytes";
import { isProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";
import { fetchAemetReading, fetchAemetStations } from "./observations";
import { MAX_AEMET_BYTES } from "./transport";
import { fetchAreaNotices } from "./warnings";

const SENT = Date.parse("2027-01-09T12:00:00Z");
const RAIN: MockCapMessage = {
  zones: [ZONES[0]],
  eventCode: "PRP1",
  level: "red",
  sent: SENT,
  onset: SENT - HOUR_MS,
  expires: SENT + 6 * HOUR_MS,
};
const RETIRO_ROW = { idema: "3195", ubi: "MADRID RETIRO", lat: 40.41, lon: -3.68, alt: 667, ta: 9 };

let environment: TestEnvironment;
let request: KeyedRequest;

beforeEach(() => {
  environment = createTestEnvironment();
  request = { http: environment.services.http, apiKey: TEST_KEYS.spain };
});

const fetchNotices = () => fetchAreaNotices(request, "61");

function serveData(body: Uint8Array, status = 200) {
  environment.mockServer.handlers.aemet = ({ path, baseUrl }) =>
    path === "/data" ? { status, body } : buildJsonResponse({ estado: 200, datos: `${baseUrl}/data` });
}

test.each<[string, MockCapMessage[]]>([
  ["a green message", [{ ...RAIN, level: "green" }]],
  ["a test message", [{ ...RAIN, status: "Test" }]],
  [
    "a warning and its withdrawal",
    [
      RAIN,
      { ...RAIN, level: "yellow", sent: SENT + HOUR_MS, expires: SENT + HOUR_MS, replacedMessage: RAIN },
    ],
  ],
])("%s gives no notice", async (_description, messages) => {
  serveData(buildCapArchive(messages));

  expect(await fetchNotices()).toEqual([]);
});

test("the key goes with the first step only", async () => {
  await fetchNotices();

  expect(environment.mockServer.requests.map(({ headers }) => headers.api_key)).toEqual([
    TEST_KEYS.spain,
    undefined,
  ]);
});

test("a datos URL on another origin is refused without a request", async () => {
  environment.mockServer.handlers.aemet = () =>
    buildJsonResponse({ estado: 200, datos: "https://other.test/aemet/data" });

  await expect(fetchNotices()).rejects.toMatchObject({ kind: "blockedOrigin" });

  expect(environment.mockServer.requests).toHaveLength(1);
});

test("an expired datos URL repeats the first step", async () => {
  const { handlers } = environment.mockServer;
  handlers.aemet = jest
    .fn(handlers.aemet)
    .mockImplementationOnce(({ baseUrl }) =>
      buildJsonResponse({ estado: 200, datos: `${baseUrl}/opendata/sh/ffffffff` }),
    );

  expect(await fetchNotices()).toContainEqual(expect.objectContaining({ phenomenon: "rain" }));
});

test.each([401, 403])(
  "HTTP %d from the datos URL, which gets no key, is no rejection of the key",
  async (status) => {
    serveData(new Uint8Array(), status);

    await expect(fetchNotices()).rejects.toMatchObject({ kind: "notFound" });
  },
);

test.each([
  ["", "invalidResponse"],
  ['{"estado":200}', "invalidResponse"],
  ['{"estado":401}', "unauthorized"],
  ['{"estado":404}', "notFound"],
])("the envelope %j under HTTP 200 fails with %s", async (body, kind) => {
  environment.mockServer.handlers.aemet = () => ({ status: 200, body });

  await expect(fetchNotices()).rejects.toMatchObject({ kind });
});

describe("an archive over the size limit is refused", () => {
  const content = new Uint8Array(MAX_AEMET_BYTES + 1);
  const gzipped = gzipSync(content, { level: 1 });

  test.each([
    ["when it is plain", content],
    ["when it is gzipped", gzipped],
    [
      "when its gzip footer states a small size",
      Buffer.concat([gzipped.subarray(0, -4), Buffer.from([0, 4, 0, 0])]),
    ],
  ])("%s", async (_form, body) => {
    serveData(body);

    await expect(fetchNotices()).rejects.toMatchObject({ kind: "tooLarge" });
  });
});

test("an archive that is cut between two files is invalid", async () => {
  const archive = Buffer.from(buildCapArchive([{ ...RAIN, level: "green" }, RAIN]));
  serveData(archive.subarray(0, archive.lastIndexOf("Z_CAP")));

  await expect(fetchNotices()).rejects.toMatchObject({ kind: "invalidResponse" });
});

test.each([
  ["plain", buildCapArchive([{ ...RAIN, level: "green" }, RAIN])],
  ["gzipped", gzipSync(buildCapArchive([{ ...RAIN, level: "green" }, RAIN]))],
])("a damaged %s archive gives its warning or a typed error", async (_form, archive) => {
  await fc.assert(
    fc.asyncProperty(mutateBytes(archive), async (body) => {
      serveData(body);

      const result = await fetchNotices().catch((error) => error);

      if (!isProviderError(result, "invalidResponse", "tooLarge"))
        expect(result).toContainEqual(
          expect.objectContaining({ zoneCode: "614102", level: "red", end: RAIN.expires }),
        );
    }),
    { numRuns: 200 },
  );
});

test("a damaged observation gives numbers or a typed error", async () => {
  const rows = [{ fint: "2027-01-09T13:00:00+0000", ta: 15.2, vv: 3.1, pres_nmar: 1021.4 }];
  await fc.assert(
    fc.asyncProperty(mutateBytes(Buffer.from(JSON.stringify(rows))), async (body) => {
      serveData(body);

      const result = await fetchAemetReading(request, "3195").catch((error) => error);

      if (result instanceof Error) expect(result).toMatchObject({ kind: "invalidResponse" });
      else expect(Object.values(result ?? {})).not.toContainEqual(Number.NaN);
    }),
  );
});

test("a row without coordinates is left out of the station list", async () => {
  serveData(Buffer.from(JSON.stringify([{ idema: "0000X", ta: 9 }, RETIRO_ROW])));

  expect(await fetchAemetStations(request)).toMatchObject([{ stationId: "3195" }]);
});

test.each([0, 2])("a list of 500 stations with an indent of %d is read whole", async (indent) => {
  const stationIds = range(500).map(String);
  const rows = stationIds.map((idema) => ({ ...RETIRO_ROW, idema }));
  serveData(Buffer.from(JSON.stringify(rows, null, indent)));

  const stations = await fetchAemetStations(request);

  expect(stations.map(({ stationId }) => stationId)).toEqual(stationIds);
});

test("a station list that is cut between two rows is invalid", async () => {
  serveData(Buffer.from(`[${JSON.stringify(RETIRO_ROW)},`));

  await expect(fetchAemetStations(request)).rejects.toMatchObject({ kind: "invalidResponse" });
});
