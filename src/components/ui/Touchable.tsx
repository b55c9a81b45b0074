import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useLocalization } from "@/contexts";

/** The base of every control: a button role, a 44-point minimum height and pressed feedback. */
export function Touchable({ className = "", disabled, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLanguage={useLocalization().language}
      disabled={disabled}
      {...pressableProps}
      className={`min-h-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
    />
  );
}
