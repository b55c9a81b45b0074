import { LANGUAGES } from "@/types";
import { WIDGET_KINDS } from "@/types/widgets";
import { DAY_MS, HOUR_MS, MINUTE_MS, parseDeepLink } from "@/utils";
import { buildForecast } from "../../../../tests/support/buildForecast";
import {
  buildExampleViewModel,
  buildWidgetData,
  EXAMPLE_TIME,
} from "../../../../tests/support/buildWidgetData";
import { buildLocalization } from "../../../../tests/support/localization";

const AFTER_MIDNIGHT = Date.parse("2027-10-10T00:05+02:00");

function buildCurve(getHour) {
  const forecast = { ...buildForecast({ startDate: "2027-10-09", getHour }), fetchedAt: EXAMPLE_TIME };
  return buildExampleViewModel("todayCurve", { data: { forecast } });
}

describe("every kind", () => {
  test.each([
    ["todayVsNormal", "Today"],
    ["todayCurve", "Hourly"],
    ["nextDays", "Days"],
    ["yearVsNormal", "YearVsNormal"],
    ["onThisDay", "Records"],
  ])("%s links to the %s screen of its place", (kind, screen) => {
    expect(parseDeepLink(buildExampleViewModel(kind).deepLink)).toEqual({ screen, placeId: "sevilla" });
  });

  test("links to the widget settings without a place", () => {
    expect(parseDeepLink(buildExampleViewModel("nextDays", { data: null }).deepLink)).toEqual({
      screen: "WidgetSettings",
    });
  });

  test.each(WIDGET_KINDS)("%s survives serialisation as JSON", (kind) => {
    const viewModel = buildExampleViewModel(kind);

    expect(JSON.parse(JSON.stringify(viewModel))).toEqual(viewModel);
  });

  test.each(LANGUAGES)("speaks no abbreviated unit in %s", (language) => {
    const request = { localization: buildLocalization({ language }), now: EXAMPLE_TIME + 5 * HOUR_MS };
    const spokenLabels = WIDGET_KINDS.map((kind) => buildExampleViewModel(kind, request).spokenLabel);

    expect(spokenLabels.join()).not.toMatch(/[°%]|\d\s(mm|h)\b/);
  });
});

describe("the age of the forecast", () => {
  test("is not shown a minute before 3 hours", () => {
    const { headers } = buildExampleViewModel("nextDays", { now: EXAMPLE_TIME + 3 * HOUR_MS - MINUTE_MS });

    expect(headers.medium.caption).toBe("14:20");
  });

  test("replaces the update time from 3 hours", () => {
    const { headers } = buildExampleViewModel("nextDays", { now: EXAMPLE_TIME + 3 * HOUR_MS });

    expect(headers.medium.caption).toMatch(/^3\sh ago$/);
  });

  test.each(["todayVsNormal", "todayCurve", "nextDays"])(
    "leaves %s without data once the forecast has ended",
    (kind) => {
      expect(buildExampleViewModel(kind, { now: EXAMPLE_TIME + 6 * DAY_MS }).content.state).toBe("noData");
    },
  );
});

describe("today vs normal", () => {
  test("speaks its values in full", () => {
    expect(buildExampleViewModel("todayVsNormal").spokenLabel).toMatch(
      /^Sevilla\. The temperature is 27 degrees Celsius\. Partly cloudy\. 3 degrees Celsius above normal\./,
    );
  });

  test("follows the language and the temperature unit", () => {
    const localization = buildLocalization({ language: "de", tempUnit: "F" });

    expect(buildExampleViewModel("todayVsNormal", { localization }).content).toMatchObject({
      temperature: "81°",
      headline: "5° wärmer als normal",
    });
  });

  test("names the sky while the normals download", () => {
    expect(buildExampleViewModel("todayVsNormal", { data: { summary: null } }).content.headline).toBe(
      "Partly cloudy",
    );
  });

  test("compares the new day after midnight", () => {
    expect(buildExampleViewModel("todayVsNormal", { now: AFTER_MIDNIGHT }).content).toMatchObject({
      highAndLow: "High 26° · Low 18°",
      iconName: "clearNight",
    });
  });
});

describe("today's curve", () => {
  test("has 25 hours on the day that DST ends", () => {
    const data = { forecast: buildForecast({ startDate: "2027-10-30" }) };
    const { content } = buildExampleViewModel("todayCurve", { data, now: Date.parse("2027-10-31T12:00Z") });

    expect(content.temperatureLevels).toHaveLength(25);
  });

  test("marks the first hour just after midnight when DST has moved the hours by 30 minutes", () => {
    const data = { forecast: buildForecast({ startDate: "2027-10-02", timezone: "Australia/Lord_Howe" }) };
    const now = Date.parse("2027-10-04T00:10+11:00");

    expect(buildExampleViewModel("todayCurve", { data, now }).content.currentHourIndex).toBe(0);
  });

  test("interpolates a missing hour instead of drawing it as 0", () => {
    const { temperatureLevels } = buildCurve((hour) => ({ tempC: hour === 10 ? null : 15 })).content;

    expect(temperatureLevels[10]).toBe(temperatureLevels[9]);
  });

  test("has no data when the end of the day is missing", () => {
    expect(buildCurve((hour) => ({ tempC: hour >= 20 ? null : 15 })).content.state).toBe("noData");
  });

  test.each([
    ["Sunny", 9, 61],
    ["Rain likely now", 14, 61],
    ["Rain from 15:00", 15, 61],
    ["Snow from 15:00", 15, 73],
  ])('says "%s" at 14:20 when hour %i is wet with code %i', (expectedCaption, wetHour, weatherCode) => {
    const { headers } = buildCurve((hour) => (hour === wetHour ? { precipProb: 80, weatherCode } : {}));

    expect(headers.medium.caption).toBe(expectedCaption);
  });
});

describe("next days", () => {
  test("starts with the new day after midnight", () => {
    expect(buildExampleViewModel("nextDays", { now: AFTER_MIDNIGHT }).content.days.slice(0, 2)).toMatchObject(
      [
        { name: "Today", high: "26°" },
        { name: "Mon", high: "25°" },
      ],
    );
  });
});

describe("the year vs normal", () => {
  const { currentYear } = buildWidgetData();

  test("names its last day once yesterday is missing", () => {
    expect(buildExampleViewModel("yearVsNormal", { now: AFTER_MIDNIGHT }).headers.medium.title).toBe(
      "To 8 Oct",
    );
  });

  test("names the year that has ended on 1 January", () => {
    const data = { currentYear: { ...currentYear, endDate: "2027-12-31" } };
    const { headers } = buildExampleViewModel("yearVsNormal", { data, now: Date.parse("2028-01-01T12:00Z") });

    expect(headers.medium.title).toBe("2027");
  });

  test("gives the amount of rain where the normal is 0", () => {
    const dryYear = { ...currentYear, precipMm: [3], normalPrecipMm: new Array(365).fill(0) };
    const { content } = buildExampleViewModel("yearVsNormal", { data: { currentYear: dryYear } });

    expect(content.statistics[0]).toMatchObject({ value: "3\u00a0mm", label: "of rain" });
  });
});

describe("on this day", () => {
  test("moves to the next date after midnight", () => {
    expect(buildExampleViewModel("onThisDay", { now: AFTER_MIDNIGHT }).headers.medium.title).toBe(
      "10 October",
    );
  });

  test("shows no records from an incomplete history", () => {
    const summary = { ...buildWidgetData().summary, records: null };

    expect(buildExampleViewModel("onThisDay", { data: { summary } }).content.state).toBe("downloading");
  });
});
