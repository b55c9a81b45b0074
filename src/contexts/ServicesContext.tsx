import { QueryClient, QueryClientProvider, type QueryFilters } from "@tanstack/react-query";
import { createContext, useEffect, useState, type ReactNode } from "react";
import type { Services } from "@/services";
import type { StorageKey } from "@/services/storage";
import type { AudioAdapter } from "@/types";
import { useRequiredContext } from "./useRequiredContext";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isAffectedBy?: (change: StorageKey) => boolean };
  }
}

const ServicesContext = createContext<Services | null>(null);

function createQueryClient(): QueryClient {
  // Queries read storage while offline too, and the HTTP client does the retrying.
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: { ...options, gcTime: 0 } },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, and reloads each query whose stored data changes. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.store.subscribeToChanges((change) => {
        const filters: QueryFilters = { predicate: (query) => query.meta?.isAffectedBy?.(change) ?? false };
        // Invalidation alone would join a first read that started before the change.
        void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
      }),
    [services, queryClient],
  );

  // Deferred until the children have unsubscribed, which is what starts their queries' collection timers.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}

export function useAudioAdapter(): AudioAdapter {
  return useServices().adapters.audio;
}
