import type { ReactNode } from "react";
import { View } from "react-native";
import type { Phrase } from "@/i18n";
import { applyOpacity } from "@/utils";
import { AppText } from "../ui";

interface TagProps {
  label: Phrase | string;
  color: string;
}

export function Tag({ label, color }: TagProps): ReactNode {
  return (
    <View
      className="max-w-full rounded-lg px-2 py-0.5"
      style={{ backgroundColor: applyOpacity(color, 0.14) }}
    >
      <AppText variant="caption" weight="medium" color={color} phrase={label} />
    </View>
  );
}
