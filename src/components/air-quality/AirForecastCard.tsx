import type { ReactNode } from "react";
import { useLocalization, useNow } from "@/contexts";
import { rateHour, type AirOutlook, type RatedDay } from "@/domain/air-quality";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import type { IsoDate } from "@/types";
import { addDays, getLocalDate, getLocalInstant, HOUR_MS } from "@/utils";
import { ChartCard, type ChartModel } from "../charts";
import { RowList } from "../ui";
import { buildAqiBars } from "./buildAqiBars";
import { formatCategory, formatRating } from "./formatRating";
import { RatingRow } from "./RatingRow";

const NOON_HOUR = 12;

interface AirForecastCardProps {
  outlook: AirOutlook;
  timezone: string;
}

export function AirForecastCard({ outlook, timezone }: AirForecastCardProps): ReactNode {
  const localization = useLocalization();
  const now = useNow();
  const { t, display, buildPhrase } = localization;
  const { scale, hours, days } = outlook;
  const today = getLocalDate(now, timezone);
  const title = describeChange(outlook, today, localization);
  const caption = t("airQuality.forecast.caption", { index: t(`airQuality.metrics.${scale}`) });
  const findHourIndex = (instant: number): number => hours.findIndex(({ time }) => instant < time + HOUR_MS);
  const values = hours.map((hour) => hour[scale]);
  const nowIndex = findHourIndex(now);

  const chart: ChartModel = {
    ...buildAqiBars({ scale, values, dimmedBarCount: nowIndex }, display),
    summary: joinSentences([caption, title, ...days.map((day) => describeDay(day, today, localization))]),
    marker: { index: nowIndex, value: values[nowIndex] },
    xTicks: days.map(({ date }) => ({
      index: findHourIndex(getLocalInstant(date, NOON_HOUR, timezone)),
      label: capitalizeText(
        date === today ? t("forecast.days.todayShort") : display.formatDate(date, "weekdayShort"),
      ),
      isEmphasized: date === today,
    })),
    describePoint: (index) =>
      buildPhrase((formatter) =>
        t("airQuality.point", {
          name: capitalizeText(formatter.formatDayAndTime(hours[index].time, now, timezone)),
          value: formatRating(rateHour(hours[index], scale), formatter, t),
        }),
      ),
  };

  return (
    <ChartCard title={title} chart={chart} subtitle={caption}>
      <RowList>
        {days.map((day) => (
          <RatingRow
            key={day.date}
            rating={day}
            title={capitalizeText(display.formatRelativeDate(day.date, today))}
            value={t("airQuality.forecast.peak", { value: display.formatNumber(day.aqi) })}
            subtitle={formatCategory(day, t)}
            spokenLabel={describeDay(day, today, localization)}
          />
        ))}
      </RowList>
    </ChartCard>
  );
}

function describeChange({ days, change }: AirOutlook, today: IsoDate, { t, display }: Localization): string {
  if (!change) return t(days.length > 1 ? "airQuality.forecast.steady" : "airQuality.forecast.todayOnly");
  return change.date === addDays(today, 1)
    ? t(`airQuality.forecast.${change.direction}Tomorrow`)
    : t(`airQuality.forecast.${change.direction}`, { weekday: display.formatDate(change.date, "weekday") });
}

function describeDay(day: RatedDay, today: IsoDate, { t, spoken }: Localization): string {
  return t("airQuality.forecast.day", {
    day: capitalizeText(spoken.formatRelativeDate(day.date, today)),
    value: formatRating(day, spoken, t),
  });
}
