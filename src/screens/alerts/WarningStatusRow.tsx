import { useState, type ReactNode } from "react";
import { StatusRow } from "@/components/alerts";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization, useNow } from "@/contexts";
import { useIsOnline, useRefreshTask } from "@/hooks";
import type { WarningsState } from "@/hooks/warnings";
import { colors } from "@/theme";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import { DepartmentSheet } from "./DepartmentSheet";
import { KeyProblemRow } from "./KeyProblemRow";

interface WarningStatusRowProps {
  site: Site;
  provider: NationalProvider;
  state: WarningsState;
  onOpenDetail?(): void;
}

/** Says that there is no warning, or why the list may be incomplete. */
export function WarningStatusRow({
  site,
  provider,
  state: { status, report, warnings },
  onOpenDetail,
}: WarningStatusRowProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const isOnline = useIsOnline();
  const { retryTask } = useRefreshTask("warnings", site);
  const source = KEY_PROVIDERS[provider].name;
  const lastCheck = report
    ? buildPhrase((formatter) =>
        t("alerts.status.lastChecked", {
          source,
          time: formatter.formatDayAndTime(report.checkedAt, now, site.timezone),
        }),
      )
    : undefined;

  switch (status) {
    case "missing":
    case "rejected":
    case "unsubscribed":
      return <KeyProblemRow provider={provider} problem={status} />;
    case "failed":
      return (
        <StatusRow
          icon={isOnline ? "cloud-alert-outline" : "cloud-off-outline"}
          iconColor={colors.amber}
          title={t(isOnline ? "alerts.status.failed" : "alerts.status.offline")}
          detail={lastCheck}
          actionLabel={isOnline ? t("common.retry") : undefined}
          onPress={isOnline ? retryTask : undefined}
        />
      );
    case "needsDepartment":
      return <DepartmentPrompt site={site} />;
    case "notCovered":
      return <NotCoveredRow />;
    case "checking":
      return (
        warnings.length === 0 && (
          <StatusRow
            isBusy
            icon="shield-sync-outline"
            title={t("alerts.status.checking")}
            detail={lastCheck ?? source}
          />
        )
      );
    case "checked":
      return (
        warnings.length === 0 && (
          <StatusRow
            icon="shield-check-outline"
            iconColor={colors.green}
            title={t("alerts.status.none")}
            detail={lastCheck}
            onPress={onOpenDetail}
          />
        )
      );
  }
}

export function NotCoveredRow(): ReactNode {
  const { t } = useLocalization();
  return (
    <StatusRow
      icon="shield-off-outline"
      title={t("alerts.status.notCovered")}
      detail={t("alerts.status.coverage")}
    />
  );
}

function DepartmentPrompt({ site }: Pick<WarningStatusRowProps, "site">): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <StatusRow
        icon="map-marker-question-outline"
        iconColor={colors.amber}
        title={t("alerts.status.needsDepartment")}
        actionLabel={t("alerts.department.choose")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DepartmentSheet site={site} onClose={() => setIsOpen(false)} />}
    </>
  );
}
