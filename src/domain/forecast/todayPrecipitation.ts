import type { Forecast, Instant, Measurement } from "@/types";
import { getLocalDate } from "@/utils";
import { findPeakHour, sumPrecipitation } from "./rain";
import { findDay, listHoursOfDates, listRemainingHoursOfDay } from "./selectors";
import { getPeriodSkyState } from "./skyState";

interface TodayPrecipitation {
  /** The amounts are in mm for rain, and in cm for snow. */
  kind: "rain" | "snow";
  totalAmount: Measurement;
  /** From the start of the current hour. */
  remainingAmount: Measurement;
  /** The start of the day's wettest hour. Null once that hour has begun. */
  peakTime: Instant | null;
}

export function summarizeTodayPrecipitation(forecast: Forecast, now: Instant): TodayPrecipitation {
  const today = getLocalDate(now, forecast.timezone);
  const hours = listHoursOfDates(forecast, today);
  const totalMm = sumPrecipitation(hours);
  const remainingMm = sumPrecipitation(listRemainingHoursOfDay(forecast, now));
  const peakHour = findPeakHour(hours, "precipMm");
  const peakTime = peakHour && peakHour.time > now ? peakHour.time : null;

  const snowfallCm = findDay(forecast, today)?.snowfallCm;
  if (snowfallCm && totalMm && getPeriodSkyState(hours) === "snow") {
    // Snowfall is stored by day, so its hours follow those of the water equivalent.
    const remainingCm = remainingMm === null ? null : (snowfallCm * remainingMm) / totalMm;
    return { kind: "snow", totalAmount: snowfallCm, remainingAmount: remainingCm, peakTime };
  }
  return { kind: "rain", totalAmount: totalMm, remainingAmount: remainingMm, peakTime };
}
