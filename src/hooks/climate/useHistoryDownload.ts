import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import { computeDownloadProgress, type DownloadProgress, type HistoryRequirement } from "@/domain/climate";
import { manifestTable } from "@/services/climate";
import { isProviderError } from "@/services/http";
import type { Instant, Site } from "@/types";
import { useRecord } from "../useStoredQuery";
import { useClimateSummary } from "./useClimateSummary";
import { useLocalDate } from "./useLocalDate";
import { useRetryWhenPossible } from "./useRetryWhenPossible";

export interface HistoryDownload extends DownloadProgress {
  /** `reading` lasts while storage is read. `ready` means that the required years and the summary are stored. */
  status: "reading" | "downloading" | "ready";
  error: Error | null;
  /** When a download that has spent its quota continues. */
  resumeAt: Instant | null;
  retryDownload(): void;
}

/** Downloads `requirement` ahead of other history when the screen has focus, and reports its progress. */
export function useHistoryDownload(site: Site, requirement: HistoryRequirement): HistoryDownload {
  const { climate } = useServices();
  const today = useLocalDate(site);
  const isFocused = useIsFocused();
  const manifest = useRecord(manifestTable.getRef({ siteId: site.id }));
  const summary = useClimateSummary(site.id);

  const progress = computeDownloadProgress(manifest?.chunks ?? {}, requirement, today);
  const isReading = manifest === undefined || summary === undefined;
  const isReady = progress.fraction === 1 && Boolean(summary);

  const { error, refetch } = useQuery({
    // A change of day or of stored data, such as a cleared cache, starts the download again.
    queryKey: ["historyDownload", site.id, requirement, today, isReady],
    queryFn: () => climate.downloadHistory(site, { requirement }).then(() => null),
    enabled: isFocused && !isReading,
    gcTime: 0,
  });
  useRetryWhenPossible(error, refetch);

  const resumeAt = isProviderError(error, "rateLimited") ? error.retryAt : null;
  const pendingStatus = isReading ? "reading" : "downloading";
  const status = isReady ? "ready" : pendingStatus;
  return { ...progress, status, error, resumeAt, retryDownload: () => void refetch() };
}
