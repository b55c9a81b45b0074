import type { ReactNode } from "react";
import { Linking } from "react-native";
import { StatusRow, ThresholdSlider } from "@/components/alerts";
import { Card, RowList, ScreenLayout, SwitchRow, TwoPaneLayout } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import { findKeyProblem } from "@/domain/api-keys";
import { useUpdateSettings } from "@/hooks";
import { useNotificationPermission } from "@/hooks/alerts";
import { useApiKeyState } from "@/hooks/api-keys";
import { colors } from "@/theme";
import type { RootScreenProps } from "@/types";
import { AlertDeliveryCard } from "./AlertDeliveryCard";

type AlertSwitchName = "anomalyAlertsOn" | "recordAlertsOn" | "warningAlertsOn";

export function AlertSettingsScreen({ navigation }: RootScreenProps<"AlertSettings">): ReactNode {
  const { t } = useLocalization();
  const { anomalyAlertsOn, anomalyThresholdC, recordAlertsOn, warningAlertsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const keyStates = [useApiKeyState("spain"), useApiKeyState("france")];
  const lacksWarningKey = keyStates.every((state) => state && findKeyProblem(state, "warnings"));
  const isAnyAlertOn = anomalyAlertsOn || recordAlertsOn || warningAlertsOn;

  function setSwitch(name: AlertSwitchName, isOn: boolean): void {
    updateSettings({ [name]: isOn });
    if (isOn && permission !== "granted") requestPermission();
  }

  return (
    <ScreenLayout
      title={t("alerts.settings.title")}
      subtitle={t("alerts.settings.subtitle")}
      help={t("alerts.settings.help")}
    >
      {isAnyAlertOn && permission && permission !== "granted" && (
        <StatusRow
          icon="bell-off-outline"
          iconColor={colors.amber}
          title={t("alerts.permission.title")}
          detail={t("alerts.permission.message")}
          actionLabel={t(permission === "denied" ? "common.openPhoneSettings" : "alerts.permission.allow")}
          onPress={permission === "denied" ? () => void Linking.openSettings() : requestPermission}
        />
      )}
      <TwoPaneLayout
        primary={
          <>
            <Card>
              <RowList>
                <SwitchRow
                  icon="thermometer-alert"
                  iconColor={colors.coral}
                  title={t("alerts.channels.anomalies")}
                  subtitle={t("alerts.settings.anomaliesSubtitle")}
                  isOn={anomalyAlertsOn}
                  onChange={(isOn) => setSwitch("anomalyAlertsOn", isOn)}
                />
              </RowList>
              <ThresholdSlider
                thresholdC={anomalyThresholdC}
                onChange={(value) => updateSettings({ anomalyThresholdC: value })}
              />
            </Card>
            <Card>
              <RowList>
                <SwitchRow
                  icon="trophy-outline"
                  iconColor={colors.violet}
                  title={t("alerts.channels.records")}
                  subtitle={t("alerts.settings.recordsSubtitle")}
                  isOn={recordAlertsOn}
                  onChange={(isOn) => setSwitch("recordAlertsOn", isOn)}
                />
              </RowList>
            </Card>
          </>
        }
        secondary={
          <>
            <Card>
              <RowList>
                <SwitchRow
                  icon="alert-outline"
                  iconColor={colors.yellow}
                  title={t("alerts.channels.warnings")}
                  subtitle={t("alerts.settings.warningsSubtitle")}
                  isOn={warningAlertsOn}
                  onChange={(isOn) => setSwitch("warningAlertsOn", isOn)}
                />
              </RowList>
              {lacksWarningKey && (
                <StatusRow
                  icon="shield-key-outline"
                  title={t("alerts.settings.needsKey")}
                  actionLabel={t("alerts.settings.addKey")}
                  onPress={() => navigation.navigate("ApiKeys")}
                />
              )}
            </Card>
            <AlertDeliveryCard />
          </>
        }
      />
    </ScreenLayout>
  );
}
