import { useNow } from "@/contexts";
import { findKeyProblem } from "@/domain/api-keys";
import { getWarningStatus, listActiveWarnings, type WarningStatus } from "@/domain/warnings";
import { warningReportTable } from "@/services/warnings";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import type { Warning, WarningReport } from "@/types/warnings";
import { useApiKeyState } from "../api-keys";
import { useRefreshTask } from "../useRefreshTask";
import { useRecord } from "../useStoredQuery";

export interface WarningsState {
  status: WarningStatus;
  /** The last successful check. Null without a usable key too. */
  report: WarningReport | null;
  /** The warnings of `report` that have not ended. They stay when a later check fails. */
  warnings: Warning[];
}

/** Returns undefined while storage is read. */
export function useWarnings(site: Site, provider: NationalProvider): WarningsState | undefined {
  const now = useNow();
  const keyState = useApiKeyState(provider);
  const storedReport = useRecord(warningReportTable.getRef({ siteId: site.id }));
  const { error } = useRefreshTask("warnings", site);
  if (!keyState || storedReport === undefined) return undefined;

  const report = findKeyProblem(keyState, "warnings") ? null : storedReport;
  return {
    status: getWarningStatus({ keyState, report, hasRefreshFailed: error !== null, now }),
    report,
    warnings: listActiveWarnings(report?.warnings ?? [], now),
  };
}
