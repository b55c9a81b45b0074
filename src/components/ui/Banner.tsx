import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import type { Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BannerProps {
  icon: IconName;
  message: Phrase | string;
  iconColor?: string;
}

export function Banner({ icon, message, iconColor = colors.amber }: BannerProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className="flex-row items-center gap-2.5 rounded-control border border-line bg-card px-3.5 py-2.5">
      {!isCompact && <Icon name={icon} size={20} color={iconColor} />}
      <AppText variant="secondary" color={colors.primary} phrase={message} className="flex-1" />
    </View>
  );
}
