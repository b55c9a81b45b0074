import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { WidgetAdapter } from "@/types/adapters/widgets";
import { Card, ListRow, RowList } from "../ui";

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
      <RowList>
        {TOPICS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`widgets.guide.${name}.title`)}
            subtitle={t(`widgets.guide.${name}.${platform}`)}
          />
        ))}
      </RowList>
    </Card>
  );
}
