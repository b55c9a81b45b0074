import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { MapLayer } from "@/domain/map";
import { colors, mapColors } from "@/theme";
import { clampValue } from "@/utils";
import { AppText, SpokenGroup, useScaledFont } from "../ui";
import { buildLegend } from "./buildLegend";
import { LAYER_SCALES } from "./layerScales";

const BAR_STYLE = { height: 8, borderRadius: 4, backgroundColor: mapColors.land };

/** At text size 1. It keeps labels of four digits apart. */
const WINDOW_WIDTH_PER_TICK = 72;

interface LayerLegendProps {
  layer: MapLayer;
}

/** A colour bar with values in the user's unit. Satellite brightness has no unit, so its ends are named. */
export function LayerLegend({ layer }: LayerLegendProps): ReactNode {
  const localization = useLocalization();
  const { t, display, spoken } = localization;
  const { lineHeight } = useScaledFont("caption");
  const { kind, values } = LAYER_SCALES[layer];
  const { windowWidth, textScale } = useLayout();
  const maxTickCount = clampValue(Math.floor(windowWidth / textScale / WINDOW_WIDTH_PER_TICK), 3, 6);
  const { gradientColors, ticks } = buildLegend(layer, maxTickCount, localization);
  const bar = (
    <View className="justify-center" style={{ height: lineHeight }}>
      <LinearGradient colors={gradientColors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={BAR_STYLE} />
    </View>
  );

  if (layer === "satellite") {
    return (
      <SpokenGroup label={t("map.legend.satellite")}>
        {bar}
        <View className="flex-row justify-between gap-3">
          <LegendText text={t("map.legend.clear")} />
          <LegendText text={t("map.legend.highCloud")} />
        </View>
      </SpokenGroup>
    );
  }

  const unit = display.formatUnit(kind);
  const spokenLabel = t(kind === "rain" ? "map.legend.rateRange" : "map.legend.range", {
    min: spoken.formatQuantity(kind, values[0]),
    max: spoken.formatQuantity(kind, values[values.length - 1]),
  });
  return (
    <SpokenGroup label={spokenLabel} className="flex-row gap-2">
      <LegendText text={kind === "rain" ? t("map.legend.perHour", { unit }) : unit} />
      <View className="flex-1" style={{ height: 2 * lineHeight }}>
        {bar}
        {ticks.map(({ position, label }) => (
          <View
            key={label}
            className="absolute bottom-0 -ml-10 w-20 items-center"
            style={{ left: `${100 * position}%` }}
          >
            <LegendText text={label} />
          </View>
        ))}
      </View>
    </SpokenGroup>
  );
}

interface LegendTextProps {
  text: string;
}

function LegendText({ text }: LegendTextProps): ReactNode {
  return <AppText variant="caption" color={colors.secondary} phrase={text} />;
}
