import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { MapLayer } from "@/domain/map";
import { colors } from "@/theme";
import { AppText, GlassPanel, Icon, Touchable, type IconName } from "../ui";

/** The window width that five labels need at text size 1. */
const LABELS_WIDTH = 360;

const LAYER_ICONS: Record<MapLayer, IconName> = {
  temperature: "thermometer",
  radar: "radar",
  rain: "weather-pouring",
  satellite: "satellite-variant",
  clouds: "cloud-outline",
  wind: "weather-windy",
  isobars: "gauge",
};

interface LayerPickerProps {
  layers: MapLayer[];
  selectedLayer: MapLayer;
  onSelect(layer: MapLayer): void;
}

export function LayerPicker({ layers, selectedLayer, onSelect }: LayerPickerProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale } = useLayout();
  const hasRoomForLabels = windowWidth >= LABELS_WIDTH * textScale;
  return (
    <GlassPanel accessibilityRole="radiogroup" className="flex-row bg-scrim p-1">
      {layers.map((layer) => {
        const isSelected = layer === selectedLayer;
        const color = isSelected ? colors.canvas : colors.primary;
        return (
          <Touchable
            key={layer}
            accessibilityRole="radio"
            accessibilityLabel={t(`map.layers.${layer}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(layer)}
            className={`min-w-11 grow items-center justify-center rounded-card px-1.5 py-1.5 ${isSelected ? "bg-selected" : "bg-transparent"}`}
          >
            <Icon name={LAYER_ICONS[layer]} size={hasRoomForLabels ? 20 : 24} color={color} />
            {hasRoomForLabels && (
              <AppText variant="caption" color={color}>
                {t(`map.layers.${layer}`)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </GlassPanel>
  );
}
