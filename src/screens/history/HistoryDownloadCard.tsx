import type { ReactNode } from "react";
import { DownloadProgressCard } from "@/components/history";
import { useLocalization, useNow } from "@/contexts";
import type { HistoryDownload } from "@/hooks/climate";
import { joinSentences } from "@/i18n";
import type { Site } from "@/types";
import { MINUTE_MS } from "@/utils";
import { LoadFailureCard } from "../shared";

interface HistoryDownloadCardProps {
  site: Site;
  download: HistoryDownload;
}

/** The downloading, paused, offline or error state of `download`. Nothing once it is ready. */
export function HistoryDownloadCard({ site, download }: HistoryDownloadCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const { status, error, resumeAt, fraction, readySinceYear, remainingMinutes } = download;
  if (status !== "downloading") return null;
  if (error && resumeAt === null) {
    return (
      <LoadFailureCard title={t("history.download.failed")} error={error} onRetry={download.retryDownload} />
    );
  }

  const message = buildPhrase((formatter) =>
    joinSentences([
      readySinceYear !== null && t("history.download.ready", { year: readySinceYear }),
      resumeAt === null
        ? t("history.download.remaining", { count: Math.max(1, Math.round(remainingMinutes)) })
        : t("history.download.paused", {
            time: formatter.formatDayAndTime(resumeAt + MINUTE_MS, now, site.timezone),
          }),
    ]),
  );
  return <DownloadProgressCard fraction={fraction} isPaused={resumeAt !== null} message={message} />;
}
