import { createContext, useDeferredValue, useSyncExternalStore, type ReactNode } from "react";
import type { Instant, Unsubscribe } from "@/types";
import { MINUTE_MS } from "@/utils";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

// Polling also catches a return from the background and a change of the device clock.
const POLL_INTERVAL_MS = 500;

const NowContext = createContext<Instant | null>(null);

function subscribeToPolling(onPoll: () => void): Unsubscribe {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

interface NowProviderProps {
  children: ReactNode;
}

export function NowProvider({ children }: NowProviderProps): ReactNode {
  const { clock } = useServices();
  const now = useSyncExternalStore(subscribeToPolling, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
  // A deferred render yields between components, so a new minute blocks no frame.
  const deferredNow = useDeferredValue(now);
  return <NowContext value={deferredNow}>{children}</NowContext>;
}

/** Returns the start of the current minute, so a record's `fetchedAt` can be up to a minute later. */
export function useNow(): Instant {
  return useRequiredContext(NowContext, "NowProvider");
}
