import type { BackgroundScheduler } from "@/types/adapters/backgroundScheduler";

export type FakeBackgroundScheduler = BackgroundScheduler;

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  return {};
}
