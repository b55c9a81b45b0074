import type { ReactNode } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors, fonts, textStyles, type FontWeightName, type TextVariant } from "@/theme";

/** Type grows by at most as many points as this size does, so that headings still fit a small phone. */
const FULLY_SCALED_FONT_SIZE = 15;
const LARGE_TYPE_FONT_SIZE = 20;
const LARGE_TYPE_GROWTH = 8;

/** Poppins's ascent plus its descent, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT = 1.4;

const DEFAULT_COLORS: Partial<Record<TextVariant, string>> = {
  secondary: colors.secondary,
  label: colors.secondary,
  caption: colors.caption,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: string;
  /** Shows `phrase.text` and speaks `phrase.spoken`. Use it instead of children for text with values. */
  phrase?: Phrase | string;
}

export function useScaledFont(variant: TextVariant): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = textStyles[variant];
  const growth =
    fontSize > LARGE_TYPE_FONT_SIZE ? LARGE_TYPE_GROWTH : Math.min(fontSize, FULLY_SCALED_FONT_SIZE);
  const scaledSize = fontSize + growth * (useLayout().textScale - 1);
  return { fontSize: scaledSize, lineHeight: Math.round((lineHeight * scaledSize) / fontSize) };
}

/** Centres text whose `lineHeight` is below the natural one: iOS removes the whole difference from the ascent. */
function getBaselineCorrection(fontSize: number, lineHeight: number): TextStyle | null {
  const missingHeight = fontSize * NATURAL_LINE_HEIGHT - lineHeight;
  return Platform.OS === "ios" && missingHeight > 0 ? { top: missingHeight / 2 } : null;
}

export function AppText({
  variant = "body",
  weight,
  color,
  phrase,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { language } = useLocalization();
  const font = useScaledFont(variant);
  const content = phrase === undefined ? null : convertToPhrase(phrase);
  return (
    <Text
      accessibilityLabel={content && content.spoken !== content.text ? content.spoken : undefined}
      accessibilityLanguage={language}
      // The system's text size is already part of `font`.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        font,
        getBaselineCorrection(font.fontSize, font.lineHeight),
        {
          fontFamily: fonts[weight ?? textStyles[variant].weight],
          color: color ?? DEFAULT_COLORS[variant] ?? colors.primary,
          includeFontPadding: false,
        },
        style,
      ]}
    >
      {content?.text ?? children}
    </Text>
  );
}
