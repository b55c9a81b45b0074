import { useLocalization } from "@/contexts";
import { RECENT_DAY_COUNT } from "@/domain/reliability";
import { joinSentences } from "@/i18n";
import { describeError } from "@/services";
import { isProviderError } from "@/services/http";
import { dailyUpdateTable } from "@/services/reliability";
import type { Site } from "@/types";
import { useRefreshTask } from "../useRefreshTask";
import { useRecord } from "../useStoredQuery";

interface BackfillStatus {
  /** Says that the first download is running, or why the last one failed. Null otherwise. */
  message: string | null;
  hasFailed: boolean;
  retryBackfill(): void;
}

export function useBackfillStatus(site: Site): BackfillStatus {
  const { t } = useLocalization();
  const { error, retryTask } = useRefreshTask("reliability", site);
  const successDates = useRecord(dailyUpdateTable.getRef({ siteId: site.id }));

  function describeStatus(): string | null {
    if (isProviderError(error, "offline")) return t("reliability.backfill.offline");
    if (error) return joinSentences([t("reliability.backfill.failed"), describeError(error, t)]);
    const isFirstRunPending =
      successDates !== undefined && !(successDates?.backfill && successDates.reanalysis);
    return isFirstRunPending ? t("reliability.backfill.running", { dayCount: RECENT_DAY_COUNT }) : null;
  }

  return { message: describeStatus(), hasFailed: error !== null, retryBackfill: retryTask };
}
