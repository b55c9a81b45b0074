import { sort } from "d3-array";
import type { ReactNode } from "react";
import { CreditLink, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { WarningCard, WarningLevelsCard } from "@/components/warnings";
import { KEY_PROVIDERS, WARNING_PAGE_URLS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import { findNationalProvider } from "@/domain/warnings";
import { useWarnings } from "@/hooks/warnings";
import type { RootScreenProps, Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import { PlaceScreenLayout } from "../shared";
import { WarningStatusCard } from "./WarningStatusCard";
import { NotCoveredRow } from "./WarningStatusRow";
import { WarningZoneCard } from "./WarningZoneCard";

export function WarningDetailScreen({ route }: RootScreenProps<"WarningDetail">): ReactNode {
  const { t } = useLocalization();
  return (
    <PlaceScreenLayout title={t("alerts.detail.title")} help={t("alerts.detail.help")}>
      {({ site }) => {
        const provider = findNationalProvider(site);
        if (!provider) return <NotCoveredRow />;
        return <WarningDetail site={site} provider={provider} firstWarningId={route.params?.warningId} />;
      }}
    </PlaceScreenLayout>
  );
}

interface WarningDetailProps {
  site: Site;
  provider: NationalProvider;
  /** The warning that the user opened. The place's other warnings follow it. */
  firstWarningId?: string;
}

function WarningDetail({ site, provider, firstWarningId }: WarningDetailProps): ReactNode {
  const { t } = useLocalization();
  const state = useWarnings(site, provider);
  if (!state || (state.status === "checking" && state.warnings.length === 0))
    return <TwoPaneLayout primary={<SkeletonCard height={360} />} secondary={<WarningLevelsCard />} />;
  const source = KEY_PROVIDERS[provider].name;
  return (
    <TwoPaneLayout
      primary={
        <>
          <WarningStatusCard site={site} provider={provider} state={state} />
          {sort(state.warnings, ({ id }) => id !== firstWarningId).map((warning) => (
            <WarningCard key={warning.id} warning={warning} sourceName={source} timezone={site.timezone} />
          ))}
        </>
      }
      secondary={
        <>
          {state.report?.zone && <WarningZoneCard site={site} provider={provider} zone={state.report.zone} />}
          <WarningLevelsCard />
          <CreditLink label={t("alerts.detail.credit", { source })} url={WARNING_PAGE_URLS[provider]} />
        </>
      }
    />
  );
}
