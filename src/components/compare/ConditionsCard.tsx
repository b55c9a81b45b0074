import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { mapPair, type Pair } from "@/domain/compare";
import { findToday, type PresentWeather } from "@/domain/forecast";
import { joinSentences, type Formatter, type Phrase } from "@/i18n";
import type { ForecastDay, Instant } from "@/types";
import { isPresent } from "@/utils";
import { AppText, Card, Grid, RowList, SpokenGroup } from "../ui";
import type { ComparedPlace } from "./comparedPlace";
import { ConditionsTile } from "./ConditionsTile";
import { describeTemperatureDifference } from "./describeDifference";

const DETAILS = ["feelsLike", "high", "low", "rain", "wind", "humidity", "daylight"] as const;

type Detail = (typeof DETAILS)[number];

function formatDetails(
  weather: PresentWeather,
  today: ForecastDay | null,
  formatter: Formatter,
): Record<Detail, string> {
  return {
    feelsLike: formatter.formatTemperature(weather.feelsLikeC),
    high: formatter.formatTemperature(today?.tMax),
    low: formatter.formatTemperature(today?.tMin),
    rain: formatter.formatRain(today?.precipMm),
    wind: formatter.formatWind(weather.windKmh),
    humidity: formatter.formatPercent(weather.humidityPercent),
    daylight: isPresent(today?.daylightSeconds)
      ? formatter.formatDuration(today.daylightSeconds * 1000)
      : formatter.formatNumber(null),
  };
}

interface ConditionsCardProps {
  places: Pair<ComparedPlace>;
  now: Instant;
}

/** The difference in one sentence, and the present weather side by side. */
export function ConditionsCard({ places, now }: ConditionsCardProps): ReactNode {
  const localization = useLocalization();
  const { t, display, spoken } = localization;
  const { isCompact } = useLayout();
  const temperatures = mapPair(places, ({ weather }) => weather.tempC);
  const [displayDetails, spokenDetails] = [display, spoken].map((formatter) =>
    mapPair(places, ({ weather, forecast }) => formatDetails(weather, findToday(forecast, now), formatter)),
  );
  return (
    <Card title={describeTemperatureDifference("now", places, temperatures, localization) ?? t("common.now")}>
      <Grid columnCount={isCompact ? 1 : 2} gap={8}>
        {places.map((place, index) => (
          <ConditionsTile key={index} place={place} now={now} />
        ))}
      </Grid>
      <RowList>
        {DETAILS.map((detail) => (
          <DetailRow
            key={detail}
            label={t(`compare.details.${detail}`)}
            entries={mapPair(places, ({ name }, index) => ({
              name,
              value: { text: displayDetails[index][detail], spoken: spokenDetails[index][detail] },
            }))}
          />
        ))}
      </RowList>
    </Card>
  );
}

interface DetailRowProps {
  label: string;
  entries: Pair<{ name: string; value: Phrase }>;
}

function DetailRow({ label, entries }: DetailRowProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  const listLines = (mode: keyof Phrase): string[] =>
    entries.map(({ name, value }) => t("compare.value", { name, value: value[mode] }));
  const spokenLabel = joinSentences([label, ...listLines("spoken")]);

  if (isCompact) {
    return (
      <SpokenGroup label={spokenLabel} className="py-2.5">
        <AppText variant="label" phrase={label} />
        <AppText phrase={listLines("text").join("\n")} />
      </SpokenGroup>
    );
  }
  return (
    <SpokenGroup label={spokenLabel} className="flex-row items-center gap-2 py-2.5">
      <AppText weight="medium" phrase={entries[0].value} className="flex-1" />
      <AppText variant="label" phrase={label} className="max-w-[45%] text-center" />
      <AppText weight="medium" phrase={entries[1].value} className="flex-1 text-right" />
    </SpokenGroup>
  );
}
