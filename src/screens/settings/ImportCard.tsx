import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { DetailLine, ImportPreviewSheet } from "@/components/settings";
import { Banner, Button, Card } from "@/components/ui";
import { useLocalization, useServices, useShowToast } from "@/contexts";
import { useBackupAction } from "@/hooks/settings";
import { joinSentences } from "@/i18n";
import { describeByteCount } from "@/i18n/describeByteCount";
import { MAX_IMPORT_BYTE_COUNT, type ImportRequest, type PendingImport } from "@/services/user-data";
import { colors } from "@/theme";

export function ImportCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { userData, background } = useServices();
  const showToast = useShowToast();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  const importAction = useBackupAction(async (request: ImportRequest) => {
    setPendingImport(null);
    await userData.importFile(request);
    showToast(t("settings.backup.import.done"));
    // A file holds no weather, so the imported places download theirs now.
    void background.refreshOnOpen();
  });

  const pickAction = useBackupAction(async () => {
    importAction.clearError();
    setPendingImport(await userData.pickImport());
  });

  const errorMessage = pickAction.errorMessage ?? importAction.errorMessage;
  const outcome = t(
    pickAction.errorMessage ? "settings.backup.import.unchanged" : "settings.backup.import.interrupted",
  );
  const sizeLimit = describeByteCount(MAX_IMPORT_BYTE_COUNT, localization).spoken;

  return (
    <Card title={t("settings.backup.import.title")} isStretched>
      <View className="grow gap-2">
        <DetailLine icon="check" iconColor={colors.green} text={t("settings.backup.import.merge")} />
        <DetailLine icon="file-outline" text={t("settings.backup.import.limit", { size: sizeLimit })} />
      </View>
      {errorMessage !== null && (
        <Banner icon="alert-circle-outline" message={joinSentences([errorMessage, outcome])} />
      )}
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t("settings.backup.import.action")}
        isBusy={pickAction.isRunning || importAction.isRunning}
        onPress={pickAction.runAction}
      />
      {pendingImport && (
        <ImportPreviewSheet
          preview={pendingImport.preview}
          onConfirm={(shouldRestoreSettings) =>
            importAction.runAction({ file: pendingImport.file, shouldRestoreSettings })
          }
          onClose={() => setPendingImport(null)}
        />
      )}
    </Card>
  );
}
