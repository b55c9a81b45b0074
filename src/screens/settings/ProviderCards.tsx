import { groups } from "d3-array";
import type { ReactNode } from "react";
import { RecipientRow } from "@/components/settings";
import { Card, RowList, type IconName } from "@/components/ui";
import { PROVIDERS } from "@/config";
import { useLocalization, useNow, useServices } from "@/contexts";
import { useRecord } from "@/hooks";
import { convertToPhrase } from "@/i18n";
import { providerStatusTable } from "@/services/http";
import { colors } from "@/theme";
import { PROVIDER_IDS, type ProviderId } from "@/types";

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

/** The HTTP client's allowlist, with one card per operator. A provider without an endpoint is never contacted. */
export function ProviderCards(): ReactNode {
  const { t } = useLocalization();
  const { endpoints } = useServices().adapters.network;
  const providers = PROVIDER_IDS.flatMap((providerId) => {
    const endpoint = endpoints[providerId];
    return endpoint ? { providerId, endpoint } : [];
  });
  return groups(
    providers,
    ({ providerId }) => PROVIDERS[providerId].operator ?? t("privacy.tileSources"),
  ).map(([operator, operatorProviders]) => (
    <Card key={operator} title={operator}>
      <RowList>
        {operatorProviders.map((provider) => (
          <ProviderRow key={provider.providerId} {...provider} />
        ))}
      </RowList>
    </Card>
  ));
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
