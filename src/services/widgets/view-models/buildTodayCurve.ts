import { maxIndex, minIndex } from "d3-array";
import { scaleLinear } from "d3-scale";
import {
  findToday,
  getPresentWeather,
  getSkyState,
  isRainExpected,
  listHoursOfDates,
  listRemainingHoursOfDay,
} from "@/domain/forecast";
import { describeSkyState, joinSentences, type Localization, type Phrase } from "@/i18n";
import type { Forecast, ForecastDay, ForecastHour } from "@/types";
import type { HourLabel, WidgetViewModel } from "@/types/widgetViewModels";
import { getLocalDate, getLocalHour, HOUR_MS, isPresent } from "@/utils";
import {
  buildForecastHeader,
  describeAge,
  describeHighAndLow,
  describePresentWeather,
  getSkyPalette,
} from "./forecastParts";
import { buildDefaults, roundCoordinate, type ViewModelContext } from "./sharedParts";

const LABELLED_HOURS = [3, 9, 15, 21];

/** Leaves room for the rain bars below the curve and for the label of the high above it. */
const TEMPERATURE_LEVEL_RANGE = [0.26, 0.76];
const MAX_RAIN_LEVEL = 0.34;

/** The scale spans at least this much, so that a steady day looks flat. */
const MIN_TEMPERATURE_SPAN_C = 6;

export function buildTodayCurve(context: ViewModelContext): WidgetViewModel | null {
  const { localization, now } = context;
  const { t, display } = localization;
  const { place, forecast } = context.data;
  const present = forecast && getPresentWeather(forecast, now);
  if (!forecast || !present) return null;
  const hours = listHoursOfDates(forecast, getLocalDate(now, forecast.timezone));
  const temperaturesC = interpolateTemperatures(hours);
  if (!temperaturesC) return null;

  const today = findToday(forecast, now);
  const temperature = display.formatTemperature(present.tempC);
  const highAndLow = describeHighAndLow(today, localization);
  const nextRain = describeNextRain(forecast, context);
  const caption = nextRain?.text ?? describeSkyState(present.skyState, present.isDay, t);
  const age = describeAge(forecast, context);

  return {
    ...buildDefaults(context),
    palette: getSkyPalette(present.sceneKind),
    spokenLabel: joinSentences([
      place.name,
      describePresentWeather(present, localization),
      highAndLow.spoken,
      nextRain?.spoken,
      age?.spoken,
    ]),
    headers: {
      small: buildForecastHeader(place.name, temperature, age),
      medium: buildForecastHeader(`${place.name} · ${temperature}`, caption, age),
    },
    content: {
      type: "todayCurve",
      temperatureLevels: computeTemperatureLevels(temperaturesC),
      rainLevels: hours.map(computeRainLevel),
      currentHourIndex: hours.findIndex(({ time }) => now < time + HOUR_MS),
      temperatureLabels: buildTemperatureLabels(temperaturesC, today, localization),
      timeLabels: buildTimeLabels(hours, forecast.timezone, localization),
    },
    lockScreen: { title: `${temperature} ${place.name}`, lines: [caption, age?.text ?? highAndLow.text] },
  };
}

/** Returns null when the first or the last hour is missing. */
function interpolateTemperatures(hours: ForecastHour[]): number[] | null {
  if (!isPresent(hours.at(0)?.tempC) || !isPresent(hours.at(-1)?.tempC)) return null;
  const knownHours = hours.flatMap(({ time, tempC }) => (tempC === null ? [] : { time, tempC }));
  const getTemperature = scaleLinear(
    knownHours.map((hour) => hour.time),
    knownHours.map((hour) => hour.tempC),
  );
  return hours.map((hour) => hour.tempC ?? getTemperature(hour.time));
}

function computeTemperatureLevels(temperaturesC: number[]): number[] {
  const lowC = Math.min(...temperaturesC);
  const highC = Math.max(...temperaturesC);
  const marginC = Math.max(0, MIN_TEMPERATURE_SPAN_C - (highC - lowC)) / 2;
  const getLevel = scaleLinear([lowC - marginC, highC + marginC], TEMPERATURE_LEVEL_RANGE);
  return temperaturesC.map((tempC) => roundCoordinate(getLevel(tempC)));
}

function computeRainLevel(hour: ForecastHour): number {
  return isRainExpected(hour) ? roundCoordinate(((hour.precipProb ?? 0) / 100) * MAX_RAIN_LEVEL) : 0;
}

/** Labels the warmest and the coldest hour with the high and the low that Today shows. */
function buildTemperatureLabels(
  temperaturesC: number[],
  today: ForecastDay | null,
  { display }: Localization,
): HourLabel[] {
  const high = { hourIndex: maxIndex(temperaturesC), text: display.formatTemperature(today?.tMax) };
  const low = { hourIndex: minIndex(temperaturesC), text: display.formatTemperature(today?.tMin) };
  return high.text === low.text || high.hourIndex === low.hourIndex ? [high] : [low, high];
}

function buildTimeLabels(hours: ForecastHour[], timezone: string, { display }: Localization): HourLabel[] {
  return hours.flatMap(({ time }, hourIndex) =>
    LABELLED_HOURS.includes(getLocalHour(time, timezone))
      ? { hourIndex, text: display.formatHour(time, timezone) }
      : [],
  );
}

/** Returns null when neither rain nor snow is expected for the rest of the day. */
function describeNextRain(forecast: Forecast, { localization, now }: ViewModelContext): Phrase | null {
  const { t, buildPhrase } = localization;
  const hour = listRemainingHoursOfDay(forecast, now).find(isRainExpected);
  if (!hour) return null;
  const type = getSkyState(hour) === "snow" ? "snow" : "rain";
  return buildPhrase(({ formatTime }) =>
    t(`widgets.${type}.${hour.time <= now ? "now" : "later"}`, {
      time: formatTime(hour.time, forecast.timezone),
    }),
  );
}
