import { groups } from "d3-array";
import type { ReactNode } from "react";
import { HeroCard, RecipientRow } from "@/components/settings";
import { AppText, Card, Grid, Icon, ListRow, RowList, ScreenLayout } from "@/components/ui";
import { BRIEF_VISIT_RETENTION_DAYS, PROVIDERS, REGULAR_VISIT_DAY_COUNT } from "@/config";
import { useLayout, useLocalization, useServices } from "@/contexts";
import { colors } from "@/theme";
import { PROVIDER_IDS } from "@/types";
import { OperatorCard } from "./OperatorCard";

/** The length of 0.01° of latitude, the step to which coordinates are rounded. */
const ROUNDING_DISTANCE_KM = 1.1;

const RETENTION_VALUES = { visitDays: REGULAR_VISIT_DAY_COUNT, retentionDays: BRIEF_VISIT_RETENTION_DAYS };

const KEPT_DATA = [
  { name: "data", icon: "cellphone-lock", iconColor: colors.blue },
  { name: "keys", icon: "key-outline", iconColor: colors.amber },
  { name: "locations", icon: "map-marker-path", iconColor: colors.violet },
  { name: "searches", icon: "magnify", iconColor: colors.cyan },
] as const;

/** Services that the phone's own libraries contact, outside the app's HTTP client. */
const SYSTEM_RECIPIENTS = [
  { name: "geocoder", icon: "navigation-variant-outline", iconColor: colors.blue },
  { name: "baseMap", icon: "map-outline", iconColor: colors.cyan },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isTablet } = useLayout();
  const { endpoints } = useServices().adapters.network;
  // The HTTP client's allowlist. A provider without an endpoint is never contacted.
  const providers = PROVIDER_IDS.flatMap((providerId) => {
    const endpoint = endpoints[providerId];
    return endpoint ? { providerId, endpoint } : [];
  });
  const operators = groups(
    providers,
    ({ providerId }) => PROVIDERS[providerId].operator ?? t("privacy.tileSources"),
  ).map(([operator, operatorProviders]) => ({ operator, providers: operatorProviders }));

  return (
    <ScreenLayout title={t("privacy.title")} help={t("privacy.help")}>
      <HeroCard
        color={colors.green}
        illustration={<Icon name="shield-check-outline" size={52} color={colors.green} />}
        title={t("privacy.headline")}
        message={t("privacy.message")}
      />
      <Grid columnCount={isTablet ? 2 : 1}>
        <Card title={t("privacy.kept.title")} isStretched>
          <RowList>
            {KEPT_DATA.map(({ name, ...iconProps }) => (
              <ListRow
                key={name}
                {...iconProps}
                title={t(`privacy.kept.${name}.title`)}
                subtitle={t(`privacy.kept.${name}.subtitle`, RETENTION_VALUES)}
              />
            ))}
          </RowList>
        </Card>
        <Card title={t("privacy.sent.title")} isStretched>
          <AppText
            variant="secondary"
            phrase={buildPhrase((formatter) =>
              t("privacy.sent.message", {
                distance: formatter.formatDistance(ROUNDING_DISTANCE_KM, { decimalCount: 0 }),
              }),
            )}
          />
          <RowList>
            {SYSTEM_RECIPIENTS.map(({ name, ...iconProps }) => (
              <RecipientRow
                key={name}
                {...iconProps}
                purpose={t(`privacy.system.${name}.purpose`)}
                sentData={t(`privacy.system.${name}.sentData`)}
              />
            ))}
          </RowList>
        </Card>
      </Grid>
      {operators
        .filter((card) => card.providers.length > 1)
        .map((card) => (
          <OperatorCard key={card.operator} {...card} />
        ))}
      <Grid columnCount={isTablet ? 2 : 1}>
        {operators
          .filter((card) => card.providers.length === 1)
          .map((card) => (
            <OperatorCard key={card.operator} {...card} />
          ))}
      </Grid>
    </ScreenLayout>
  );
}
