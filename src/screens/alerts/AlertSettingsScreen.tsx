import type { ReactNode } from "react";
import { Linking } from "react-native";
import { StatusRow, ThresholdSlider } from "@/components/alerts";
import { ScreenLayout, TwoPaneLayout } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import { findKeyProblem } from "@/domain/api-keys";
import { isAnyAlertOn } from "@/domain/user-data";
import { useUpdateSettings } from "@/hooks";
import { useNotificationPermission } from "@/hooks/alerts";
import { useApiKeyState } from "@/hooks/api-keys";
import { colors } from "@/theme";
import type { RootScreenProps } from "@/types";
import { AlertDeliveryCard } from "./AlertDeliveryCard";
import { AlertSwitchCard } from "./AlertSwitchCard";

export function AlertSettingsScreen({ navigation }: RootScreenProps<"AlertSettings">): ReactNode {
  const { t } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const keyStates = [useApiKeyState("spain"), useApiKeyState("france")];
  const lacksWarningKey = keyStates.every((state) => state && findKeyProblem(state, "warnings"));

  return (
    <ScreenLayout
      title={t("alerts.settings.title")}
      subtitle={t("alerts.settings.subtitle")}
      help={t("alerts.settings.help")}
    >
      {isAnyAlertOn(settings) && permission && permission !== "granted" && (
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
            <AlertSwitchCard channelId="anomalies" onEnable={requestPermission}>
              <ThresholdSlider
                thresholdC={settings.anomalyThresholdC}
                onChange={(value) => updateSettings({ anomalyThresholdC: value })}
              />
            </AlertSwitchCard>
            <AlertSwitchCard channelId="records" onEnable={requestPermission} />
          </>
        }
        secondary={
          <>
            <AlertSwitchCard channelId="warnings" onEnable={requestPermission}>
              {lacksWarningKey && (
                <StatusRow
                  isNested
                  icon="shield-key-outline"
                  title={t("alerts.settings.needsKey")}
                  actionLabel={t("alerts.settings.addKey")}
                  onPress={() => navigation.navigate("ApiKeys", undefined, { pop: true })}
                />
              )}
            </AlertSwitchCard>
            <AlertDeliveryCard />
          </>
        }
      />
    </ScreenLayout>
  );
}
