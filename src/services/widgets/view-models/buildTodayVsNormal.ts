import { scaleLinear } from "d3-scale";
import { compareWithNormal, type NormalComparison } from "@/domain/climate";
import { findToday, getPresentWeather, getWeatherIconName } from "@/domain/forecast";
import { capitalizeText, describeSkyState, joinSentences, type Localization } from "@/i18n";
import { describeComparison } from "@/i18n/describeComparison";
import { colors } from "@/theme";
import type { ForecastDay } from "@/types";
import type { LockScreenContent, TemperatureRange, WidgetViewModel } from "@/types/widgetViewModels";
import { isPresent } from "@/utils";
import {
  buildUpdateTimeHeaders,
  describeAge,
  describeHighAndLow,
  describePresentWeather,
  getSkyPalette,
} from "./forecastParts";
import { buildDefaults, roundCoordinate, type ViewModelContext } from "./sharedParts";

/** The ring of the circular widget is half full on a normal day, and full at this anomaly. */
const GAUGE_LIMIT_C = 6;

export function buildTodayVsNormal(context: ViewModelContext): WidgetViewModel | null {
  const { localization, now } = context;
  const { t, display } = localization;
  const { place, forecast, summary } = context.data;
  const present = forecast && getPresentWeather(forecast, now);
  if (!forecast || !present) return null;

  const today = findToday(forecast, now);
  const comparison = summary && today ? compareWithNormal(summary, today) : null;
  const comparisonPhrase = comparison && describeComparison("normal", comparison.anomalyC, localization);
  // The forecast is worth showing while the normals still download.
  const headline = comparisonPhrase?.text ?? describeSkyState(present.skyState, present.isDay, t);
  const temperature = display.formatTemperature(present.tempC);
  const highAndLow = describeHighAndLow(today, localization);
  const age = describeAge(forecast, context);

  return {
    ...buildDefaults(context),
    palette: getSkyPalette(present.sceneKind),
    spokenLabel: joinSentences([
      place.name,
      describePresentWeather(present, localization),
      comparisonPhrase?.spoken,
      highAndLow.spoken,
      age?.spoken,
    ]),
    headers: buildUpdateTimeHeaders(forecast, context),
    content: {
      type: "todayVsNormal",
      temperature,
      iconName: getWeatherIconName(present.skyState, present.isDay),
      headline,
      highAndLow: highAndLow.text,
      ranges: buildRanges(today, comparison, localization),
    },
    lockScreen: {
      title: `${temperature} ${place.name}`,
      lines: [headline, age?.text ?? highAndLow.text],
      inlineText: `${temperature} · ${age?.text ?? headline}`,
      gauge: { ...buildGauge(comparison, localization), caption: age?.text },
    },
  };
}

function buildGauge(
  comparison: NormalComparison | null,
  { display }: Localization,
): NonNullable<LockScreenContent["gauge"]> {
  const getFraction = scaleLinear([-GAUGE_LIMIT_C, GAUGE_LIMIT_C], [0, 1]).clamp(true);
  return {
    text: display.formatTemperatureDifference(comparison?.anomalyC, { isSigned: true }),
    fraction: comparison ? roundCoordinate(getFraction(comparison.anomalyC)) : 0,
  };
}

/** Puts today's range and the normal range on one scale. A range with a missing end is left out. */
function buildRanges(
  today: ForecastDay | null,
  comparison: NormalComparison | null,
  { t, display }: Localization,
): TemperatureRange[] {
  const ranges = [
    { label: capitalizeText(t("format.today")), lowC: today?.tMin, highC: today?.tMax, color: colors.yellow },
    {
      label: t("history.normal"),
      lowC: comparison?.normalTMin,
      highC: comparison?.normalTMax,
      color: colors.primary,
    },
  ].flatMap(({ lowC, highC, ...range }) =>
    isPresent(lowC) && isPresent(highC) ? { ...range, lowC, highC } : [],
  );
  const temperaturesC = ranges.flatMap(({ lowC, highC }) => [lowC, highC]);
  const getPosition = scaleLinear([Math.min(...temperaturesC) - 1, Math.max(...temperaturesC) + 1], [0, 1]);
  return ranges.map(({ lowC, highC, ...range }) => ({
    ...range,
    low: display.formatTemperature(lowC),
    high: display.formatTemperature(highC),
    start: roundCoordinate(getPosition(lowC)),
    end: roundCoordinate(getPosition(highC)),
  }));
}
