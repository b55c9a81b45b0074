import { useState, type ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLocalization } from "@/contexts";
import { clampValue, isPresent } from "@/utils";
import { AppText, SpokenGroup } from "../ui";
import type { ChartModel } from "./chartModel";
import type { ChartLayout } from "./computeChartLayout";

const DOT_SIZE = 12;
const DRAG_ACTIVATION_DISTANCE = 6;

interface ChartCursorProps {
  chart: ChartModel;
  layout: ChartLayout;
}

/** The interactive layer over a plot. It owns the cursor state, so that moving it re-renders nothing else. */
export function ChartCursor({ chart, layout }: ChartCursorProps): ReactNode {
  const { t } = useLocalization();
  const [storedIndex, setStoredIndex] = useState<number | null>(null);
  const clampIndex = (index: number): number => clampValue(Math.round(index), 0, layout.pointCount - 1);
  const cursorIndex = storedIndex === null ? null : clampIndex(storedIndex);
  const getIndexAt = (x: number): number => clampIndex(layout.xScale.invert(x));

  function isOnCursor(x: number): boolean {
    return cursorIndex !== null && Math.abs(getIndexAt(x) - cursorIndex) * layout.step <= DOT_SIZE;
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId("chart-cursor")
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE])
      .onUpdate(({ x }) => setStoredIndex(getIndexAt(x)))
      .onEnd(() => setStoredIndex(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => setStoredIndex(isOnCursor(x) ? null : getIndexAt(x))),
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const indexStep = nativeEvent.actionName === "increment" ? 1 : -1;
    setStoredIndex(cursorIndex === null ? Math.floor(chart.marker?.index ?? 0) : cursorIndex + indexStep);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SpokenGroup
          testID="chart"
          label={chart.summary}
          accessibilityRole="adjustable"
          accessibilityHint={t("common.chart.hint")}
          aria-valuetext={cursorIndex === null ? undefined : chart.describePoint(cursorIndex).spoken}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={handleAccessibilityAction}
          className="flex-1"
        >
          {cursorIndex !== null && <CursorReadout chart={chart} layout={layout} index={cursorIndex} />}
        </SpokenGroup>
      </View>
    </GestureDetector>
  );
}

interface CursorReadoutProps extends ChartCursorProps {
  index: number;
}

function CursorReadout({ chart, layout, index }: CursorReadoutProps): ReactNode {
  const x = layout.xScale(index);
  const values = chart.series.filter(({ kind }) => kind !== "band").map((series) => series.values[index]);
  return (
    <>
      <View className="absolute top-0 w-px bg-primary" style={{ left: x, height: layout.plotBottom }} />
      {values.filter(isPresent).map((value, valueIndex) => (
        <View
          key={valueIndex}
          className="absolute rounded-full border-2 border-card bg-primary"
          style={{
            width: DOT_SIZE,
            height: DOT_SIZE,
            left: x - DOT_SIZE / 2,
            top: layout.yScale(value) - DOT_SIZE / 2,
          }}
        />
      ))}
      {/* The two spacers keep the readout near the cursor and inside the chart. */}
      <View className="-mt-2 flex-row">
        <View style={{ flexGrow: x }} />
        <View className="shrink rounded-lg border border-outline bg-raised px-2.5 py-1">
          <AppText variant="label" weight="medium" phrase={chart.describePoint(index)} />
        </View>
        <View style={{ flexGrow: layout.width - x }} />
      </View>
    </>
  );
}
