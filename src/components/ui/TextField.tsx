import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/contexts";
import { colors, fonts } from "@/theme";
import { AppText, useScaledFont } from "./AppText";
import { Icon } from "./Icon";

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
  /** A pill with a magnifier, whose label is its placeholder. */
  isSearch?: boolean;
  /** A 44-point control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  isSearch = false,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { fontSize } = useScaledFont("body");
  const shapeClassName = isSearch ? "rounded-full bg-card" : "rounded-control bg-raised";
  useAnnouncement(errorMessage);
  return (
    <View className="gap-1.5">
      {!isSearch && <AppText variant="label">{label}</AppText>}
      <View
        className={`flex-row items-center gap-2 border pl-4 pr-1 ${shapeClassName} ${errorMessage ? "border-red" : "border-outline"}`}
      >
        {isSearch && <Icon name="magnify" color={colors.secondary} />}
        <TextInput
          accessibilityLabel={label}
          allowFontScaling={false}
          keyboardAppearance="dark"
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.caption}
          selectionColor={colors.blue}
          {...inputProps}
          className="min-h-12 min-w-0 flex-1 py-2 pr-3 outline-none"
          style={{ fontSize, fontFamily: fonts.regular, color: colors.primary, includeFontPadding: false }}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AppText variant="label" color={colors.red}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}
