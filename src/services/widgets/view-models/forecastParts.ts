import type { PresentWeather } from "@/domain/forecast";
import { WIDGET_STALE_AGE_MS } from "@/domain/widgets";
import { describeSkyState, joinSentences, type Localization, type Phrase } from "@/i18n";
import { colors, scenePalettes } from "@/theme";
import type { Forecast, ForecastDay, SceneKind } from "@/types";
import type { WidgetColor, WidgetHeader, WidgetViewModel } from "@/types/widgetViewModels";
import type { ViewModelContext } from "./sharedParts";

/** The gradient stops short of the brighter middle of the sky, so that white text keeps a contrast of 4.5:1. */
const SKY_GRADIENT_END = 0.75;

/** Returns "5 h ago" for a stale forecast, and null for a recent one. */
export function describeAge(forecast: Forecast, { localization, now }: ViewModelContext): Phrase | null {
  const { t, display, spoken } = localization;
  const ageMs = now - forecast.fetchedAt;
  if (ageMs < WIDGET_STALE_AGE_MS) return null;
  return {
    text: display.formatAge(ageMs),
    spoken: t("widgets.updated", { age: spoken.formatAge(ageMs) }),
  };
}

/** The age of a stale forecast replaces the caption. */
export function buildForecastHeader(title: string, caption: string, age: Phrase | null): WidgetHeader {
  const ageCaption = age && { caption: age.text, captionColor: colors.yellow };
  return { title, caption, ...ageCaption, truncatedText: "title" };
}

/** Builds the headers that show the place and the time of the last download. */
export function buildUpdateTimeHeaders(
  forecast: Forecast,
  context: ViewModelContext,
): WidgetViewModel["headers"] {
  const updateTime = context.localization.display.formatTime(forecast.fetchedAt, forecast.timezone);
  const header = buildForecastHeader(context.data.place.name, updateTime, describeAge(forecast, context));
  return { small: header, medium: header };
}

export function getSkyPalette(sceneKind: SceneKind): WidgetViewModel["palette"] {
  const [top, middle] = scenePalettes[sceneKind].sky;
  return {
    backgroundTop: top,
    backgroundBottom: mixColors(top, middle, SKY_GRADIENT_END),
    secondaryText: colors.primary,
  };
}

/** The Android library needs `#RRGGBB`, which d3's colour scales do not return. */
function mixColors(startColor: WidgetColor, endColor: WidgetColor, fraction: number): WidgetColor {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [startColor, endColor].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * fraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

export function describeHighAndLow(day: ForecastDay | null, { t, display, spoken }: Localization): Phrase {
  return {
    text: t("widgets.highAndLow", {
      high: display.formatTemperature(day?.tMax),
      low: display.formatTemperature(day?.tMin),
    }),
    spoken: t("forecast.spoken.highAndLow", {
      high: spoken.formatTemperature(day?.tMax),
      low: spoken.formatTemperature(day?.tMin),
    }),
  };
}

/** Returns what a screen reader says about the present temperature and sky. */
export function describePresentWeather(present: PresentWeather, { t, spoken }: Localization): string {
  return joinSentences([
    t("today.conditions.temperature", { temperature: spoken.formatTemperature(present.tempC) }),
    describeSkyState(present.skyState, present.isDay, t),
  ]);
}
