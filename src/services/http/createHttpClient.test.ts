import { PROVIDERS } from "@/config";
import { buildMockEndpoints } from "../../../dev/mock-server/endpoints";
import { serveMockServer } from "../../../dev/mock-server/serveMockServer";
import { createTestEnvironment, listRequests, restartServices } from "../../../tests/support/environment";

const OK_RESPONSE = { status: 200, body: '{"value":1}' };
const RATE_LIMITED_RESPONSE = { status: 429, headers: { "retry-after": "42" }, body: "" };

function createEnvironment(...responses) {
  const environment = createTestEnvironment();
  environment.mockServer.handlers.metar = () => responses.shift();
  return environment;
}

function sendRequest({ services }, overrides = {}) {
  return services.http.getJson({
    providerId: "metar",
    url: "/data",
    parse: (body) => body.value,
    ...overrides,
  });
}

test.each([
  ["a 500", { status: 500, body: "" }],
  ["a truncated 200", { status: 200, body: '{"val' }],
])("%s is retried after 3 seconds", async (_, failure) => {
  const environment = createEnvironment(failure, OK_RESPONSE);

  await expect(sendRequest(environment)).resolves.toBe(1);

  const [first, second] = listRequests(environment, "metar");
  expect(second.now - first.now).toBe(3000);
});

test("a second failure is not retried", async () => {
  const environment = createEnvironment({ status: 500, body: "" }, { status: 503, body: "" }, OK_RESPONSE);

  await expect(sendRequest(environment)).rejects.toMatchObject({ kind: "server" });
});

test.each([
  [400, "badRequest"],
  [401, "unauthorized"],
  [403, "forbidden"],
])("status %d fails as %s without a retry", async (status, kind) => {
  const environment = createEnvironment({ status, body: "" }, OK_RESPONSE);

  await expect(sendRequest(environment)).rejects.toMatchObject({ kind });
});

test("no request is sent before Retry-After has passed, even after a restart", async () => {
  const environment = createEnvironment(RATE_LIMITED_RESPONSE, OK_RESPONSE);
  await Promise.allSettled([sendRequest(environment)]);
  restartServices(environment);

  environment.clock.advanceTime(30_000);

  await expect(sendRequest(environment)).rejects.toMatchObject({ kind: "rateLimited" });
  expect(listRequests(environment, "metar")).toHaveLength(1);
});

test("requests resume when Retry-After has passed", async () => {
  const environment = createEnvironment(RATE_LIMITED_RESPONSE, OK_RESPONSE);
  await Promise.allSettled([sendRequest(environment)]);

  environment.clock.advanceTime(42_000);

  await expect(sendRequest(environment)).resolves.toBe(1);
});

test("nothing is sent while offline", async () => {
  const environment = createEnvironment(OK_RESPONSE);
  environment.adapters.connectivity.setOnline(false);

  await expect(sendRequest(environment)).rejects.toMatchObject({ kind: "offline" });
  expect(environment.mockServer.requests).toEqual([]);
});

test.each(["https://other.test/metar/data", "https://mock.test.other.test/metar/data"])(
  "the URL %s is refused",
  async (url) => {
    await expect(sendRequest(createEnvironment(OK_RESPONSE), { url })).rejects.toMatchObject({
      kind: "blockedOrigin",
    });
  },
);

describe("over real HTTP", () => {
  let server;
  afterEach(() => {
    server.closeServer();
    jest.restoreAllMocks();
  });

  async function serveEnvironment(...responses) {
    const environment = createEnvironment(...responses);
    server = await serveMockServer(environment.mockServer);
    environment.adapters.network = {
      endpoints: buildMockEndpoints(server.url),
      isQuotaEnforced: () => false,
    };
    restartServices(environment);
    return environment;
  }

  test("a JSON body is parsed", async () => {
    await expect(sendRequest(await serveEnvironment(OK_RESPONSE))).resolves.toBe(1);
  });

  test("a hanging host fails with a timeout", async () => {
    jest.replaceProperty(PROVIDERS.metar, "timeoutMs", 50);
    const environment = await serveEnvironment();
    environment.mockServer.controls.faults.metar = "hang";

    await expect(sendRequest(environment)).rejects.toMatchObject({ kind: "timeout" });
  });

  test("a body over maxBytes is refused", async () => {
    const environment = await serveEnvironment({ status: 200, body: " ".repeat(5000) });

    await expect(sendRequest(environment, { maxBytes: 1000 })).rejects.toMatchObject({ kind: "tooLarge" });
  });
});
