import type { ReactNode } from "react";
import { Card, RowList, SwitchRow } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import { useUpdateSettings } from "@/hooks";
import { colors } from "@/theme";
import type { NotificationChannel } from "@/types/adapters/notifications";

const SWITCHES = {
  anomalies: { settingName: "anomalyAlertsOn", icon: "thermometer-alert", iconColor: colors.coral },
  records: { settingName: "recordAlertsOn", icon: "trophy-outline", iconColor: colors.violet },
  warnings: { settingName: "warningAlertsOn", icon: "alert-outline", iconColor: colors.yellow },
} as const;

interface AlertSwitchCardProps {
  channelId: NotificationChannel["id"];
  onEnable(): void;
  children?: ReactNode;
}

export function AlertSwitchCard({ channelId, onEnable, children }: AlertSwitchCardProps): ReactNode {
  const { t } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { settingName, ...iconProps } = SWITCHES[channelId];

  function handleChange(isOn: boolean): void {
    updateSettings({ [settingName]: isOn });
    if (isOn) onEnable();
  }

  return (
    <Card>
      <RowList>
        <SwitchRow
          {...iconProps}
          title={t(`alerts.channels.${channelId}`)}
          subtitle={t(`alerts.settings.${channelId}Subtitle`)}
          isOn={settings[settingName]}
          onChange={handleChange}
        />
      </RowList>
      {children}
    </Card>
  );
}
