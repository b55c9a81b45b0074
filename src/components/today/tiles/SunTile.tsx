import { useMemo, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { findCurrentSunCycle, type PolarSunCycle, type RegularSunCycle } from "@/domain/forecast";
import { findNextCrossingTime } from "@/domain/sky";
import { joinSentences } from "@/i18n";
import type { Coordinates, Instant } from "@/types";
import { DAY_MS, getLocalDate, getLocalInstant } from "@/utils";
import { SunPath } from "./SunPath";
import { Tile, type WeatherTileProps } from "./Tile";

interface SunTileProps extends WeatherTileProps {
  coordinates: Coordinates;
}

export function SunTile({ forecast, now, coordinates }: SunTileProps): ReactNode {
  const cycle = findCurrentSunCycle(forecast, now);
  return cycle === null || cycle.kind === "regular" ? (
    <RegularSunTile cycle={cycle} now={now} timezone={forecast.timezone} />
  ) : (
    <PolarSunTile cycle={cycle} now={now} timezone={forecast.timezone} coordinates={coordinates} />
  );
}

interface RegularSunTileProps {
  cycle: RegularSunCycle | null;
  now: Instant;
  timezone: string;
}

/** Leads with the next of sunrise and sunset. */
function RegularSunTile({ cycle, now, timezone }: RegularSunTileProps): ReactNode {
  const { t, display, spoken, buildPhrase } = useLocalization();
  const isSunUp = cycle !== null && cycle.sunrise <= now;
  const [nextTime, otherTime] = isSunUp ? [cycle.sunset, cycle.sunrise] : [cycle?.sunrise, cycle?.sunset];
  const [clockText, meridiem] = display.formatTime(nextTime, timezone).split(/\s/);
  const otherText = t(isSunUp ? "today.tiles.sun.rose" : "today.tiles.sun.sets", {
    time: display.formatTime(otherTime, timezone),
  });
  const daylight =
    cycle &&
    buildPhrase(({ formatDuration }) =>
      t("today.tiles.sun.daylight", { duration: formatDuration(cycle.daylightMs) }),
    );
  return (
    <Tile
      icon={isSunUp ? "weather-sunset-down" : "weather-sunset-up"}
      title={t(isSunUp ? "today.tiles.sun.sunset" : "today.tiles.sun.sunrise")}
      value={{ text: clockText, spoken: spoken.formatTime(nextTime, timezone) }}
      suffix={meridiem}
      caption={
        daylight && {
          text: `${otherText}\n${daylight.text}`,
          spoken: joinSentences([otherText, daylight.spoken]),
        }
      }
      renderDrawing={(width) =>
        cycle && (
          <SunPath
            kind="regular"
            progress={(now - cycle.sunrise) / (cycle.sunset - cycle.sunrise)}
            width={width}
          />
        )
      }
    />
  );
}

interface PolarSunTileProps extends Omit<RegularSunTileProps, "cycle"> {
  cycle: PolarSunCycle;
  coordinates: Coordinates;
}

function PolarSunTile({
  cycle: { kind, date, daylightMs },
  now,
  timezone,
  coordinates,
}: PolarSunTileProps): ReactNode {
  const { t, display, spoken, buildPhrase } = useLocalization();
  const dayStart = getLocalInstant(date, 0, timezone);
  // The end can be months away, beyond the forecast, so it is computed.
  const endTime = useMemo(
    () => findNextCrossingTime("sun", kind === "polarNight" ? "rise" : "set", coordinates, dayStart + DAY_MS),
    [kind, coordinates, dayStart],
  );
  const endDate = endTime === null ? null : getLocalDate(endTime, timezone);
  return (
    <Tile
      icon={kind === "polarNight" ? "weather-night" : "weather-sunny"}
      title={t(`today.tiles.sun.${kind}.title`)}
      value={{
        text: display.formatDuration(daylightMs),
        spoken: t("today.tiles.sun.daylight", { duration: spoken.formatDuration(daylightMs) }),
      }}
      suffix={t("today.tiles.sun.daylightSuffix")}
      caption={
        endDate &&
        buildPhrase(({ formatDate }) =>
          t(`today.tiles.sun.${kind}.end`, { date: formatDate(endDate, "dayMonthShort") }),
        )
      }
      renderDrawing={(width) => (
        <SunPath kind={kind} progress={Math.min(1, (now - dayStart) / DAY_MS)} width={width} />
      )}
    />
  );
}
