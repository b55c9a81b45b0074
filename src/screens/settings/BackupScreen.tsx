import type { ReactNode } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/settings";
import { Grid, Icon, ScreenLayout } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { ExportCard } from "./ExportCard";
import { ImportCard } from "./ImportCard";

export function BackupScreen(): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  return (
    <ScreenLayout title={t("settings.backup.title")} help={t("settings.backup.help")}>
      <HeroCard
        color={colors.cyan}
        title={t("settings.backup.headline")}
        message={t("settings.backup.message")}
        illustration={
          <View className="flex-row items-center gap-1">
            <Icon name="cellphone" size={36} color={colors.secondary} />
            <Icon name="dots-horizontal" color={colors.caption} />
            <Icon name="file-document-outline" size={52} color={colors.cyan} />
            <Icon name="dots-horizontal" color={colors.caption} />
            <Icon name="cellphone-check" size={36} color={colors.secondary} />
          </View>
        }
      />
      <Grid columnCount={isTablet ? 2 : 1}>
        <ExportCard />
        <ImportCard />
      </Grid>
    </ScreenLayout>
  );
}
