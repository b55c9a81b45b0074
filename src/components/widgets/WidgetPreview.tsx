import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useLocalization } from "@/contexts";
import { scenePalettes } from "@/theme";
import type { WidgetKind } from "@/types/widgets";
import { WIDGET_PREVIEW_ASSETS } from "./widgetPreviewAssets";

const WALLPAPER_COLORS = [scenePalettes.twilight.ridges[2], scenePalettes.night.ridges[0]] as const;
const IMAGE_HEIGHT = 140;

interface WidgetPreviewProps {
  kind: WidgetKind;
}

/** A picture of the widget with example weather. Decorative: the description beside it carries the meaning. */
export function WidgetPreview({ kind }: WidgetPreviewProps): ReactNode {
  const { language } = useLocalization();
  return (
    <View aria-hidden className="overflow-hidden rounded-control p-3.5">
      <LinearGradient
        colors={WALLPAPER_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Image
        source={WIDGET_PREVIEW_ASSETS[kind][language]}
        resizeMode="contain"
        style={{ width: "100%", height: IMAGE_HEIGHT }}
      />
    </View>
  );
}
