import type { ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import {
  buildDaysChart,
  createDayScale,
  DayList,
  describeWeekDetails,
  describeWeekRain,
} from "@/components/forecast";
import { Card, Grid } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { isLateNight, listDayOutlooks, summarizeWeek } from "@/domain/forecast";
import { MAX_LEAD_DAYS } from "@/domain/reliability";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { TodayWeather } from "@/hooks/today";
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
  const { t } = localization;
  const { timezone } = forecast;
  const days = listDayOutlooks(forecast, now);
  const nearDays = days.filter((day) => day.leadDays <= MAX_LEAD_DAYS);
  const laterDays = days.slice(nearDays.length);
  const listProps = { scale: createDayScale(days), leadScores, currentC: present.tempC, timezone };
  const week = summarizeWeek(days);
  const details = describeWeekDetails(week, localization);
  return (
    <SegmentScrollView place={place}>
      <Grid columnCount={isTablet ? 2 : 1}>
        <ChartCard
          isStretched={isTablet}
          title={describeWeekRain(week, isLateNight(now, timezone), localization)}
          subtitle={details.text === "" ? null : details}
          chart={buildDaysChart(days, leadScores, localization)}
        />
        {isTablet && <ReliabilityCard place={place} />}
        <Card title={t("forecast.days.nearTitle")}>
          <DayList {...listProps} days={nearDays} />
        </Card>
        {laterDays.length > 0 && (
          <Card title={t("forecast.days.laterTitle")}>
            <DayList {...listProps} days={laterDays} />
          </Card>
        )}
      </Grid>
    </SegmentScrollView>
  );
}
