import type { ReactNode } from "react";
import type { ClimateSummary, HistoryRequirement } from "@/domain/climate";
import { useClimateSummary, useHistoryDownload } from "@/hooks/climate";
import type { Site } from "@/types";
import { HistoryDownloadCard } from "./HistoryDownloadCard";

interface HistoryBoundaryProps {
  site: Site;
  /** `{}` requires temperature and rain for every year since 1940. */
  requirement: HistoryRequirement;
  /** Shown while storage is read. */
  skeleton: ReactNode;
  children(summary: ClimateSummary): ReactNode;
}

/** Renders its children once `requirement` is stored. Until then it downloads it and shows the state of that. */
export function HistoryBoundary({ site, requirement, skeleton, children }: HistoryBoundaryProps): ReactNode {
  const download = useHistoryDownload(site, requirement);
  const summary = useClimateSummary(site.id);
  if (download.status === "downloading") return <HistoryDownloadCard site={site} download={download} />;
  return download.status === "ready" && summary ? children(summary) : skeleton;
}
