import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Card, ListRow, RowList } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import { colors } from "@/theme";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import type { WarningZone } from "@/types/warnings";
import { DepartmentSheet } from "./DepartmentSheet";

interface WarningZoneCardProps {
  site: Site;
  provider: NationalProvider;
  zone: WarningZone;
}

export function WarningZoneCard({ site, provider, zone }: WarningZoneCardProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { warningAlertsOn } = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const isDepartment = provider === "france";
  return (
    <>
      <Card>
        <RowList>
          <ListRow
            icon="map-marker-radius-outline"
            title={isDepartment ? `${zone.name} (${zone.code})` : zone.name}
            subtitle={t(isDepartment ? "alerts.department.change" : "alerts.detail.zone")}
            onPress={isDepartment ? () => setIsChoosing(true) : undefined}
          />
          <ListRow
            icon={warningAlertsOn ? "bell-ring-outline" : "bell-off-outline"}
            iconColor={colors.violet}
            title={t("alerts.detail.notifications")}
            subtitle={t(
              warningAlertsOn ? "alerts.settings.warningsSubtitle" : "alerts.detail.notificationsOff",
            )}
            onPress={() => navigation.navigate("AlertSettings")}
          />
        </RowList>
      </Card>
      {isChoosing && (
        <DepartmentSheet site={site} selectedCode={zone.code} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
