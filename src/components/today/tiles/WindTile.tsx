import { max } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useLocalization } from "@/contexts";
import { getEndOfDay, listHoursFromNow } from "@/domain/forecast";
import { colors } from "@/theme";
import { WindArrow } from "../../forecast";
import { AppText } from "../../ui";
import { DRAWING_HEIGHT, QuantityTile, type WeatherTileProps } from "./Tile";

const TICK_LENGTH = 4;
const TICK_COUNT = 16;
const DIAL_RADIUS = (DRAWING_HEIGHT - TICK_LENGTH) / 2;
const TICK_DASHES = [1, (2 * Math.PI * DIAL_RADIUS) / TICK_COUNT - 1];

export function WindTile({ forecast, present, now }: WeatherTileProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { windKmh, windDirectionDeg } = present;
  const remainingHours = listHoursFromNow(forecast, now, getEndOfDay(now, forecast.timezone));
  const maxGustKmh = max(remainingHours, (hour) => hour.gustKmh);
  const gusts = buildPhrase(({ formatWind }) =>
    t("today.tiles.wind.gusts", { speed: formatWind(maxGustKmh) }),
  );
  const origin = buildPhrase(({ formatDirection }) =>
    t("today.tiles.wind.from", { direction: formatDirection(windDirectionDeg) }),
  );
  return (
    <QuantityTile
      icon="weather-windy"
      title={t("today.tiles.wind.title")}
      kind="wind"
      value={windKmh}
      caption={maxGustKmh === undefined ? null : gusts}
      drawingLabel={windDirectionDeg === null ? undefined : origin.spoken}
      renderDrawing={() =>
        windDirectionDeg !== null && <WindDial windDirectionDeg={windDirectionDeg} label={origin.text} />
      }
    />
  );
}

interface WindDialProps {
  windDirectionDeg: number;
  label: string;
}

function WindDial({ windDirectionDeg, label }: WindDialProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View>
        <Svg width={DRAWING_HEIGHT} height={DRAWING_HEIGHT}>
          <Circle
            cx="50%"
            cy="50%"
            r={DIAL_RADIUS}
            fill="none"
            stroke={colors.caption}
            strokeWidth={TICK_LENGTH}
            strokeDasharray={TICK_DASHES}
          />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <WindArrow windDirectionDeg={windDirectionDeg} size={24} color={colors.blue} />
        </View>
      </View>
      <AppText variant="label" color={colors.primary} className="flex-1">
        {label}
      </AppText>
    </View>
  );
}
