import type { ReactNode } from "react";
import { View } from "react-native";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, IconBadge, Touchable, type IconName } from "../ui";

interface EntryTileProps {
  title: string;
  preview: Phrase | string;
  icon: IconName;
  color: string;
  onPress(): void;
}

export function EntryTile({ title, preview, icon, color, onPress }: EntryTileProps): ReactNode {
  const { text, spoken } = convertToPhrase(preview);
  return (
    <Touchable
      accessibilityLabel={`${title}, ${spoken}`}
      onPress={() => onPress()}
      className="grow gap-2.5 rounded-card border border-line bg-card py-4 pl-4 pr-2"
    >
      <IconBadge name={icon} color={color} />
      <View className="gap-0.5">
        <AppText weight="medium">{title}</AppText>
        <AppText variant="caption" color={colors.secondary}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
