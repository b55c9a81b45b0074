import { useSyncExternalStore } from "react";
import { useServices } from "@/contexts";
import type { RefreshTaskName } from "@/services/refresh";
import type { Site } from "@/types";

interface RefreshTaskState {
  /** The failure of the last run. It is cleared while a retry by the user runs. */
  error: Error | null;
  retryTask(): void;
}

export function useRefreshTask(taskName: RefreshTaskName, site: Site): RefreshTaskState {
  const { refresh } = useServices();
  const error = useSyncExternalStore(refresh.subscribe, () => refresh.getTaskStatus(taskName, site.id).error);

  function retryTask(): void {
    // The tasks that depend on this one follow it.
    void refresh.runTask(taskName, site, { isForced: true }).then(() => refresh.refreshSite(site));
  }

  return { error, retryTask };
}
