import { useState, type ReactNode } from "react";
import { LanguagePicker } from "@/components/preferences";
import { TextSizeSheet } from "@/components/settings";
import { Card, ListRow, RowList, Sheet } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import { useUpdateSettings } from "@/hooks";
import { LANGUAGE_NAMES } from "@/i18n";
import { colors } from "@/theme";
import type { Language } from "@/types";

/** The language and the text size. Each reflows the whole page, so it is chosen in a sheet. */
export function DisplayCard(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<"language" | "textSize" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectLanguage(language: Language): void {
    updateSettings({ language });
    closeSheet();
  }

  return (
    <>
      <Card>
        <RowList>
          <ListRow
            icon="translate"
            iconColor={colors.green}
            title={t("settings.language")}
            subtitle={LANGUAGE_NAMES[settings.language]}
            onPress={() => setOpenSheet("language")}
          />
          <ListRow
            icon="format-letter-case"
            iconColor={colors.cyan}
            title={t("settings.textSize.title")}
            subtitle={buildPhrase((formatter) => formatter.formatPercent(settings.textScale * 100))}
            onPress={() => setOpenSheet("textSize")}
          />
        </RowList>
      </Card>
      {openSheet === "language" && (
        <Sheet title={t("settings.language")} onClose={closeSheet}>
          <LanguagePicker selectedLanguage={settings.language} onSelect={selectLanguage} />
        </Sheet>
      )}
      {openSheet === "textSize" && (
        <TextSizeSheet onChange={(textScale) => updateSettings({ textScale })} onClose={closeSheet} />
      )}
    </>
  );
}
