import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../ui";

interface LabelledBarProps {
  label: string;
  value: string;
  color: string;
  /** The bar. */
  children: ReactNode;
}

export function LabelledBar({ label, value, color, children }: LabelledBarProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="label" phrase={label} className="shrink" />
        <AppText variant="label" weight="semiBold" color={color} phrase={value} />
      </View>
      {children}
    </View>
  );
}
