import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { Phrase } from "@/i18n";
import { colors, spacing } from "@/theme";
import { AppText, Card, Icon, useMeasuredWidth } from "../ui";
import { AudioGraphButton } from "./AudioGraphButton";
import { ChartCursor } from "./ChartCursor";
import { ChartLegend } from "./ChartLegend";
import type { ChartModel } from "./chartModel";
import { ChartPlot } from "./ChartPlot";
import { computeChartLayout, DEFAULT_CHART_HEIGHT, hasChartValues } from "./computeChartLayout";

/** The page margins, card padding and card borders around a chart. */
const HORIZONTAL_INSET = 4 * spacing.page + 2;

interface ChartCardProps {
  /** The chart's answer, as a short sentence. */
  title: Phrase | string;
  /** A sentence below the title. */
  subtitle?: Phrase | string | null;
  chart: ChartModel;
  /** Shown above the chart, such as chips. */
  header?: ReactNode;
  /** The chart grows until the card fills the height of its row. */
  isStretched?: boolean;
  /** Shown below the legend. */
  children?: ReactNode;
}

/** A chart with its touch cursor, spoken summary, point-by-point navigation, audio graph and empty state. */
export function ChartCard({
  title,
  subtitle,
  chart,
  header,
  isStretched,
  children,
}: ChartCardProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale, isTablet } = useLayout();
  const [width, measureWidth] = useMeasuredWidth(windowWidth / (isTablet ? 2 : 1) - HORIZONTAL_INSET);
  const [stretchedHeight, setStretchedHeight] = useState<number>();
  const minHeight = chart.height ?? DEFAULT_CHART_HEIGHT;
  const height = stretchedHeight ?? minHeight;
  const layout = hasChartValues(chart) ? computeChartLayout({ ...chart, height }, width, textScale) : null;

  function handleLayout(event: LayoutChangeEvent): void {
    measureWidth(event);
    setStretchedHeight(isStretched ? Math.max(minHeight, event.nativeEvent.layout.height) : undefined);
  }

  return (
    <Card
      title={title}
      isStretched={isStretched}
      accessory={layout && <AudioGraphButton values={chart.audioValues} />}
    >
      {subtitle ? <AppText variant="secondary" phrase={subtitle} className="-mt-2" /> : null}
      {header}
      {layout ? (
        <>
          <View onLayout={handleLayout} className="grow" style={{ minHeight }}>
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
