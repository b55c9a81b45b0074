import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View, type LayoutRectangle } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { useMeasuredWidth } from "./useMeasuredWidth";

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: Phrase | string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Keeps a long set on one line that scrolls to the edges of the page or card. By default chips wrap. */
  isScrollable?: boolean;
}

/** A single choice among outlined chips. */
export function ChipGroup<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const [centerXByValue, setCenterXByValue] = useState<Partial<Record<Value, number>>>({});

  function recordCenter(value: Value, { x, width }: LayoutRectangle): void {
    setCenterXByValue((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  const chips = options.map(({ value, label }) => {
    const isSelected = value === selectedValue;
    const { text, spoken } = convertToPhrase(label);
    return (
      <Touchable
        key={value}
        accessibilityRole="radio"
        accessibilityLabel={spoken}
        aria-checked={isSelected}
        onPress={() => onSelect(value)}
        onLayout={isScrollable ? ({ nativeEvent }) => recordCenter(value, nativeEvent.layout) : undefined}
        className="max-w-full justify-center py-1"
      >
        <View
          className={`min-w-11 items-center rounded-xl border px-3.5 py-[7px] ${isSelected ? "border-selected bg-selected" : "border-outline"}`}
        >
          <AppText
            variant="secondary"
            weight={isSelected ? "medium" : "regular"}
            color={isSelected ? colors.canvas : colors.primary}
          >
            {text}
          </AppText>
        </View>
      </Touchable>
    );
  });

  if (isScrollable)
    return <ScrollingChipRow centerX={centerXByValue[selectedValue] ?? 0}>{chips}</ScrollingChipRow>;
  return (
    <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-x-2">
      {chips}
    </View>
  );
}

interface ScrollingChipRowProps {
  /** The position in the content to scroll to the middle, which shows the selected chip and its neighbours. */
  centerX: number;
  children: ReactNode;
}

function ScrollingChipRow({ centerX, children }: ScrollingChipRowProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, handleLayout] = useMeasuredWidth(useLayout().windowWidth);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
  }, [centerX, width]);

  return (
    <View accessibilityRole="radiogroup" className="-mx-4" onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
