import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/contexts";
import type { ApiKeyProvider, ApiKeyState } from "@/types/apiKeys";

const UNREADABLE_RETRY_INTERVAL_MS = 10_000;

/** Follows a provider's key; a null `provider` has none. Returns undefined while the secure store is read. */
export function useApiKeyState(provider: ApiKeyProvider | null): ApiKeyState | undefined {
  const { apiKeys } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["apiKeyState", provider],
    queryFn: async (): Promise<ApiKeyState> =>
      provider ? apiKeys.getKeyState(provider) : { status: "missing" },
    // The key can change while no component follows it.
    refetchOnMount: "always",
    refetchInterval: ({ state }) => state.data?.status === "unreadable" && UNREADABLE_RETRY_INTERVAL_MS,
  });

  useEffect(() => apiKeys.subscribeToChanges(() => void refetch()), [apiKeys, refetch]);

  return data;
}
