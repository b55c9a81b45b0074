import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { PresentWeather } from "@/domain/forecast";
import type { QuantityKind } from "@/domain/units";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import type { Forecast, Instant, Measurement } from "@/types";
import { AppText, Icon, SpokenGroup, useMeasuredWidth, type IconName } from "../../ui";

export const DRAWING_HEIGHT = 44;

const TYPICAL_DRAWING_WIDTH = 143;

export interface WeatherTileProps {
  forecast: Forecast;
  present: PresentWeather;
  now: Instant;
}

interface TileProps {
  icon: IconName;
  title: string;
  value: Phrase;
  /** Small text after the value, which `value.spoken` already includes. */
  suffix?: string;
  caption: Phrase | string | null;
  renderDrawing(width: number): ReactNode;
  /** What the drawing shows that the text does not, for screen readers. */
  drawingLabel?: string;
}

/** One value with a drawing of it. A screen reader reads the tile as a whole. */
export function Tile({
  icon,
  title,
  value,
  suffix,
  caption,
  renderDrawing,
  drawingLabel,
}: TileProps): ReactNode {
  const { t } = useLocalization();
  const [width, handleLayout] = useMeasuredWidth(TYPICAL_DRAWING_WIDTH);
  const captionPhrase = convertToPhrase(caption ?? t("common.noData"));
  return (
    <SpokenGroup
      label={joinSentences([`${title}: ${value.spoken}`, drawingLabel, captionPhrase.spoken])}
      className="grow gap-0.5 rounded-card border border-line bg-card p-3.5"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={colors.secondary} />
        <AppText variant="label" className="flex-1">
          {title}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText variant="value">{value.text}</AppText>
        {suffix !== undefined && <AppText variant="secondary">{suffix}</AppText>}
      </View>
      <View onLayout={handleLayout} className="mb-1 justify-center" style={{ minHeight: DRAWING_HEIGHT }}>
        {renderDrawing(width)}
      </View>
      <AppText variant="caption" color={colors.secondary}>
        {captionPhrase.text}
      </AppText>
    </SpokenGroup>
  );
}

interface QuantityTileProps extends Omit<TileProps, "value" | "suffix"> {
  kind: QuantityKind;
  value: Measurement;
  decimalCount?: number;
}

export function QuantityTile({ kind, value, decimalCount, ...tileProps }: QuantityTileProps): ReactNode {
  const { display, spoken } = useLocalization();
  return (
    <Tile
      {...tileProps}
      value={{
        text: display.formatMagnitude(kind, value, { decimalCount }),
        spoken: spoken.formatQuantity(kind, value),
      }}
      suffix={value === null ? undefined : display.formatUnit(kind)}
    />
  );
}
