import { useMutation } from "@tanstack/react-query";
import { useLocalization, useServices } from "@/contexts";
import { MAX_API_KEY_LENGTH } from "@/domain/api-keys";
import { describeError } from "@/services";
import { ApiKeyError } from "@/services/api-keys";

interface ApiKeyAction {
  runAction(): void;
  isRunning: boolean;
  /** For display inside the sheet, which covers a toast. */
  errorMessage: string | null;
}

/** Wraps an operation on a key. Afterwards the places' warnings and stations load without waiting out an earlier failure. */
export function useApiKeyAction(operation: () => Promise<void>): ApiKeyAction {
  const { t, display } = useLocalization();
  const { places, refresh } = useServices();

  async function refreshDependentData(): Promise<void> {
    const selectedPlace = await places.getSelectedPlace();
    for (const { site } of await places.listPlaces()) {
      for (const taskName of ["warnings", "station"] as const) {
        if (site.id === selectedPlace?.siteId || refresh.getTaskStatus(taskName, site.id).error)
          void refresh.runTask(taskName, site, { isForced: true });
      }
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: operation,
    onSuccess: refreshDependentData,
  });
  const errorMessage =
    error instanceof ApiKeyError
      ? t(`alerts.keys.errors.${error.kind}`, { maxLength: display.formatNumber(MAX_API_KEY_LENGTH) })
      : error && describeError(error, t);
  return { runAction: () => mutate(), isRunning: isPending, errorMessage };
}
