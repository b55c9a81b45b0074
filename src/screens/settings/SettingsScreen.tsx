import type { ReactNode } from "react";
import { UnitPickers } from "@/components/preferences";
import { Card, ListRow, RowList, ScreenLayout, TwoPaneLayout } from "@/components/ui";
import { useLocalization, useServices, useSettings } from "@/contexts";
import { isAnyAlertOn } from "@/domain/user-data";
import { useUpdateSettings } from "@/hooks";
import { colors } from "@/theme";
import type { RootScreenProps } from "@/types";
import { BackgroundDownloadCard } from "./BackgroundDownloadCard";
import { ComfortCard } from "./ComfortCard";
import { DisplayCard } from "./DisplayCard";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactNode {
  const { t } = useLocalization();
  const { appVersion } = useServices().adapters.device;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  const featureLinks = (
    <Card>
      <RowList>
        <ListRow
          icon="map-marker-outline"
          title={t("places.title")}
          subtitle={t("settings.links.places")}
          onPress={() => navigation.navigate("Places")}
        />
        <ListRow
          icon="bell-outline"
          iconColor={colors.coral}
          title={t("settings.links.alerts.title")}
          subtitle={t(isAnyAlertOn(settings) ? "settings.links.alerts.on" : "settings.links.alerts.off")}
          onPress={() => navigation.navigate("AlertSettings")}
        />
        <ListRow
          icon="key-outline"
          iconColor={colors.amber}
          title={t("settings.links.keys.title")}
          subtitle={t("settings.links.keys.subtitle")}
          onPress={() => navigation.navigate("ApiKeys")}
        />
        <ListRow
          icon="widgets-outline"
          iconColor={colors.violet}
          title={t("settings.links.widgets.title")}
          subtitle={t("settings.links.widgets.subtitle")}
          onPress={() => navigation.navigate("WidgetSettings")}
        />
      </RowList>
    </Card>
  );

  const dataLinks = (
    <Card title={t("settings.yourData")}>
      <RowList>
        <ListRow
          icon="database-outline"
          title={t("settings.storage.title")}
          subtitle={t("settings.links.storage")}
          onPress={() => navigation.navigate("Storage")}
        />
        <ListRow
          icon="swap-vertical"
          iconColor={colors.cyan}
          title={t("settings.backup.title")}
          subtitle={t("settings.links.backup")}
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          icon="shield-check-outline"
          iconColor={colors.green}
          title={t("privacy.title")}
          subtitle={t("settings.links.privacy")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </RowList>
    </Card>
  );

  const appLinks = (
    <Card>
      <RowList>
        <ListRow
          icon="compass-outline"
          iconColor={colors.amber}
          title={t("settings.links.guide.title")}
          subtitle={t("settings.links.guide.subtitle")}
          onPress={() => navigation.navigate("Onboarding")}
        />
        <ListRow
          icon="information-outline"
          iconColor={colors.violet}
          title={t("settings.about.title")}
          subtitle={t("settings.about.version", { version: appVersion })}
          onPress={() => navigation.navigate("About")}
        />
      </RowList>
    </Card>
  );

  return (
    <ScreenLayout title={t("settings.title")} help={t("settings.help")}>
      <TwoPaneLayout
        primary={
          <>
            {featureLinks}
            <DisplayCard />
            <Card title={t("settings.units")}>
              <UnitPickers units={settings} onChange={updateSettings} />
            </Card>
          </>
        }
        secondary={
          <>
            <ComfortCard />
            <BackgroundDownloadCard />
            {dataLinks}
            {appLinks}
          </>
        }
      />
    </ScreenLayout>
  );
}
