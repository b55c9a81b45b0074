import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { expandUnitSymbols } from "@/i18n/expandUnitSymbols";
import type { WarningDescription } from "@/types/warnings";
import { AppText } from "../ui";

interface WarningDescriptionsProps {
  descriptions: WarningDescription[];
  sourceName: string;
}

/** Quotes the weather service, which writes only Spanish and English. */
export function WarningDescriptions({ descriptions, sourceName }: WarningDescriptionsProps): ReactNode {
  const { t, language } = useLocalization();
  const quoteLanguage = language === "es" ? "es" : "en";
  const quotes = descriptions.filter((description) => description.language === quoteLanguage);
  if (quotes.length === 0) return null;
  return (
    <View className="gap-1 rounded-control bg-raised px-3.5 py-3">
      <AppText variant="label">{t("alerts.detail.quote", { source: sourceName })}</AppText>
      {quotes.map(({ text }) => (
        <AppText
          key={text}
          accessibilityLanguage={quoteLanguage}
          phrase={{ text: preventBreaksAfterNumbers(text), spoken: expandUnitSymbols(text, quoteLanguage) }}
        />
      ))}
    </View>
  );
}

function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, "$1\u00a0");
}
