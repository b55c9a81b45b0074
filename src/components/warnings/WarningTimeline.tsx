import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { useLocalization, useNow } from "@/contexts";
import { getEnclosingWindow } from "@/domain/warnings";
import { capitalizeText } from "@/i18n";
import type { Instant, IsoDate } from "@/types";
import type { WarningPeriod } from "@/types/warnings";
import { clampValue, getLocalDate, getLocalInstant, listDates } from "@/utils";
import { AppText } from "../ui";
import { LEVEL_COLORS } from "./appearance";

const TICK_HOURS = [6, 12, 18];

/** The services warn at most three days ahead. */
const MAX_DAY_COUNT = 4;

interface WarningTimelineProps {
  periods: WarningPeriod[];
  timezone: string;
}

/** One 24-hour bar per day of the warning. Decorative: the list beside it gives the same periods in words. */
export function WarningTimeline({ periods, timezone }: WarningTimelineProps): ReactNode {
  const { display } = useLocalization();
  const now = useNow();
  const { start, end } = getEnclosingWindow(periods);
  const today = getLocalDate(now, timezone);
  const dates = listDates(getLocalDate(Math.max(start, now), timezone), getLocalDate(end - 1, timezone));
  return (
    <View aria-hidden className="gap-1.5">
      {dates.slice(0, MAX_DAY_COUNT).map((date) => (
        <View key={date}>
          <AppText variant="label">{capitalizeText(display.formatRelativeDate(date, today))}</AppText>
          <DayBar date={date} periods={periods} timezone={timezone} />
        </View>
      ))}
      <View className="flex-row justify-center">
        {TICK_HOURS.map((hour) => (
          <AppText key={hour} variant="caption" className="w-1/4 text-center">
            {display.formatHour(getLocalInstant(today, hour, timezone), timezone)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface DayBarProps extends WarningTimelineProps {
  date: IsoDate;
}

function DayBar({ date, periods, timezone }: DayBarProps): ReactNode {
  const now = useNow();
  const dayStart = getLocalInstant(date, 0, timezone);
  const dayEnd = getLocalInstant(date, 24, timezone);
  const getWidth = (from: Instant, to: Instant): DimensionValue =>
    `${clampValue((to - from) / (dayEnd - dayStart), 0, 1) * 100}%`;

  return (
    <View className="h-5 justify-center">
      <View className="h-3 overflow-hidden rounded-full bg-track">
        {periods.map(({ level, start, end }) => (
          <View
            key={start}
            className="absolute inset-y-0"
            style={{
              left: getWidth(dayStart, start),
              right: getWidth(end, dayEnd),
              backgroundColor: LEVEL_COLORS[level],
            }}
          />
        ))}
        {TICK_HOURS.map((hour) => (
          <View
            key={hour}
            className="absolute inset-y-0 w-px bg-card"
            style={{ left: getWidth(dayStart, getLocalInstant(date, hour, timezone)) }}
          />
        ))}
      </View>
      {dayStart <= now && now < dayEnd && (
        <View
          className="absolute inset-y-0 -ml-1 w-2 rounded-full border-2 border-card bg-primary"
          style={{ left: getWidth(dayStart, now) }}
        />
      )}
    </View>
  );
}
