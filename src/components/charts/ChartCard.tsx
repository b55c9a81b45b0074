import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { Phrase } from "@/i18n";
import { colors, spacing } from "@/theme";
import { AppText, Card, Icon, useMeasuredWidth } from "../ui";
import { AudioGraphButton } from "./AudioGraphButton";
import { ChartCursor } from "./ChartCursor";
import { ChartLegend } from "./ChartLegend";
import type { ChartModel } from "./chartModel";
import { ChartPlot } from "./ChartPlot";
import { computeChartLayout, hasChartValues } from "./computeChartLayout";

/** The page margins, card padding and card borders around a chart. */
const HORIZONTAL_INSET = 4 * spacing.page + 2;

interface ChartCardProps {
  /** The chart's answer, as a short sentence. */
  title: Phrase | string;
  chart: ChartModel;
  /** Shown between the title and the chart, such as a sentence or chips. */
  header?: ReactNode;
  /** Shown below the legend. */
  children?: ReactNode;
}

/** A chart with its touch cursor, spoken summary, point-by-point navigation, audio graph and empty state. */
export function ChartCard({ title, chart, header, children }: ChartCardProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale, isTablet } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth / (isTablet ? 2 : 1) - HORIZONTAL_INSET);
  const layout = hasChartValues(chart) ? computeChartLayout(chart, width, textScale) : null;

  return (
    <Card title={title} accessory={layout && <AudioGraphButton values={chart.audioValues} />}>
      {header}
      {layout ? (
        <>
          <View onLayout={handleLayout} style={{ height: layout.height }}>
            <ChartPlot chart={chart} layout={layout} />
            <ChartCursor chart={chart} layout={layout} />
          </View>
          <ChartLegend chart={chart} />
        </>
      ) : (
        <View className="min-h-36 items-center justify-center gap-1 rounded-xl bg-raised p-3">
          <Icon name="chart-bell-curve" size={28} color={colors.caption} />
          <AppText variant="secondary">{t("common.noData")}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}
