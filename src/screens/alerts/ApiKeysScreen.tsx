import type { ReactNode } from "react";
import { Card, ListRow, RowList, ScreenLayout, TwoPaneLayout } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { RootScreenProps } from "@/types";
import { ApiKeyList } from "./ApiKeyList";

export function ApiKeysScreen({ navigation }: RootScreenProps<"ApiKeys">): ReactNode {
  const { t } = useLocalization();
  return (
    <ScreenLayout
      title={t("alerts.keys.title")}
      subtitle={t("alerts.keys.subtitle")}
      help={t("alerts.keys.help")}
    >
      <TwoPaneLayout
        primary={<ApiKeyList />}
        secondary={
          <Card>
            <RowList>
              <ListRow
                icon="lock-outline"
                iconColor={colors.cyan}
                title={t("alerts.keys.safety.title")}
                subtitle={t("alerts.keys.safety.message")}
              />
              <ListRow
                icon="bell-outline"
                iconColor={colors.violet}
                title={t("alerts.detail.notifications")}
                subtitle={t("alerts.settings.warningsSubtitle")}
                onPress={() => navigation.navigate("AlertSettings", undefined, { pop: true })}
              />
            </RowList>
          </Card>
        }
      />
    </ScreenLayout>
  );
}
