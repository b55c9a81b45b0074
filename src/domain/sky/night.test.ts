import { DAY_MS } from "@/utils";
import { buildForecast } from "../../../tests/support/buildForecast";
import { findNight, findPlanetHighlight, getCloudOutlook, listViewingWindows } from "./night";

const SEVILLA = { lat: 37.39, lon: -5.99 };
const NIGHT = { start: Date.parse("2027-01-09T18:00Z"), end: Date.parse("2027-01-10T07:00Z") };

function formatUtcMinute(time: number) {
  return new Date(time).toISOString().slice(0, 16);
}

describe("findNight", () => {
  test("by day it runs from the next dusk to the dawn after it", () => {
    const { start, end } = findNight(SEVILLA, Date.parse("2027-01-09T13:20Z"))!;

    expect([start, end].map(formatUtcMinute)).toEqual(["2027-01-09T17:52", "2027-01-10T07:09"]);
  });

  test("after dusk it starts now", () => {
    const now = Date.parse("2027-01-10T02:00Z");

    expect(findNight(SEVILLA, now)?.start).toBe(now);
  });

  test("it is null in Reykjavík at midsummer, where the Sun sets but twilight never ends", () => {
    expect(findNight({ lat: 64.15, lon: -21.94 }, Date.parse("2027-06-21T12:00Z"))).toBeNull();
  });

  test("it lasts a whole day in Longyearbyen at midwinter", () => {
    const now = Date.parse("2027-12-21T11:00Z");

    expect(findNight({ lat: 78.22, lon: 15.63 }, now)).toEqual({ start: now, end: now + DAY_MS });
  });
});

describe("listViewingWindows", () => {
  test("it lists the bodies in order of appearance, without Mercury, which sets before dusk", () => {
    expect(listViewingWindows(SEVILLA, NIGHT).map(({ bodyId }) => bodyId)).toEqual([
      "moon",
      "saturn",
      "jupiter",
      "mars",
      "venus",
    ]);
  });

  test("a planet that is still up at dawn has a window that ends with the night", () => {
    expect(listViewingWindows(SEVILLA, NIGHT).find(({ bodyId }) => bodyId === "jupiter")?.end).toBe(
      NIGHT.end,
    );
  });
});

describe("getCloudOutlook", () => {
  test.each([
    [25, "clear"],
    [26, "partlyCloudy"],
    [74, "partlyCloudy"],
    [75, "cloudy"],
  ])("a mean cover of %d%% is %s", (cloudCoverPercent, expectedCategory) => {
    const forecast = buildForecast({ getHour: () => ({ cloudCoverPercent }) });

    expect(getCloudOutlook(forecast, NIGHT)?.category).toBe(expectedCategory);
  });

  test("it names the hour with the least cloud", () => {
    const forecast = buildForecast({
      getHour: (localHour) => ({ cloudCoverPercent: localHour === 23 ? 10 : 60 }),
    });

    expect(getCloudOutlook(forecast, NIGHT)?.clearestTime).toBe(Date.parse("2027-01-09T23:00+01:00"));
  });

  test("one clear hour among missing values is no outlook", () => {
    const forecast = buildForecast({
      getHour: (localHour) => ({ cloudCoverPercent: localHour === 23 ? 0 : null }),
    });

    expect(getCloudOutlook(forecast, NIGHT)).toBeNull();
  });
});

describe("findPlanetHighlight", () => {
  test("by day it names the planets of the evening", () => {
    expect(findPlanetHighlight(SEVILLA, Date.parse("2027-01-09T13:20Z"))).toEqual({
      period: "afterDark",
      planetIds: ["saturn"],
    });
  });

  test("at night it names the visible planets from the brightest", () => {
    expect(findPlanetHighlight(SEVILLA, Date.parse("2027-01-09T22:30Z"))).toEqual({
      period: "now",
      planetIds: ["jupiter", "mars", "saturn"],
    });
  });
});
