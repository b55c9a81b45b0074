import type { ReactNode } from "react";
import { useLayout } from "@/contexts";
import { LANGUAGE_NAMES } from "@/i18n";
import { colors } from "@/theme";
import { LANGUAGES, type Language } from "@/types";
import { AppText, Grid, Icon, Touchable } from "../ui";

interface LanguagePickerProps {
  selectedLanguage: Language;
  onSelect(language: Language): void;
}

export function LanguagePicker({ selectedLanguage, onSelect }: LanguagePickerProps): ReactNode {
  return (
    <Grid columnCount={useLayout().isCompact ? 1 : 2} gap={8}>
      {LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            accessibilityRole="radio"
            accessibilityLabel={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            aria-checked={isSelected}
            onPress={() => onSelect(language)}
            className={`flex-row items-center justify-between rounded-control border px-4 py-3 ${isSelected ? "border-selected bg-selected" : "border-outline"}`}
          >
            <AppText
              weight={isSelected ? "medium" : "regular"}
              color={isSelected ? colors.canvas : colors.primary}
            >
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && <Icon name="check" size={20} color={colors.canvas} />}
          </Touchable>
        );
      })}
    </Grid>
  );
}
