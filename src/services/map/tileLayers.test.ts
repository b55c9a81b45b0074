import { range } from "d3-array";
import { buildTileUrl } from "@/domain/map";
import { MINUTE_MS } from "@/utils";
import { buildJsonResponse } from "../../../dev/mock-server/types";
import { createTestEnvironment } from "../../../tests/support/environment";
import { getSourceDomain } from "../providers/tiles";

describe("radar", () => {
  test("the animation has six frames, 20 minutes apart, and ends with the newest", async () => {
    const { services, clock } = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });

    const frames = await services.map.loadRadarFrames();

    expect(frames.map(({ time }) => (clock.now() - time) / MINUTE_MS)).toEqual([100, 80, 60, 40, 20, 0]);
  });

  test("an index that names a host outside the provider's domain is refused", async () => {
    const { services, mockServer } = createTestEnvironment();
    mockServer.handlers.radar = () =>
      buildJsonResponse({ host: "https://tiles.other.test", radar: { past: [{ time: 1, path: "/a" }] } });

    await expect(services.map.loadRadarFrames()).rejects.toMatchObject({ kind: "blockedOrigin" });
  });

  test("a working index whose tiles fail is a failure", async () => {
    const { services, mockServer } = createTestEnvironment();
    const handleRadar = mockServer.handlers.radar;
    mockServer.handlers.radar = (request) =>
      request.path ? { status: 500, body: "" } : handleRadar(request);

    await expect(services.map.loadRadarFrames()).rejects.toMatchObject({ kind: "server" });
  });

  test("the provider's 429 after 100 requests pauses the layer for a minute", async () => {
    const { services, mockServer, clock } = createTestEnvironment();
    mockServer.controls.isQuotaEnforced = true;
    await Promise.all(range(100).map(() => mockServer.handleRequest("https://mock.test/radar", {})));

    await expect(services.map.loadRadarFrames()).rejects.toMatchObject({ retryAt: clock.now() + MINUTE_MS });
  });

  test("above zoom 7 the mock server sends the same notice for every tile", async () => {
    const { services, mockServer } = createTestEnvironment();
    mockServer.controls.skyState = "rain";
    const [{ urlTemplate }] = await services.map.loadRadarFrames();
    const countDistinctTiles = async (z) => {
      const responses = [60, 61].map((x) =>
        mockServer.handleRequest(buildTileUrl(urlTemplate, { x, y: 49, z }), {}),
      );
      return new Set((await Promise.all(responses)).map(({ body }) => body.toString("base64"))).size;
    };

    expect([await countDistinctTiles(7), await countDistinctTiles(8)]).toEqual([2, 1]);
  });
});

describe("satellite", () => {
  test("the tiles are pinned to the image time that the server names", async () => {
    const { services } = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });

    expect(await services.map.loadSatelliteImage()).toEqual({
      time: Date.parse("2027-01-09T12:00:00Z"),
      urlTemplate: expect.stringContaining("&time=2027-01-09T12:00:00.000Z&"),
    });
  });

  test("a server that names no time gives its latest image without one", async () => {
    const { services, mockServer } = createTestEnvironment();
    mockServer.handlers.satellite = () => ({
      status: 200,
      headers: { "content-type": "image/png" },
      body: "",
    });

    expect(await services.map.loadSatelliteImage()).toEqual({
      time: null,
      urlTemplate: expect.not.stringContaining("time="),
    });
  });

  test("the XML error with status 200 for an unknown layer is a failure", async () => {
    const { services, adapters } = createTestEnvironment();
    adapters.network.endpoints.satellite += "?layers=unknown";

    await expect(services.map.loadSatelliteImage()).rejects.toMatchObject({ kind: "invalidResponse" });
  });

  test("the template gives an image with bounds in Android's exponent form", async () => {
    const { services, mockServer } = createTestEnvironment();
    const { urlTemplate } = await services.map.loadSatelliteImage();
    const url = urlTemplate
      .replace("{minX},{minY},{maxX},{maxY}", "-1.0018754E7,0.0,0.0,1.0018754E7")
      .replace(/\{(width|height)\}/g, "64");

    const { headers } = await mockServer.handleRequest(url, {});

    expect(headers["content-type"]).toBe("image/png");
  });
});

test.each([
  ["https://api.rainviewer.com/public/weather-maps.json", "rainviewer.com"],
  ["https://example.org/wms?layers=clouds", "example.org"],
  ["http://192.168.1.20:8787/radar", "192.168.1.20"],
])("the source %s is credited as %s", (endpoint, expected) => {
  expect(getSourceDomain(endpoint)).toBe(expected);
});
