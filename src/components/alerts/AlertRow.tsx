import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { applyOpacity } from "@/utils";
import { AppText, Icon, Touchable, type IconName } from "../ui";

interface AlertRowProps {
  icon: IconName;
  color: string;
  title: Phrase | string;
  lines: Phrase[];
  onPress(): void;
}

/** A tinted row for something that needs attention. It is opaque, because it lies over the scene. */
export function AlertRow({ icon, color, title, lines, onPress }: AlertRowProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Touchable
      accessibilityLabel={joinSentences([convertToPhrase(title), ...lines].map(({ spoken }) => spoken))}
      onPress={() => onPress()}
      className="rounded-card bg-canvas"
    >
      <View
        className={`rounded-card border px-4 py-3.5 ${isCompact ? "gap-1" : "flex-row items-center gap-3"}`}
        style={{ backgroundColor: applyOpacity(color, 0.17), borderColor: applyOpacity(color, 0.45) }}
      >
        <Icon name={icon} size={26} color={color} />
        <View className={isCompact ? undefined : "flex-1"}>
          <AppText weight="medium" phrase={title} />
          {lines.map((line) => (
            <AppText key={line.text} variant="secondary" phrase={line} />
          ))}
        </View>
        <View className={isCompact ? "absolute right-3 top-4" : undefined}>
          <Icon name="chevron-right" color={colors.secondary} />
        </View>
      </View>
    </Touchable>
  );
}
