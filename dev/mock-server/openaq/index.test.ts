import { TEST_KEYS } from "../../testKeys";
import { createMockServer } from "../createMockServer";

const SEVILLA_PARK_PM10_PATH = "/v3/sensors/1101";

async function sendRequest(path: string, apiKey = TEST_KEYS.openaq) {
  const mockServer = createMockServer(() => Date.parse("2027-01-09T12:00Z"));
  const { status, body } = await mockServer.handleRequest(`https://mock.test/openaq${path}`, {
    "x-api-key": apiKey,
  });
  return { status, body: JSON.parse(String(body)) };
}

test("an unknown key gives 401", async () => {
  expect((await sendRequest("/v3/parameters/2", "wrong-key")).status).toBe(401);
});

test("a radius above 25,000 m gives 422", async () => {
  expect((await sendRequest("/v3/locations?coordinates=37.38,-5.97&radius=25001")).status).toBe(422);
});

test("a full page reports its total as a string", async () => {
  const { body } = await sendRequest("/v3/locations?coordinates=37.38,-5.97&radius=25000&limit=2");
  expect(body.meta.found).toBe(">2");
});

test("the annual route ignores datetime_from", async () => {
  const { body } = await sendRequest(`${SEVILLA_PARK_PM10_PATH}/years?datetime_from=2025-01-01`);
  expect(body.results[0].period.datetimeFrom.local).toBe("2016-01-01T00:00:00+01:00");
});

test("the annual PM10 value of 2024 is null", async () => {
  const { body } = await sendRequest(
    `${SEVILLA_PARK_PM10_PATH}/years?date_from=2024-01-01&date_to=2024-12-31`,
  );
  expect(body.results).toMatchObject([{ value: null }]);
});
