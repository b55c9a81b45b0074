import type { ReactNode } from "react";
import { View } from "react-native";
import { DetailLine } from "@/components/settings";
import { Card, RowList, SwitchRow } from "@/components/ui";
import { useLocalization, useNow, useSettings } from "@/contexts";
import { useRecord, useUpdateSettings } from "@/hooks";
import { joinSentences } from "@/i18n";
import { lastRunTable, type RunTrigger } from "@/services/background";
import { colors } from "@/theme";

export function BackgroundDownloadCard(): ReactNode {
  const { t } = useLocalization();
  const { backgroundDownloadOn } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      <RowList>
        <SwitchRow
          icon="cloud-download-outline"
          iconColor={colors.green}
          title={t("settings.background.title")}
          subtitle={t("settings.background.subtitle")}
          isOn={backgroundDownloadOn}
          onChange={(isOn) => updateSettings({ backgroundDownloadOn: isOn })}
        />
        <View className="gap-2 pb-1.5 pt-3">
          <LastRunLine trigger="scheduler" />
          <LastRunLine trigger="open" />
          <DetailLine icon="information-outline" text={t("settings.background.delay")} />
        </View>
      </RowList>
    </Card>
  );
}

interface LastRunLineProps {
  trigger: RunTrigger;
}

function LastRunLine({ trigger }: LastRunLineProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const lastRun = useRecord(lastRunTable.getRef({ id: trigger }));
  if (lastRun === null && trigger === "scheduler") {
    return <DetailLine icon="clock-outline" text={t("settings.background.noRun")} />;
  }
  if (!lastRun) return null;

  const hasFailures = lastRun.failedSiteCount > 0;
  return (
    <DetailLine
      icon={hasFailures ? "alert-circle-outline" : "check-circle-outline"}
      iconColor={hasFailures ? colors.amber : colors.green}
      text={buildPhrase((formatter) =>
        joinSentences([
          t(`settings.background.lastRun.${trigger}`, {
            age: formatter.formatAge(now - lastRun.refreshedAt),
          }),
          hasFailures && t("settings.background.failures", { count: lastRun.failedSiteCount }),
        ]),
      )}
    />
  );
}
