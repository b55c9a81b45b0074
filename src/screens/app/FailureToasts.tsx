import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { useLocalization, useServices, useShowToast } from "@/contexts";
import { useSelectedPlace } from "@/hooks";
import { describeError } from "@/services";
import { isProviderError } from "@/services/http";
import type { StorageErrorKind } from "@/services/storage";

interface FailureToastsProps {
  storageErrorKind: StorageErrorKind | null;
}

/** Shows one toast when automatic work starts to fail, and none for its repeated attempts. */
export function FailureToasts({ storageErrorKind }: FailureToastsProps): null {
  const { t } = useLocalization();
  const { refresh } = useServices();
  const showToast = useShowToast();
  const siteId = useSelectedPlace()?.siteId;
  const forecastError = useSyncExternalStore(refresh.subscribe, () =>
    siteId ? refresh.getTaskStatus("forecast", siteId).error : null,
  );
  // The banner already says that the phone is offline.
  const isProviderFailing = isProviderError(forecastError) && forecastError.kind !== "offline";

  const showProviderToast = useEffectEvent(() => showToast(describeError(forecastError, t)));
  const showStorageToast = useEffectEvent((kind: StorageErrorKind) =>
    showToast(t(`common.errors.storage.${kind}`)),
  );

  useEffect(() => {
    if (isProviderFailing) showProviderToast();
  }, [isProviderFailing]);

  useEffect(() => {
    if (storageErrorKind) showStorageToast(storageErrorKind);
  }, [storageErrorKind]);

  return null;
}
