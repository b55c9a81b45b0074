import type { ReactNode } from "react";
import { View } from "react-native";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import type { Language } from "@/types";
import { AppText, Grid, Touchable } from "../ui";

const OPTION_GAP = 8;

interface RadioGridProps<Value> {
  /** `language` names the language of a label that is not in the app's. */
  options: { value: Value; label: Phrase | string; language?: Language }[];
  columnCount: number;
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice among equally wide buttons. */
export function RadioGrid<Value extends string>({
  options,
  columnCount,
  selectedValue,
  onSelect,
}: RadioGridProps<Value>): ReactNode {
  return (
    <View accessibilityRole="radiogroup">
      <Grid columnCount={columnCount} gap={OPTION_GAP}>
        {options.map(({ value, label, language }) => {
          const isSelected = value === selectedValue;
          const { text, spoken } = convertToPhrase(label);
          return (
            <Touchable
              key={value}
              accessibilityRole="radio"
              accessibilityLabel={spoken}
              accessibilityLanguage={language}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              className={`min-h-11 items-center justify-center rounded-control border py-2.5 ${isSelected ? "border-selected bg-selected" : "border-outline bg-card"}`}
            >
              <AppText
                weight={isSelected ? "medium" : "regular"}
                color={isSelected ? colors.canvas : colors.primary}
              >
                {text}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}
