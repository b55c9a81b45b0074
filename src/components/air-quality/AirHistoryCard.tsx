import { range } from "d3-array";
import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { AIR_HISTORY_DAY_COUNT, rateAqi, summarizeAirHistory } from "@/domain/air-quality";
import { joinSentences } from "@/i18n";
import type { AirQualityDay, IndexScale } from "@/types/airQuality";
import { ChartCard, type ChartModel } from "../charts";
import { AppText, RowList } from "../ui";
import { buildAqiBars } from "./buildAqiBars";
import { formatCategory, formatRating } from "./formatRating";
import { RatingRow } from "./RatingRow";

const FIRST_TICK_INDEX = 1;
const TICK_INTERVAL_DAYS = 9;

interface AirHistoryCardProps {
  days: AirQualityDay[];
  scale: IndexScale;
}

export function AirHistoryCard({ days, scale }: AirHistoryCardProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const summary = summarizeAirHistory(days, scale);
  const dayCount = AIR_HISTORY_DAY_COUNT;
  const title = summary
    ? t(summary.hasMajority ? "airQuality.history.mostly" : "airQuality.history.often", {
        dayCount,
        category: t(`airQuality.categories.${summary.usualCategory}`),
      })
    : t("airQuality.history.title", { dayCount });
  const caption = t("airQuality.history.caption", { index: t(`airQuality.metrics.${scale}`) });
  const worstDay =
    summary &&
    buildPhrase((formatter) =>
      t("airQuality.history.worstDay", {
        date: formatter.formatDate(summary.worstDay.date, "dayMonth"),
        value: formatter.formatNumber(summary.worstDay.aqi),
      }),
    );

  const chart: ChartModel = {
    ...buildAqiBars({ scale, values: days.map((day) => day.peakAqi) }, display),
    summary: joinSentences([caption, title, worstDay?.spoken]),
    xTicks: range(FIRST_TICK_INDEX, days.length, TICK_INTERVAL_DAYS).map((index) => ({
      index,
      label: display.formatDate(days[index].date, "dayMonthShort"),
    })),
    describePoint(index) {
      const { date, peakAqi } = days[index];
      return buildPhrase((formatter) =>
        t("airQuality.point", {
          name: formatter.formatDate(date, "dayMonthShort"),
          value: formatRating(peakAqi === null ? null : rateAqi(scale, peakAqi), formatter, t),
        }),
      );
    },
  };

  return (
    <ChartCard title={title} chart={chart} subtitle={caption}>
      {summary && (
        <RowList>
          {summary.bands.map(({ rating, dayCount: count }) => {
            const name = formatCategory(rating, t);
            const value = t("airQuality.days", { count });
            return (
              <RatingRow
                key={rating.bandIndex}
                rating={rating}
                title={name}
                value={value}
                spokenLabel={t("airQuality.namedValue", { name, value })}
              />
            );
          })}
        </RowList>
      )}
      {worstDay && <AppText variant="secondary" phrase={worstDay} />}
    </ChartCard>
  );
}
