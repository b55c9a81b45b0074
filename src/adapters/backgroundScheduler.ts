import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { BackgroundScheduler } from "@/types/adapters/backgroundScheduler";
import { MINUTE_MS } from "@/utils";

const TASK_NAME = "refresh-places";

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    defineTask: (runTask) =>
      defineTask(TASK_NAME, () =>
        runTask().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      ),

    registerTask: (minimumIntervalMs) =>
      registerTaskAsync(TASK_NAME, { minimumInterval: minimumIntervalMs / MINUTE_MS }),

    unregisterTask: () => unregisterTaskAsync(TASK_NAME),

    subscribeToExpiration(listener) {
      const subscription = Platform.OS === "ios" ? addExpirationListener(listener) : null;
      return () => subscription?.remove();
    },
  };
}
