import { extent, sort } from "d3-array";
import type { Pair } from "@/domain/compare";
import type { QuantityKind } from "@/domain/units";
import { capitalizeText, joinSentences, type Formatter, type Localization, type Phrase } from "@/i18n";
import type { Measurement } from "@/types";
import { isPresent } from "@/utils";
import type { ChartLabel } from "../charts";
import { SERIES_STYLES, type ComparedPlace } from "./comparedPlace";

/** Builds a chart's readout: the point's time, then one line per place. */
export function describeChartPoint(
  places: Pair<ComparedPlace>,
  formatTime: (formatter: Formatter) => string,
  formatValue: (formatter: Formatter, placeIndex: number) => string,
  { t, display, spoken }: Localization,
): Phrase {
  const listLines = (formatter: Formatter): string[] => [
    capitalizeText(formatTime(formatter)),
    ...places.map(({ name }, index) => t("compare.value", { name, value: formatValue(formatter, index) })),
  ];
  return { text: listLines(display).join("\n"), spoken: joinSentences(listLines(spoken)) };
}

/** Says between which values each place's series lies. */
export function describeRanges(
  places: Pair<ComparedPlace>,
  series: Pair<Measurement[]>,
  kind: QuantityKind,
  { t, spoken }: Localization,
): string[] {
  return places.map(({ name }, index) => {
    const [min, max] = extent(series[index].filter(isPresent));
    return t("compare.range", {
      name,
      min: spoken.formatQuantity(kind, min),
      max: spoken.formatQuantity(kind, max),
    });
  });
}

/** Labels the highest or the lowest value of both places' metric `series`, in the colour of its place. */
export function labelExtreme(
  extreme: "highest" | "lowest",
  series: Pair<Measurement[]>,
  kind: QuantityKind,
  { display, convertValue }: Localization,
): ChartLabel[] {
  const points = series.flatMap((values, placeIndex) =>
    values.flatMap((value, index) =>
      value === null ? [] : [{ value, index, color: SERIES_STYLES[placeIndex].color }],
    ),
  );
  const isBelow = extreme === "lowest";
  const point = sort(points, ({ value }) => (isBelow ? value : -value)).at(0);
  if (!point) return [];
  return [
    {
      ...point,
      isBelow,
      value: convertValue(kind, point.value),
      text: display.formatQuantity(kind, point.value),
    },
  ];
}

/** Plays the first place, a pause, and then the second on the same scale of pitch. */
export function joinAudioSeries([first, second]: Pair<Measurement[]>): Measurement[] {
  return [...first, ...Array<null>(Math.ceil(first.length / 8)).fill(null), ...second];
}

/** Labels a tick, whose `value` is already in the user's unit. */
export function formatAxisValue(
  kind: QuantityKind,
  value: number,
  { display, convertValue }: Localization,
): string {
  const origin = convertValue(kind, 0);
  return display.formatQuantity(kind, (value - origin) / (convertValue(kind, 1) - origin));
}
