import type { ReactNode } from "react";
import { View } from "react-native";
import type { Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Icon, useScaledFont, type IconName } from "../ui";

interface DetailLineProps {
  icon: IconName;
  iconColor?: string;
  text: Phrase | string;
}

/** A short statement with an icon beside its first line. */
export function DetailLine({ icon, iconColor = colors.caption, text }: DetailLineProps): ReactNode {
  const { lineHeight } = useScaledFont("secondary");
  return (
    <View className="flex-row gap-2.5">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon name={icon} size={18} color={iconColor} />
      </View>
      <AppText variant="secondary" phrase={text} className="flex-1" />
    </View>
  );
}
