import type { ReactNode } from "react";
import { TextWidget, type TextWidgetStyle } from "react-native-android-widget";
import { colors, fonts, type FontWeightName } from "@/theme";
import type { WidgetColor } from "@/types/widgetViewModels";

const LINE_HEIGHT_EM = 1.3;

// A TextView pads Poppins to 1.7 em, nearly all of it below the text. Negative margins trim that to one line.
const PADDED_HEIGHT_EM = 1.75;
const TOP_TRIM_EM = 0.08;
const BOTTOM_TRIM_EM = PADDED_HEIGHT_EM - LINE_HEIGHT_EM - TOP_TRIM_EM;

interface LabelProps {
  text: string;
  size: number;
  weight?: FontWeightName;
  color?: WidgetColor;
  /** What happens to text that is too wide. With `shrink` and `wrap` the label is as wide as its parent. */
  overflow?: "truncate" | "shrink" | "wrap";
  textAlign?: TextWidgetStyle["textAlign"];
  style?: TextWidgetStyle;
}

export function Label({
  text,
  size,
  weight = "regular",
  color = colors.primary,
  overflow = "truncate",
  textAlign,
  style,
}: LabelProps): ReactNode {
  const overflowStyle: TextWidgetStyle =
    overflow === "wrap"
      ? { lineHeight: size * LINE_HEIGHT_EM }
      : { height: size * PADDED_HEIGHT_EM, adjustsFontSizeToFit: overflow === "shrink" };
  return (
    <TextWidget
      text={text}
      maxLines={overflow === "wrap" ? 2 : 1}
      truncate={overflow === "shrink" ? undefined : "END"}
      // A widget cannot scroll, so its text follows the widget's size instead of the system's.
      allowFontScaling={false}
      style={{
        width: overflow === "truncate" ? "wrap_content" : "match_parent",
        fontFamily: fonts[weight],
        fontSize: size,
        color,
        textAlign,
        marginTop: -size * TOP_TRIM_EM,
        marginBottom: -size * BOTTOM_TRIM_EM,
        ...overflowStyle,
        ...style,
      }}
    />
  );
}
