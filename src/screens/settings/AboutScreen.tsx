import { useState, type ReactNode } from "react";
import { Image } from "react-native";
import { CreditList, HeroCard, LicencesSheet } from "@/components/settings";
import { AppText, Card, ListRow, RowList, ScreenLayout, TwoPaneLayout } from "@/components/ui";
import { ARTWORK_CREDITS, DATA_CREDITS } from "@/config/credits";
import { useLocalization, useServices } from "@/contexts";
import { colors, radii } from "@/theme";
import appIcon from "../../../assets/icon.png";

const APP_ICON_STYLE = { width: 84, height: 84, borderRadius: radii.card };

export function AboutScreen(): ReactNode {
  const { t } = useLocalization();
  const { appVersion } = useServices().adapters.device;
  const [areLicencesOpen, setAreLicencesOpen] = useState(false);
  return (
    <ScreenLayout title={t("settings.about.title")} help={t("settings.about.help")}>
      <HeroCard
        color={colors.violet}
        illustration={<Image aria-hidden source={appIcon} style={APP_ICON_STYLE} />}
        title="Verimeteo"
        message={t("onboarding.tagline")}
      >
        <AppText variant="caption" className="text-center">
          {t("settings.about.version", { version: appVersion })}
        </AppText>
      </HeroCard>
      <TwoPaneLayout
        primary={
          <Card title={t("settings.about.data")}>
            <AppText variant="secondary">{t("settings.about.modified")}</AppText>
            <CreditList credits={DATA_CREDITS} />
          </Card>
        }
        secondary={
          <>
            <Card title={t("settings.about.artwork")}>
              <CreditList credits={ARTWORK_CREDITS} />
            </Card>
            <Card>
              <RowList>
                <ListRow
                  icon="code-tags"
                  title={t("settings.about.licences")}
                  subtitle={t("settings.about.libraries")}
                  onPress={() => setAreLicencesOpen(true)}
                />
                <ListRow
                  icon="translate"
                  iconColor={colors.green}
                  title={t("settings.about.translations.title")}
                  subtitle={t("settings.about.translations.subtitle")}
                />
              </RowList>
            </Card>
          </>
        }
      />
      {areLicencesOpen && <LicencesSheet onClose={() => setAreLicencesOpen(false)} />}
    </ScreenLayout>
  );
}
