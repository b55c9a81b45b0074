import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getSkyState } from "@/domain/forecast";
import type { TimeInterval, ViewingWindow } from "@/domain/sky";
import { describeSkyState, joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { ForecastHour } from "@/types";
import { HOUR_MS } from "@/utils";
import { AppText, SpokenGroup } from "../ui";
import { WeatherIcon } from "../weather";
import { getBodyColor } from "./BodyIcon";

interface NightTimelineProps {
  night: TimeInterval;
  /** The forecast hours within `night`. */
  hours: ForecastHour[];
  windows: ViewingWindow[];
  timezone: string;
}

function getPercentOfNight(durationMs: number, { start, end }: TimeInterval): number {
  return (100 * durationMs) / (end - start);
}

/** The weather, and a bar for each body while it is up, on one axis from dusk to dawn. */
export function NightTimeline({ night, hours, windows, timezone }: NightTimelineProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  return (
    <View className="gap-2.5">
      <WeatherStrip night={night} hours={hours} timezone={timezone} />
      {windows.map(({ bodyId, start, end }) => (
        <SpokenGroup
          key={`${bodyId}/${start}`}
          label={t("sky.night.window", {
            name: t(`sky.bodies.${bodyId}`),
            start: spoken.formatTime(start, timezone),
            end: spoken.formatTime(end, timezone),
          })}
          className="gap-1"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="secondary" weight="medium" color={colors.primary}>
              {t(`sky.bodies.${bodyId}`)}
            </AppText>
            <AppText variant="label">{`${display.formatTime(start, timezone)}–${display.formatTime(end, timezone)}`}</AppText>
          </View>
          <View className="h-1.5 rounded-full bg-track">
            <View
              className="absolute h-1.5 rounded-full"
              style={{
                left: `${getPercentOfNight(start - night.start, night)}%`,
                width: `${getPercentOfNight(end - start, night)}%`,
                backgroundColor: getBodyColor(bodyId),
              }}
            />
          </View>
        </SpokenGroup>
      ))}
    </View>
  );
}

/** Evenly spaced hours, each centred on its time. */
function WeatherStrip({ night, hours, timezone }: Omit<NightTimelineProps, "windows">): ReactNode {
  const { t, display, spoken } = useLocalization();
  const maxColumnCount = useLayout().isCompact ? 4 : 7;
  const hoursPerColumn = Math.ceil(hours.length / maxColumnCount);
  const halfColumnMs = (hoursPerColumn * HOUR_MS) / 2;
  const columns = hours
    .filter(({ time }) => time - halfColumnMs >= night.start && time + halfColumnMs <= night.end)
    .filter((_, index) => index % hoursPerColumn === 0);
  if (columns.length === 0) return null;

  return (
    <SpokenGroup
      label={joinSentences(
        columns.map(
          (hour) =>
            `${spoken.formatHour(hour.time, timezone)}: ${describeSkyState(getSkyState(hour), false, t)}`,
        ),
      )}
      className="flex-row"
    >
      <View style={{ width: `${getPercentOfNight(columns[0].time - halfColumnMs - night.start, night)}%` }} />
      {columns.map((hour) => (
        <View
          key={hour.time}
          className="items-center"
          style={{ width: `${getPercentOfNight(2 * halfColumnMs, night)}%` }}
        >
          <WeatherIcon skyState={getSkyState(hour)} isDay={false} size={32} />
          <AppText variant="caption">{display.formatHour(hour.time, timezone)}</AppText>
        </View>
      ))}
    </SpokenGroup>
  );
}
