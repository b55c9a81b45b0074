import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Line, Svg, Text } from "react-native-svg";
import { colors, fonts } from "@/theme";
import { clampValue, isPresent } from "@/utils";
import type { ChartLabel, ChartModel } from "./chartModel";
import { CHART_ICON_SIZE, type ChartLayout } from "./computeChartLayout";
import { fitLabelX } from "./labelLayout";
import { SeriesMarks } from "./SeriesMarks";

interface ChartPlotProps {
  chart: ChartModel;
  layout: ChartLayout;
}

/** The static drawing of a chart. */
export function ChartPlot({ chart, layout }: ChartPlotProps): ReactNode {
  const { width, height, plotTop, plotBottom, xScale, yScale, lowerScale } = layout;
  const { marker } = chart;
  return (
    <View aria-hidden className="absolute">
      <Svg width={width} height={height}>
        <Axes layout={layout} />
        {chart.lowerPanel && (
          <SeriesMarks series={chart.lowerPanel.series} layout={layout} yScale={lowerScale} />
        )}
        <SeriesMarks series={chart.series} layout={layout} yScale={yScale} />
        {marker && (
          <Line
            x1={xScale(marker.index)}
            x2={xScale(marker.index)}
            y1={plotTop}
            y2={plotBottom}
            stroke={colors.caption}
            strokeDasharray={[2, 3]}
          />
        )}
        {isPresent(marker?.value) && (
          <Circle
            cx={xScale(marker.index)}
            cy={yScale(marker.value)}
            r={6}
            fill={colors.primary}
            stroke={colors.card}
            strokeWidth={2.5}
          />
        )}
        {chart.labels?.map((label, index) => (
          <PointLabel key={index} label={label} layout={layout} />
        ))}
      </Svg>
      {chart.icons?.map(({ index, node }) => (
        <View
          key={index}
          className="absolute top-0"
          style={{ left: clampValue(xScale(index) - CHART_ICON_SIZE / 2, 0, width - CHART_ICON_SIZE) }}
        >
          {node}
        </View>
      ))}
    </View>
  );
}

function Axes({ layout }: Pick<ChartPlotProps, "layout">): ReactNode {
  const { width, height, fontSize, plotLeft, plotBottom } = layout;
  return (
    <>
      <Line x1={plotLeft} x2={width} y1={plotBottom} y2={plotBottom} stroke={colors.track} />
      {layout.yTicks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.track} />
          <Text
            x={0}
            y={y + fontSize / 3}
            fontSize={fontSize}
            fontFamily={fonts.regular}
            fill={colors.caption}
          >
            {label}
          </Text>
        </G>
      ))}
      {layout.xTicks.map(({ x, label, isEmphasized }) => (
        <Text
          key={x}
          x={x}
          y={height - 4}
          textAnchor="middle"
          fontSize={fontSize}
          fontFamily={isEmphasized ? fonts.semiBold : fonts.regular}
          fill={isEmphasized ? colors.primary : colors.caption}
        >
          {label}
        </Text>
      ))}
    </>
  );
}

interface PointLabelProps {
  label: ChartLabel;
  layout: ChartLayout;
}

/** Draws the text over an outline in the card's colour, which hides the lines that cross it. */
function PointLabel({ label, layout }: PointLabelProps): ReactNode {
  const fontSize = layout.fontSize + (label.isOnLowerPanel ? 0 : 1);
  const pointY = (label.isOnLowerPanel ? layout.lowerScale : layout.yScale)(label.value);
  const distance = label.isOnLowerPanel ? 4 : 9;
  const textProps = {
    x: fitLabelX(layout.xScale(label.index), label.text, fontSize, [layout.plotLeft, layout.width]),
    y: label.isBelow ? pointY + fontSize + 5 : pointY - distance,
    textAnchor: "middle",
    fontSize,
    fontFamily: fonts.medium,
  } as const;
  return (
    <>
      <Text {...textProps} stroke={colors.card} strokeWidth={4} strokeLinejoin="round">
        {label.text}
      </Text>
      <Text {...textProps} fill={label.color ?? colors.primary}>
        {label.text}
      </Text>
    </>
  );
}
