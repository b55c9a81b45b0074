import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../ui";
import type { ChartModel, ChartSeries } from "./chartModel";

interface ChartLegendProps {
  chart: ChartModel;
}

export function ChartLegend({ chart }: ChartLegendProps): ReactNode {
  const labelledSeries = [...chart.series, ...(chart.lowerPanel?.series ?? [])]
    .flatMap((series): ChartSeries[] =>
      series.kind === "bars" && series.negative ? [series, { ...series, ...series.negative }] : [series],
    )
    .filter((series) => series.label);
  if (labelledSeries.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {labelledSeries.map((series, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1.5">
          <Swatch series={series} />
          <AppText variant="caption" phrase={series.label} className="shrink" />
        </View>
      ))}
    </View>
  );
}

interface SwatchProps {
  series: ChartSeries;
}

function Swatch({ series }: SwatchProps): ReactNode {
  const fill = { backgroundColor: series.color };
  if (series.kind === "dots") return <View className="h-2 w-2 rounded-full" style={fill} />;
  if (series.kind === "band") return <View className="h-2.5 w-2.5 rounded-[3px] opacity-40" style={fill} />;
  if (series.kind === "bars")
    return (
      <View
        className="h-2.5 w-2.5 rounded-[3px] border"
        style={[{ borderColor: series.color }, !series.isHollow && fill]}
      />
    );
  return (
    <View className="w-4 flex-row gap-0.5">
      {Array.from({ length: series.isDashed ? 3 : 1 }, (_, index) => (
        <View key={index} className="h-[3px] flex-1 rounded-full" style={fill} />
      ))}
    </View>
  );
}
