import { groups } from "d3-array";
import type { ReactNode } from "react";
import { RecipientRow } from "@/components/settings";
import { Card, RowList } from "@/components/ui";
import { PROVIDERS } from "@/config";
import { useLocalization, useNow, useServices } from "@/contexts";
import { useRecord } from "@/hooks";
import { convertToPhrase } from "@/i18n";
import { providerStatusTable } from "@/services/http";
import { PROVIDER_IDS, type ProviderId } from "@/types";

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
    : convertToPhrase(status === null ? t("privacy.noContact") : "");
  return (
    <RecipientRow
      purpose={t(`privacy.providers.${providerId}.purpose`)}
      sentData={t(`privacy.providers.${providerId}.sentData`)}
      contact={{ host: new URL(endpoint).hostname, lastContact, hasBeenContacted: Boolean(status) }}
    />
  );
}
