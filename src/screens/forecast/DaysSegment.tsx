import type { ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import { buildDaysChart, DayList } from "@/components/forecast";
import { AppText, Card, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { isLateNight, listDayOutlooks, summarizeWeek, type WeekSummary } from "@/domain/forecast";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { TodayWeather } from "@/hooks/today";
import type { Localization } from "@/i18n";
import type { Place } from "@/types";
import { ReliabilityCard } from "../reliability";
import { SegmentScrollView } from "./SegmentScrollView";

interface DaysSegmentProps {
  place: Place;
  weather: TodayWeather;
}

export function DaysSegment({ place, weather: { forecast, present, now } }: DaysSegmentProps): ReactNode {
  const localization = useLocalization();
  const { isTablet } = useLayout();
  const leadScores = useReliabilitySummary(place.siteId)?.leads ?? [];
  const { t, buildPhrase } = localization;
  const days = listDayOutlooks(forecast, now);
  const week = summarizeWeek(days);
  const { trend } = week;
  const trendPhrase =
    trend &&
    buildPhrase((formatter) =>
      t(`forecast.days.trend.${trend.direction}`, {
        temperature: formatter.formatTemperature(trend.day.tMax),
        weekday: formatter.formatDate(trend.day.date, "weekday"),
      }),
    );
  return (
    <SegmentScrollView place={place}>
      <TwoPaneLayout
        primary={
          <>
            <ChartCard
              title={describeWeekRain(week, isLateNight(now, forecast.timezone), localization)}
              header={trendPhrase && <AppText variant="secondary" phrase={trendPhrase} className="-mt-2" />}
              chart={buildDaysChart(days, leadScores, localization)}
            />
            {isTablet && <ReliabilityCard place={place} />}
          </>
        }
        secondary={
          days.length > 0 && (
            <Card>
              <DayList
                days={days}
                leadScores={leadScores}
                currentC={present.tempC}
                timezone={forecast.timezone}
              />
            </Card>
          )
        }
      />
    </SegmentScrollView>
  );
}

function describeWeekRain(
  { firstWetDay, isDry }: WeekSummary,
  isTomorrowAmbiguous: boolean,
  { t, display }: Localization,
): string {
  if (!firstWetDay) return t(isDry ? "forecast.days.dryWeek" : "today.nextDays.title");
  const nearDayNames = isTomorrowAmbiguous ? (["today"] as const) : (["today", "tomorrow"] as const);
  return t(`forecast.days.wet.${nearDayNames.at(firstWetDay.leadDays) ?? "weekday"}`, {
    precipitation: t(firstWetDay.skyState === "snow" ? "common.sky.snow" : "common.sky.rain"),
    weekday: display.formatDate(firstWetDay.date, "weekday"),
  });
}
