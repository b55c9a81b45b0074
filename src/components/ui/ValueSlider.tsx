import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { colors, spacing } from "@/theme";
import { clampValue, roundTo } from "@/utils";
import { SpokenGroup } from "./SpokenGroup";

interface ValueSliderProps {
  label: string;
  spokenValue: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called at each step of a drag. */
  onChange(value: number): void;
  /** Called when the drag ends, and after each screen-reader adjustment. */
  onCommit?(value: number): void;
}

/** The native slider, which screen readers adjust by `step` and hear as `spokenValue`. */
export function ValueSlider({
  label,
  spokenValue,
  value,
  min,
  max,
  step,
  onChange,
  onCommit,
}: ValueSliderProps): ReactNode {
  // The native slider reports single-precision floats, such as 1.600000023 for a maximum of 1.6.
  const normalizeValue = (rawValue: number): number => clampValue(roundTo(rawValue, 4), min, max);

  function adjustValue(stepCount: number): void {
    const nextValue = normalizeValue(value + stepCount * step);
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <SpokenGroup
      label={label}
      accessibilityRole="adjustable"
      aria-valuetext={spokenValue}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        adjustValue(nativeEvent.actionName === "increment" ? 1 : -1)
      }
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={(rawValue) => onChange(normalizeValue(rawValue))}
        onSlidingComplete={(rawValue) => onCommit?.(normalizeValue(rawValue))}
        minimumTrackTintColor={colors.blue}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={{ height: spacing.touchTarget }}
      />
    </SpokenGroup>
  );
}
