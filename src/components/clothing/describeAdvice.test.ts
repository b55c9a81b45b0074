import { computeClothingAdvice, listUpcomingPeriods } from "@/domain/clothing";
import { convertToPhrase, createLocalization } from "@/i18n";
import { buildForecast } from "../../../tests/support/buildForecast";
import { describeRain, describeWarmth } from "./describeAdvice";

const TIMEZONE = "Europe/Madrid";
const NOW = Date.parse("2027-01-09T14:20+01:00");
const localization = createLocalization(
  { language: "en", tempUnit: "C", windUnit: "kmh", rainUnit: "mm", pressureUnit: "hPa" },
  { uses24HourClock: true, regionCode: "GB" },
);

function buildAdvice(getHour) {
  return computeClothingAdvice(buildForecast({ getHour }), listUpcomingPeriods(NOW, TIMEZONE)[0], 0);
}

function getRainText(getHour) {
  return convertToPhrase(describeRain(buildAdvice(getHour), NOW, TIMEZONE, localization)).text;
}

test.each([
  [[17, 18, 19, 20], "from 17:00 to 21:00"],
  [[13, 14, 15], "until 16:00"],
  [[16, 22, 23], "from 16:00 to 17:00 and from 22:00 to midnight"],
])("at 14:20, rain in the hours %j is described as %s", (wetHours, expectedTimes) => {
  const text = getRainText((hour) => ({ precipProb: wetHours.includes(hour) ? 80 : 0 }));
  expect(text).toBe(`Up to 80% chance of rain ${expectedTimes}.`);
});

test("3 mm at a probability of 10% is described without the probability", () => {
  const text = getRainText((hour) => (hour === 17 ? { precipMm: 3, precipProb: 10 } : {}));
  expect(text).toBe("Rain is possible from 17:00 to 18:00.");
});

test("a raincoat is explained by the gusts", () => {
  const text = getRainText((hour) => (hour === 17 ? { precipProb: 80, gustKmh: 60 } : {}));
  expect(text).toBe(
    "Up to 80% chance of rain from 17:00 to 18:00. Gusts of 60\u00a0km/h are too much for an umbrella.",
  );
});

test("a missing probability makes no claim that an umbrella is unnecessary", () => {
  expect(getRainText(() => ({ precipProb: null }))).toBe("The chance of rain isn’t available.");
});

test("a range whose ends round to the same degree is one temperature", () => {
  const advice = buildAdvice((hour) => ({ feelsLikeC: hour === 14 ? 17.8 : 18.2 }));
  expect(describeWarmth(advice, localization)).toEqual({
    text: "Feels like 18°.",
    spoken: "Feels like 18 degrees Celsius.",
  });
});
