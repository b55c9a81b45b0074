import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { WidgetAdapter } from "@/types/adapters/widgets";
import { Card, ListRow } from "../ui";

const TOPICS = [
  { name: "homeScreen", icon: "view-grid-plus-outline", color: colors.blue },
  { name: "lockScreen", icon: "lock-outline", color: colors.violet },
  { name: "place", icon: "map-marker-outline", color: colors.green },
] as const;

interface WidgetGuideCardProps {
  platform: WidgetAdapter["platform"];
}

export function WidgetGuideCard({ platform }: WidgetGuideCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Card isStretched title={t("widgets.guide.title")}>
      <View className="-my-1.5 grow">
        {TOPICS.map(({ name, icon, color }, index) => (
          <View key={name} className={`grow justify-center ${index > 0 ? "border-t border-line" : ""}`}>
            <ListRow
              icon={icon}
              iconColor={color}
              title={t(`widgets.guide.${name}.title`)}
              subtitle={t(`widgets.guide.${name}.${platform}`)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
