import type { ReactNode } from "react";
import { Button } from "@/components/ui";
import { useServices } from "@/contexts";
import { useAction, useSelectedPlace } from "@/hooks";
import { useApiKeyState } from "@/hooks/api-keys";
import { API_KEY_PROVIDERS } from "@/types/apiKeys";
import { TEST_KEYS } from "../testKeys";

export function TestKeysSection(): ReactNode {
  const { apiKeys, refresh } = useServices();
  const place = useSelectedPlace();
  const keyStates = [useApiKeyState("spain"), useApiKeyState("france"), useApiKeyState("openaq")];
  const areInstalled = keyStates.every((state) => state?.status === "valid");
  const installation = useAction(async () => {
    await Promise.all(API_KEY_PROVIDERS.map((provider) => apiKeys.saveKey(provider, TEST_KEYS[provider])));
    if (place) void refresh.refreshSite(place.site, { isForced: true });
  });

  return (
    <Button
      variant="secondary"
      icon={areInstalled ? "check" : "key-outline"}
      label={areInstalled ? "Test keys installed" : "Install test keys"}
      isDisabled={areInstalled}
      isBusy={installation.isRunning}
      onPress={installation.runAction}
    />
  );
}
