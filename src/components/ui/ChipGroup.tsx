import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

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

  if (!isScrollable) {
    return (
      <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    );
  }
  return (
    <View accessibilityRole="radiogroup" className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        {chips}
      </ScrollView>
    </View>
  );
}
