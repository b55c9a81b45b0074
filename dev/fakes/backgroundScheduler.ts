import type { BackgroundScheduler } from "@/types/adapters/backgroundScheduler";
import { createEmitter } from "@/utils";

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  isRegistered: boolean;
  /** Runs the defined task once, as the OS does, and resolves when it ends. */
  runTask(): Promise<void>;
  /** Tells a running task that the OS is about to stop it. */
  expireTask(): void;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  const expirations = createEmitter();
  const scheduler: FakeBackgroundScheduler = {
    isRegistered: false,
    runTask: () => Promise.reject(new Error("No task is defined: call registerBackgroundTask first")),
    expireTask: expirations.emit,
    defineTask: (runTask) => void (scheduler.runTask = runTask),
    registerTask: async () => void (scheduler.isRegistered = true),
    unregisterTask: async () => void (scheduler.isRegistered = false),
    subscribeToExpiration: expirations.subscribe,
  };
  return scheduler;
}
