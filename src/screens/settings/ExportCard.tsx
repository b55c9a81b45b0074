import type { ReactNode } from "react";
import { View } from "react-native";
import { DetailLine } from "@/components/settings";
import { Banner, Button, Card } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { useBackupAction } from "@/hooks/settings";
import { colors } from "@/theme";

export function ExportCard(): ReactNode {
  const { t } = useLocalization();
  const { runAction, isRunning, errorMessage } = useBackupAction(useServices().userData.shareExport);
  return (
    <Card title={t("settings.backup.export.title")} isStretched>
      <View className="grow gap-2">
        <DetailLine icon="check" iconColor={colors.green} text={t("settings.backup.export.content")} />
        <DetailLine icon="key-outline" text={t("settings.backup.export.noKeys")} />
        <DetailLine icon="eye-outline" text={t("settings.backup.export.unencrypted")} />
      </View>
      {errorMessage !== null && <Banner icon="alert-circle-outline" message={errorMessage} />}
      <Button
        icon="tray-arrow-up"
        label={t("settings.backup.export.action")}
        isBusy={isRunning}
        onPress={runAction}
      />
    </Card>
  );
}
