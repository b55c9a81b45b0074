import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { useLocalization } from "@/contexts";
import { i18next, type Formatter, type TranslationKey, type TranslationValues } from "@/i18n";
import { colors } from "@/theme";
import { AppText, type AppTextProps } from "./AppText";

interface RichTextProps extends Omit<AppTextProps, "phrase" | "children"> {
  textKey: TranslationKey;
  getValues(formatter: Formatter): TranslationValues;
}

/** A translated sentence whose `<b>` parts are emphasised. */
export function RichText({ textKey, getValues, ...textProps }: RichTextProps): ReactNode {
  const { language, t, display, spoken } = useLocalization();
  const values = getValues(display);
  return (
    <AppText {...textProps} accessibilityLabel={t(textKey, getValues(spoken)).replace(/<\/?b>/g, "")}>
      <Trans
        i18n={i18next}
        i18nKey={textKey as string}
        values={values}
        count={values.count as number | undefined}
        // Escaping keeps a name that contains "<b>" as text.
        tOptions={{ lng: language, interpolation: { escapeValue: true } }}
        shouldUnescape
        components={{ b: <AppText variant={textProps.variant} weight="semiBold" color={colors.primary} /> }}
      />
    </AppText>
  );
}
