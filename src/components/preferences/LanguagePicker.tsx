import type { ReactNode } from "react";
import { useLayout } from "@/contexts";
import { LANGUAGE_NAMES } from "@/i18n";
import { LANGUAGES, type Language } from "@/types";
import { RadioGrid } from "./RadioGrid";

interface LanguagePickerProps {
  selectedLanguage: Language;
  onSelect(language: Language): void;
}

export function LanguagePicker({ selectedLanguage, onSelect }: LanguagePickerProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <RadioGrid
      options={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }))}
      columnCount={isCompact ? 1 : 2}
      selectedValue={selectedLanguage}
      onSelect={onSelect}
    />
  );
}
