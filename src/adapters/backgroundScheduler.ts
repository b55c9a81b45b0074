import type { BackgroundScheduler } from "@/types/adapters/backgroundScheduler";

export function createBackgroundScheduler(): BackgroundScheduler {
  return {};
}
