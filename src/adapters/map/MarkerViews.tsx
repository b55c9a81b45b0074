import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { colors, fonts, textStyles } from "@/theme";
import type { MapMarker } from "@/types/adapters/map";

/** The points of each view that lie on its coordinates, as fractions of its size. */
export const PLACE_PIN_ANCHOR = { x: 0.5, y: 33 / 40 };
export const VALUE_LABEL_ANCHOR = { x: 0.5, y: 0.5 };

const { fontSize, lineHeight } = textStyles.caption;
const TEXT_STYLE = { fontSize, lineHeight, fontFamily: fonts.medium, includeFontPadding: false };

interface PlacePinProps {
  marker: MapMarker;
}

// Android draws a marker's first native child into a bitmap, so the root view must not be flattened.
export function PlacePin({ marker: { name, isSelected } }: PlacePinProps): ReactNode {
  return (
    <View collapsable={false} className="h-10 items-center justify-between">
      <View
        className={`h-6 max-w-36 justify-center rounded-full border px-2.5 ${isSelected ? "border-selected bg-selected" : "border-outline bg-card"}`}
      >
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[TEXT_STYLE, { color: isSelected ? colors.canvas : colors.primary }]}
        >
          {name}
        </Text>
      </View>
      <View
        className={`h-3.5 w-3.5 rounded-full border-2 border-primary ${isSelected ? "bg-blue" : "bg-card"}`}
      />
    </View>
  );
}

interface ValueLabelProps {
  text: string;
}

export function ValueLabel({ text }: ValueLabelProps): ReactNode {
  return (
    <View collapsable={false} className="rounded-full bg-glass px-1.5">
      <Text numberOfLines={1} allowFontScaling={false} style={[TEXT_STYLE, { color: colors.primary }]}>
        {text}
      </Text>
    </View>
  );
}
