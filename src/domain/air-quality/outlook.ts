import { greatest, groups, max, reverse, sort } from "d3-array";
import type { Instant, IsoDate, WeatherLocation } from "@/types";
import type { AirQualityDay, AirQualityHour, IndexScale } from "@/types/airQuality";
import { addDays, getLocalDate, getLocalInstant, HOUR_MS, listDates } from "@/utils";
import { getIndexScale } from "./coverage";
import { rateAqi, type AqiRating } from "./indices";

export const AIR_FORECAST_DAY_COUNT = 4;
export const AIR_HISTORY_DAY_COUNT = 30;

export interface RatedDay extends AqiRating {
  date: IsoDate;
}

export interface AirOutlook {
  scale: IndexScale;
  /** From today's midnight. */
  hours: AirQualityHour[];
  /** The peak of each day that has values. Today's leaves out the hours that have passed. */
  days: RatedDay[];
  /** The worst day when its band is above today's, else the first day with a lower band. */
  change: { direction: "worse" | "better"; date: IsoDate } | null;
}

interface BandCount {
  /** The rating of the band's cleanest day. */
  rating: AqiRating;
  dayCount: number;
}

interface AirHistorySummary {
  /** The bands that occurred, cleanest first. */
  bands: BandCount[];
  /** The most frequent category. Of two that are equally frequent, it is the worse one. */
  usualCategory: AqiRating["category"];
  /** More than half of the days have `usualCategory`. */
  hasMajority: boolean;
  worstDay: RatedDay;
}

/** Lists the hours of one local date. A date with a DST change has 23 or 25. */
export function listAirHoursOfDate(
  hours: AirQualityHour[],
  date: IsoDate,
  timezone: string,
): AirQualityHour[] {
  const start = getLocalInstant(date, 0, timezone);
  const end = getLocalInstant(date, 24, timezone);
  return hours.filter(({ time }) => start <= time && time < end);
}

export function listDailyPeaks(
  hours: AirQualityHour[],
  location: WeatherLocation,
  dates: IsoDate[],
): AirQualityDay[] {
  const scale = getIndexScale(location);
  return dates.map((date) => ({
    date,
    peakAqi: max(listAirHoursOfDate(hours, date, location.timezone), (hour) => hour[scale]) ?? null,
  }));
}

/** Leaves out the days without a value. */
function rateDays(days: AirQualityDay[], scale: IndexScale): RatedDay[] {
  return days.flatMap(({ date, peakAqi }) =>
    peakAqi === null ? [] : [{ date, ...rateAqi(scale, peakAqi) }],
  );
}

export function buildAirOutlook(
  hours: AirQualityHour[],
  location: WeatherLocation,
  now: Instant,
): AirOutlook {
  const scale = getIndexScale(location);
  const today = getLocalDate(now, location.timezone);
  const dates = listDates(today, addDays(today, AIR_FORECAST_DAY_COUNT - 1));
  const upcomingHours = hours.filter(({ time }) => time + HOUR_MS > now);
  const days = rateDays(listDailyPeaks(upcomingHours, location, dates), scale);
  return {
    scale,
    hours: days.flatMap(({ date }) => listAirHoursOfDate(hours, date, location.timezone)),
    days,
    change: findBandChange(days),
  };
}

function findBandChange([firstDay, ...laterDays]: RatedDay[]): AirOutlook["change"] {
  const worstDay = greatest(laterDays, (day: RatedDay) => day.bandIndex);
  if (worstDay && worstDay.bandIndex > firstDay.bandIndex) return { direction: "worse", date: worstDay.date };
  const betterDay = laterDays.find((day) => day.bandIndex < firstDay.bandIndex);
  return betterDay ? { direction: "better", date: betterDay.date } : null;
}

/** Returns null when no day has a value. */
export function summarizeAirHistory(days: AirQualityDay[], scale: IndexScale): AirHistorySummary | null {
  const ratedDays = rateDays(days, scale);
  const worstDay = greatest(ratedDays, (day: RatedDay) => day.aqi);
  const bands = groups(
    sort(ratedDays, (day) => day.aqi),
    (day) => day.bandIndex,
  ).map(([, bandDays]) => ({
    rating: bandDays[0],
    dayCount: bandDays.length,
  }));
  const usualBand = greatest(reverse(bands), (band: BandCount) => band.dayCount);
  if (!usualBand || !worstDay) return null;
  const hasMajority = usualBand.dayCount > ratedDays.length / 2;
  return { bands, usualCategory: usualBand.rating.category, hasMajority, worstDay };
}
