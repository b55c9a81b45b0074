import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { EXTREME_UV_INDEX, getUvLevel, listRemainingHoursOfDay, needsSunProtection } from "@/domain/forecast";
import { severityColors } from "@/theme";
import { HOUR_MS } from "@/utils";
import { describeTimeRange } from "../../clothing";
import { ScaleBar } from "../../ui";
import { Tile, type WeatherTileProps } from "./Tile";

export function UvTile({ forecast, now }: WeatherTileProps): ReactNode {
  const localization = useLocalization();
  const { t, display, spoken } = localization;
  // The hourly value, not the current one, so that the tile agrees with the clothing advice.
  const remainingHours = listRemainingHoursOfDay(forecast, now);
  const { uvIndex } = remainingHours[0];
  const levelText = uvIndex === null ? undefined : t(`today.tiles.uv.levels.${getUvLevel(uvIndex)}`);

  function describeProtection(): string {
    const hours = remainingHours.filter(needsSunProtection);
    if (hours.length === 0) return t("today.tiles.uv.noProtection");
    const range = { start: hours[0].time, end: hours[hours.length - 1].time + HOUR_MS };
    return t("today.tiles.uv.protection", {
      times: describeTimeRange(range, now, forecast.timezone, localization),
    });
  }

  return (
    <Tile
      icon="white-balance-sunny"
      title={t("today.tiles.uv.title")}
      value={{
        text: display.formatNumber(uvIndex),
        spoken: [spoken.formatNumber(uvIndex), levelText].filter(Boolean).join(", "),
      }}
      suffix={levelText}
      caption={uvIndex === null ? null : describeProtection()}
      renderDrawing={() => (
        <ScaleBar
          fraction={uvIndex === null ? null : uvIndex / EXTREME_UV_INDEX}
          gradientColors={severityColors}
        />
      )}
    />
  );
}
