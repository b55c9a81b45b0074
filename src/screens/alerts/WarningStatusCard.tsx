import type { ReactNode } from "react";
import { IconBadge, StateCard } from "@/components/ui";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization, useNow } from "@/contexts";
import { useRefreshTask } from "@/hooks";
import type { WarningsState } from "@/hooks/warnings";
import { colors } from "@/theme";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import { LoadFailureCard } from "../shared";
import { WarningStatusRow } from "./WarningStatusRow";

interface WarningStatusCardProps {
  site: Site;
  provider: NationalProvider;
  state: WarningsState;
}

/** `WarningStatusRow`, with a full card for the states that would leave the detail screen empty. */
export function WarningStatusCard({ site, provider, state }: WarningStatusCardProps): ReactNode {
  const now = useNow();
  const { t, buildPhrase } = useLocalization();
  const { error, retryTask } = useRefreshTask("warnings", site);
  const isEmpty = state.warnings.length === 0;

  if (isEmpty && state.status === "failed")
    return <LoadFailureCard title={t("alerts.status.failed")} error={error} onRetry={retryTask} />;
  if (isEmpty && state.status === "checked" && state.report) {
    const { checkedAt } = state.report;
    return (
      <StateCard
        illustration={<IconBadge name="shield-check-outline" color={colors.green} />}
        title={t("alerts.status.none")}
        message={buildPhrase((formatter) =>
          t("alerts.detail.none", {
            source: KEY_PROVIDERS[provider].name,
            age: formatter.formatAge(now - checkedAt),
          }),
        )}
      />
    );
  }
  return <WarningStatusRow site={site} provider={provider} state={state} />;
}
