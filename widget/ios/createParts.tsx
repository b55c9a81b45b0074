import { Chart, Image, Text } from "@expo/ui/swift-ui";
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  resizable,
} from "@expo/ui/swift-ui/modifiers";
import type { Parts } from "./types";

export function createParts(colors: Parts["colors"]): Parts {
  "widget";
  const stateSymbols = {
    choosePlace: "mappin.and.ellipse",
    downloading: "arrow.down",
    noData: "arrow.clockwise",
  } as const;

  return {
    colors,

    // The extension applies the modifiers of a Text twice, so padding and offsets belong on a stack around it.
    Label: ({ text, size, weight = "regular", color = colors.primary, lineCount = 1 }) => (
      <Text
        modifiers={[
          font({ size, weight, design: "rounded" }),
          foregroundStyle(color),
          lineLimit(lineCount),
          minimumScaleFactor(0.75),
        ]}
      >
        {text}
      </Text>
    ),

    WeatherImage: ({ iconName, size }) => (
      <Image assetName={iconName} modifiers={[resizable(), frame({ width: size, height: size })]} />
    ),

    Plot: ({ type, points, color, isDashed }) => (
      <Chart
        type={type}
        data={points}
        showGrid={false}
        animate={false}
        areaStyle={{ color }}
        lineStyle={{ color, pointSize: 0, width: isDashed ? 1.5 : 2.5, dashArray: isDashed ? [4, 4] : [] }}
        // Chart has no option for its scale. Invisible rules at both ends give stacked plots the same one.
        referenceLines={[
          { x: "bottom", y: 0 },
          { x: "top", y: 1 },
        ]}
        ruleStyle={{ color: colors.transparent, lineWidth: 0 }}
      />
    ),

    StateSymbol: ({ state, color }) => <Image systemName={stateSymbols[state]} size={18} color={color} />,
  };
}
