import type { BackgroundScheduler } from "@/types/adapters/backgroundScheduler";
import { MINUTE_MS } from "@/utils";

/** Android stops a task after 10 minutes without notice. iOS allows a few, and reports the expiration. */
const TIME_LIMIT_MS = 4 * MINUTE_MS;

/** Aborts `operation` when the task's time is up, and then returns without waiting for it. */
export async function runWithinTimeLimit(
  scheduler: BackgroundScheduler,
  operation: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const aborted = new Promise((resolve) => controller.signal.addEventListener("abort", resolve));
  const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
  const unsubscribe = scheduler.subscribeToExpiration(() => controller.abort());
  try {
    await Promise.race([operation(controller.signal), aborted]);
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
