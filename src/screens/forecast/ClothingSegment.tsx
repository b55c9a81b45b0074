import type { ReactNode } from "react";
import { View } from "react-native";
import { AdviceSummary } from "@/components/clothing";
import { DateHeading } from "@/components/forecast";
import { AppText, Card, Grid } from "@/components/ui";
import { WeatherIcon } from "@/components/weather";
import { useLayout, useLocalization, useSettings } from "@/contexts";
import {
  computeClothingAdvice,
  listDayParts,
  type ClothingPeriod,
  type DayPartName,
} from "@/domain/clothing";
import { getPeriodSkyState, isLateNight, listHoursBetween } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import { describeSkyState } from "@/i18n";
import { describeComfortOffset } from "@/i18n/describeComfortOffset";
import type { Forecast, Place } from "@/types";
import { addDays, getLocalDate } from "@/utils";
import { SegmentScrollView } from "./SegmentScrollView";

const LEAD_DAYS = [1, 2];
const LATE_NIGHT_LEAD_DAYS = [0, ...LEAD_DAYS];

interface ClothingSegmentProps {
  place: Place;
  weather: TodayWeather;
}

export function ClothingSegment({ place, weather: { forecast, now } }: ClothingSegmentProps): ReactNode {
  const localization = useLocalization();
  const { comfortOffsetC } = useSettings();
  const { isTablet } = useLayout();
  const today = getLocalDate(now, forecast.timezone);
  const shownLeads = isLateNight(now, forecast.timezone) ? LATE_NIGHT_LEAD_DAYS : LEAD_DAYS;
  const dates = shownLeads.map((leadDays) => addDays(today, leadDays));
  return (
    <SegmentScrollView place={place}>
      <View className="gap-3">
        {dates.map((date) => (
          <View key={date} className="gap-2">
            <DateHeading date={date} today={today} variant="detailTitle" className="px-1 pt-1" />
            <Grid columnCount={isTablet ? 3 : 1}>
              {listDayParts(date, forecast.timezone).map((period) => (
                <DayPartCard
                  key={period.name}
                  forecast={forecast}
                  period={period}
                  comfortOffsetC={comfortOffsetC}
                />
              ))}
            </Grid>
          </View>
        ))}
      </View>
      {comfortOffsetC !== 0 && (
        <AppText
          variant="label"
          phrase={describeComfortOffset(comfortOffsetC, localization)}
          className="text-center"
        />
      )}
    </SegmentScrollView>
  );
}

interface DayPartCardProps {
  forecast: Forecast;
  period: ClothingPeriod<DayPartName>;
  comfortOffsetC: number;
}

function DayPartCard({ forecast, period, comfortOffsetC }: DayPartCardProps): ReactNode {
  const { t, display } = useLocalization();
  const { isCompact } = useLayout();
  const { timezone } = forecast;
  const hours = listHoursBetween(forecast, period.start, period.end);
  const skyState = getPeriodSkyState(hours);
  const isDay = hours.filter((hour) => hour.isDay).length >= hours.length / 2;
  return (
    <Card isStretched>
      <View accessible className="flex-row items-center gap-3 border-b border-line pb-3">
        <View className="flex-1">
          <AppText variant="cardTitle">{t(`clothing.dayParts.${period.name}`)}</AppText>
          <AppText variant="label">
            {display.formatTime(period.start, timezone)}–{display.formatTime(period.end, timezone)}
            {isCompact ? "\n" : " · "}
            {describeSkyState(skyState, isDay, t)}
          </AppText>
        </View>
        <WeatherIcon skyState={skyState} isDay={isDay} size={44} />
      </View>
      <AdviceSummary advice={computeClothingAdvice(forecast, period, comfortOffsetC)} timezone={timezone} />
    </Card>
  );
}
