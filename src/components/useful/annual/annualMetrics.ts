import { DAY_THRESHOLDS, type AnnualMetric } from "@/domain/climate";
import type { QuantityKind } from "@/domain/units";
import type { TranslationKey } from "@/i18n";
import { colors } from "@/theme";
import type { AnnualChartStyle } from "./buildAnnualChart";

interface MetricStyle extends AnnualChartStyle {
  nameKey: TranslationKey;
  definitionKey: TranslationKey;
  threshold?: [QuantityKind, number];
}

const TEMPERATURE_STYLE = { unit: "temperature", color: colors.coral, belowColor: colors.blue } as const;

export const ANNUAL_METRIC_STYLES: Record<AnnualMetric, MetricStyle> = {
  meanTemperature: {
    ...TEMPERATURE_STYLE,
    nameKey: "useful.annual.metrics.meanTemperature",
    definitionKey: "useful.annual.definitions.meanTemperature",
  },
  meanHigh: {
    ...TEMPERATURE_STYLE,
    nameKey: "useful.annual.metrics.meanHigh",
    definitionKey: "useful.annual.definitions.meanHigh",
  },
  meanLow: {
    ...TEMPERATURE_STYLE,
    nameKey: "useful.annual.metrics.meanLow",
    definitionKey: "useful.annual.definitions.meanLow",
  },
  rain: {
    unit: "rain",
    color: colors.cyan,
    nameKey: "useful.annual.metrics.rain",
    definitionKey: "useful.annual.definitions.rain",
  },
  rainyDays: {
    unit: "days",
    color: colors.cyan,
    nameKey: "useful.annual.metrics.rainyDays",
    definitionKey: "history.measures.heavyRainDays.definition",
    threshold: ["rain", DAY_THRESHOLDS.rainyMm],
  },
  frostDays: {
    unit: "days",
    color: colors.blue,
    nameKey: "useful.annual.topics.frost",
    definitionKey: "history.measures.frostDays.definition",
    threshold: ["temperature", DAY_THRESHOLDS.frostC],
  },
  hotDays: {
    unit: "days",
    color: colors.coral,
    nameKey: "history.measures.hotDays.name",
    definitionKey: "history.measures.hotDays.definition",
    threshold: ["temperature", DAY_THRESHOLDS.hotC],
  },
  tropicalNights: {
    unit: "days",
    color: colors.orange,
    nameKey: "useful.annual.metrics.tropicalNights",
    definitionKey: "useful.annual.definitions.tropicalNights",
    threshold: ["temperature", DAY_THRESHOLDS.tropicalNightC],
  },
  snowfall: {
    unit: "snow",
    color: colors.violet,
    nameKey: "useful.annual.topics.snow",
    definitionKey: "useful.annual.definitions.snowfall",
  },
  meanWind: {
    unit: "wind",
    color: colors.green,
    belowColor: colors.caption,
    nameKey: "useful.annual.topics.wind",
    definitionKey: "useful.annual.definitions.meanWind",
  },
  sunshine: {
    unit: "hours",
    color: colors.amber,
    belowColor: colors.caption,
    nameKey: "useful.annual.topics.sunshine",
    definitionKey: "history.measures.sunshine.definition",
  },
  soilMoisture: {
    unit: "percent",
    color: colors.lime,
    belowColor: colors.orange,
    nameKey: "useful.annual.topics.soil",
    definitionKey: "history.measures.soilMoisture.definition",
  },
};
