import { createMockServer } from "./createMockServer";

const FORECAST_URL =
  "https://mock.test/forecast/v1/forecast?latitude=37.38&longitude=-5.97&timezone=Europe/Madrid";
const ARCHIVE_URL = "https://mock.test/archive/v1/archive?latitude=37.38&longitude=-5.97&models=era5";

function createServer() {
  return createMockServer(() => Date.parse("2027-01-09T13:20Z"));
}

async function readHighs(url) {
  const { body } = await createServer().handleRequest(`${url}&daily=temperature_2m_max`, {});
  return JSON.parse(body).daily.temperature_2m_max;
}

test("an unknown variable gives 400", async () => {
  expect(await createServer().handleRequest(`${FORECAST_URL}&hourly=temperature`, {})).toMatchObject({
    status: 400,
  });
});

test("the 16th forecast day is null", async () => {
  expect((await readHighs(`${FORECAST_URL}&forecast_days=16`)).slice(14)).toEqual([expect.any(Number), null]);
});

test("the archive has no values for its last six days", async () => {
  expect(await readHighs(`${ARCHIVE_URL}&start_date=2027-01-03&end_date=2027-01-04`)).toEqual([
    expect.any(Number),
    null,
  ]);
});

test("with quotas on, the request after one that exhausts the minute gets 429", async () => {
  const server = createServer();
  server.controls.isQuotaEnforced = true;
  const zeros = Array(600).fill(0).join();
  await server.handleRequest(
    `https://mock.test/forecast/v1/forecast?latitude=${zeros}&longitude=${zeros}`,
    {},
  );

  expect(await server.handleRequest(FORECAST_URL, {})).toMatchObject({
    status: 429,
    headers: { "retry-after": "60" },
  });
});
