import { computeClothingAdvice, listUpcomingPeriods } from "@/domain/clothing";
import { convertToPhrase } from "@/i18n";
import { buildForecast } from "../../../tests/support/buildForecast";
import { buildLocalization } from "../../../tests/support/localization";
import { describeOutfit, describeRain, describeWarmth } from "./describeAdvice";

const TIMEZONE = "Europe/Madrid";
const localization = buildLocalization();

function parseTime(time) {
  return Date.parse(`2027-01-09T${time}+01:00`);
}

function buildAdvice(getHour, time = "14:20") {
  const [nowPeriod] = listUpcomingPeriods(parseTime(time), TIMEZONE);
  return computeClothingAdvice(buildForecast({ getHour }), nowPeriod, 0);
}

function getRainText(getHour, time = "14:20") {
  const advice = buildAdvice(getHour, time);
  return convertToPhrase(describeRain(advice, parseTime(time), TIMEZONE, localization)).text;
}

describe("rain", () => {
  test.each([
    ["14:20", [17, 18, 19, 20], "from 17:00 to 21:00"],
    ["14:20", [13, 14, 15], "until 16:00"],
    ["14:20", [16, 22, 23], "from 16:00 to 17:00 and from 22:00 to midnight"],
    ["07:00", [9, 12, 13, 17], "on and off from 09:00 to 18:00"],
    ["14:20", [22, 23, 0, 1], "from 22:00 onwards"],
    ["23:30", [23, 0, 1], "until 02:00"],
    ["23:30", [23, 0, 1, 2, 3, 4], "into the night"],
  ])("at %s, in the hours %j, is described as %s", (time, wetHours, expectedTimes) => {
    const text = getRainText((hour) => ({ precipProb: wetHours.includes(hour) ? 80 : 0 }), time);
    expect(text).toBe(`Up to 80% chance of rain ${expectedTimes}.`);
  });

  test("in the coming evening is only mentioned just after midnight", () => {
    const text = getRainText((hour) => ({ precipProb: hour === 20 ? 80 : 0 }), "00:10");
    expect(text).toBe("No umbrella needed yet. Up to 80% chance of rain from 20:00 to 21:00.");
  });

  test("of 3 mm at a probability of 10% is described without the probability", () => {
    const text = getRainText((hour) => (hour === 17 ? { precipMm: 3, precipProb: 10 } : {}));
    expect(text).toBe("Rain is possible from 17:00 to 18:00.");
  });

  test("that is too slight for an umbrella is not called dry weather", () => {
    const text = getRainText((hour) =>
      hour === 14 ? { weatherCode: 51, precipMm: 0.2, precipProb: 30 } : {},
    );
    expect(text).toBe("Mostly dry, so an umbrella is optional.");
  });

  test("with strong gusts explains the raincoat", () => {
    const text = getRainText((hour) => (hour === 17 ? { precipProb: 80, gustKmh: 60 } : {}));
    expect(text).toBe(
      "Up to 80% chance of rain from 17:00 to 18:00. Gusts of 60\u00a0km/h are too much for an umbrella.",
    );
  });

  test("without a probability makes no claim that an umbrella is unnecessary", () => {
    expect(getRainText(() => ({ precipProb: null }))).toBe("The chance of rain isn’t available.");
  });
});

describe("warmth", () => {
  test("is one temperature when the ends of the range round to the same degree", () => {
    const advice = buildAdvice((hour) => ({ feelsLikeC: hour === 14 ? 17.8 : 18.2 }));
    expect(describeWarmth(advice, TIMEZONE, localization)).toEqual({
      text: "Feels like 18°.",
      spoken: "Feels like 18 degrees Celsius.",
    });
  });

  test("on a cold morning names the warm afternoon, in the user's unit", () => {
    const advice = buildAdvice((hour) => ({ feelsLikeC: hour === 15 ? 20 : 5 }), "07:00");
    expect(describeWarmth(advice, TIMEZONE, buildLocalization({ tempUnit: "F" })).text).toBe(
      "Feels like 41°. Rising to 68° by 15:00.",
    );
  });

  test("advises layers across two bands", () => {
    const advice = buildAdvice((hour) => ({ feelsLikeC: hour === 14 ? 22 : 27 }));
    expect(describeWarmth(advice, TIMEZONE, localization).text).toBe(
      "Feels like 22° to 27°, so dress in layers.",
    );
  });
});

test.each([
  [0, "A T-shirt is enough"],
  [80, "A T-shirt, and take an umbrella"],
])("the outfit for 20 °C at a rain probability of %d is “%s”", (precipProb, expectedText) => {
  const advice = buildAdvice(() => ({ feelsLikeC: 20, precipProb }));
  expect(describeOutfit(advice, localization.t)).toBe(expectedText);
});
