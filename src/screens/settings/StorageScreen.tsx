import type { ReactNode } from "react";
import { UsageSummary } from "@/components/settings";
import { AppText, Banner, Button, Card, ScreenLayout, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization, useServices } from "@/contexts";
import { useStorageUsage } from "@/hooks/settings";
import type { RootScreenProps } from "@/types";
import { LoadFailureCard } from "../shared";
import { ClearDownloadsAction } from "./ClearDownloadsAction";
import { ConfirmedAction } from "./ConfirmedAction";
import { SiteUsageCards } from "./SiteUsageCards";

export function StorageScreen({ navigation }: RootScreenProps<"Storage">): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const { userData } = useServices();
  const { usage, error, retryMeasurement } = useStorageUsage();

  const clearButton = (
    <ClearDownloadsAction
      title={t("settings.storage.clear.question")}
      renderButton={(onPress, isRunning) => (
        <Button
          variant="secondary"
          icon="broom"
          label={t("settings.storage.clear.all")}
          isBusy={isRunning}
          isDisabled={!error && usage?.downloadedByteCount === 0}
          onPress={onPress}
          className={isTablet && !error ? "self-end" : ""}
        />
      )}
    />
  );

  const summary = usage?.isMeasured && !error && (
    <Card>
      <UsageSummary usage={usage} />
      {usage.corruptRecordCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t("settings.storage.damaged", { count: usage.corruptRecordCount })}
        />
      )}
      {clearButton}
    </Card>
  );

  const placeholder = error ? (
    <LoadFailureCard title={t("settings.storage.failed")} error={error} onRetry={retryMeasurement} />
  ) : (
    <SkeletonCard height={296} />
  );

  const eraseCard = (usage || error) && (
    <Card title={t("settings.storage.erase.title")}>
      <AppText variant="secondary">{t("settings.storage.erase.description")}</AppText>
      <ConfirmedAction
        title={t("settings.storage.erase.question")}
        message={t("settings.storage.erase.message")}
        confirmLabel={t("settings.storage.erase.confirm")}
        operation={() =>
          userData.eraseEverything().then(() => navigation.reset({ routes: [{ name: "Onboarding" }] }))
        }
        renderButton={(onPress, isRunning) => (
          <Button
            variant="destructive"
            icon="delete-forever-outline"
            label={t("settings.storage.erase.action")}
            isBusy={isRunning}
            onPress={onPress}
          />
        )}
      />
    </Card>
  );

  return (
    <ScreenLayout title={t("settings.storage.title")} help={t("settings.storage.help")}>
      {summary || placeholder}
      {/* Clearing and erasing stay available, because they also remove a value that cannot be read. */}
      <TwoPaneLayout
        primary={error ? clearButton : usage && <SiteUsageCards sites={usage.sites} />}
        secondary={eraseCard}
      />
    </ScreenLayout>
  );
}
