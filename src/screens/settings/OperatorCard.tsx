import type { ReactNode } from "react";
import { RecipientRow } from "@/components/settings";
import { Card, Grid, RowList, type IconName } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { useRecord } from "@/hooks";
import { convertToPhrase } from "@/i18n";
import { providerStatusTable } from "@/services/http";
import { colors } from "@/theme";
import type { ProviderId } from "@/types";

const PROVIDER_ICONS: Record<ProviderId, { icon: IconName; iconColor: string }> = {
  forecast: { icon: "weather-partly-cloudy", iconColor: colors.blue },
  geocoding: { icon: "magnify", iconColor: colors.violet },
  archive: { icon: "history", iconColor: colors.amber },
  previousRuns: { icon: "bullseye", iconColor: colors.green },
  historicalForecast: { icon: "weather-lightning", iconColor: colors.amber },
  airQuality: { icon: "leaf", iconColor: colors.lime },
  metar: { icon: "airplane", iconColor: colors.blue },
  aemet: { icon: "alert-outline", iconColor: colors.coral },
  meteoFrance: { icon: "alert-outline", iconColor: colors.coral },
  openaq: { icon: "leaf", iconColor: colors.lime },
  radar: { icon: "radar", iconColor: colors.cyan },
  satellite: { icon: "satellite-variant", iconColor: colors.cyan },
};

interface OperatorCardProps {
  operator: string;
  providers: ProviderRowProps[];
}

/** The providers that one organisation runs. On a tablet, several of them need the full width. */
export function OperatorCard({ operator, providers }: OperatorCardProps): ReactNode {
  const { isTablet } = useLayout();
  const rows = providers.map((provider) => <ProviderRow key={provider.providerId} {...provider} />);
  return (
    <Card title={operator} isStretched>
      <RowList>{isTablet && rows.length > 1 ? <Grid columnCount={2}>{rows}</Grid> : rows}</RowList>
    </Card>
  );
}

interface ProviderRowProps {
  providerId: ProviderId;
  endpoint: string;
}

function ProviderRow({ providerId, endpoint }: ProviderRowProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const status = useRecord(providerStatusTable.getRef({ id: providerId }));
  const lastContact = status
    ? buildPhrase((formatter) =>
        t("privacy.lastContact", { age: formatter.formatAge(now - status.lastContactAt) }),
      )
    : convertToPhrase(t(status === null ? "privacy.noContact" : "common.loading"));
  return (
    <RecipientRow
      {...PROVIDER_ICONS[providerId]}
      purpose={t(`privacy.providers.${providerId}.purpose`)}
      sentData={t(`privacy.providers.${providerId}.sentData`)}
      contact={{ host: new URL(endpoint).hostname, lastContact, hasBeenContacted: Boolean(status) }}
    />
  );
}
