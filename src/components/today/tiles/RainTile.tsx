import { max } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import {
  findPeakHour,
  isRainExpected,
  listHoursOfDates,
  listRemainingHoursOfDay,
  summarizeTodayPrecipitation,
} from "@/domain/forecast";
import type { Phrase } from "@/i18n";
import type { ForecastHour, Instant } from "@/types";
import { getLocalDate, HOUR_MS } from "@/utils";
import { DRAWING_HEIGHT, QuantityTile, type WeatherTileProps } from "./Tile";

/** The scale reaches at least this hourly amount, so that drizzle does not look like a downpour. */
const MIN_SCALE_TOP_MM = 1.5;
const MIN_BAR_HEIGHT = 2;

export function RainTile({ forecast, now }: WeatherTileProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const { timezone } = forecast;
  const { kind, totalAmount, remainingAmount, peakTime } = summarizeTodayPrecipitation(forecast, now);

  function describeRestOfDay(): Phrase | string | null {
    if (peakTime !== null)
      return t("today.tiles.rain.heaviest", { time: display.formatTime(peakTime, timezone) });
    if (remainingAmount)
      return buildPhrase(({ formatQuantity }) =>
        t("today.tiles.rain.remaining", { amount: formatQuantity(kind, remainingAmount) }),
      );
    const likeliestHour = findPeakHour(
      listRemainingHoursOfDay(forecast, now).filter(isRainExpected),
      "precipProb",
    );
    if (likeliestHour)
      return buildPhrase(({ formatPercent }) =>
        t("forecast.spoken.rainChance", { chance: formatPercent(likeliestHour.precipProb) }),
      );
    if (remainingAmount === null) return null;
    return t(totalAmount === 0 ? "today.tiles.rain.dryDay" : "today.tiles.rain.dryFromNow");
  }

  return (
    <QuantityTile
      icon={kind === "snow" ? "weather-snowy" : "weather-pouring"}
      title={t(`today.tiles.${kind}.title`)}
      kind={kind}
      value={totalAmount}
      caption={describeRestOfDay()}
      renderDrawing={() => (
        <RainBars hours={listHoursOfDates(forecast, getLocalDate(now, timezone))} now={now} />
      )}
    />
  );
}

interface RainBarsProps {
  hours: ForecastHour[];
  now: Instant;
}

function RainBars({ hours, now }: RainBarsProps): ReactNode {
  const scaleTopMm = Math.max(MIN_SCALE_TOP_MM, max(hours, (hour) => hour.precipMm) ?? 0);
  return (
    <View className="flex-row gap-0.5" style={{ height: DRAWING_HEIGHT }}>
      {hours.map(({ time, precipMm }) => (
        <View key={time} className="flex-1 justify-end rounded-sm bg-raised">
          <View
            className={`rounded-sm bg-cyan ${precipMm && now < time + HOUR_MS ? "" : "opacity-40"}`}
            style={{
              height:
                precipMm === null ? 0 : Math.max(MIN_BAR_HEIGHT, (precipMm / scaleTopMm) * DRAWING_HEIGHT),
            }}
          />
        </View>
      ))}
    </View>
  );
}
