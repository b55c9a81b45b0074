import type { Unsubscribe } from "../common";

/** The app's one periodic OS task. */
export interface BackgroundScheduler {
  /** Must be called synchronously at module scope, because the OS can start the app only to run the task. */
  defineTask(runTask: () => Promise<void>): void;
  /** Does nothing when the task is already registered. */
  registerTask(minimumIntervalMs: number): Promise<void>;
  /** Does nothing when the task is not registered. */
  unregisterTask(): Promise<void>;
  /** Reports that the OS is about to stop a running task. */
  subscribeToExpiration(listener: () => void): Unsubscribe;
}
