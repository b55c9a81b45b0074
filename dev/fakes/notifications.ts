import type { PermissionStatus } from "@/types";
import type { NotificationAdapter, PushAlert, PushGateway } from "@/types/adapters/notifications";
import { createEmitter } from "@/utils";

export interface FakePushGateway extends PushGateway {
  scheduledAlerts: PushAlert[];
  cancelledIds: string[];
}

export interface FakeNotifications extends NotificationAdapter {
  permission: PermissionStatus;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: PermissionStatus;
  dismissAllCount: number;
  tapAlert(alert: PushAlert): void;
}

export function createFakePushGateway(): FakePushGateway {
  const scheduledAlerts: PushAlert[] = [];
  const cancelledIds: string[] = [];
  return {
    scheduledAlerts,
    cancelledIds,
    schedule: async (alert) => void scheduledAlerts.push(alert),
    cancel: async (id) => void cancelledIds.push(id),
  };
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createEmitter<string>();
  const notifications: FakeNotifications = {
    permission: "granted",
    promptAnswer: "granted",
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") notifications.permission = notifications.promptAnswer;
      return notifications.permission;
    },
    dismissAllCount: 0,
    dismissAll: async () => void notifications.dismissAllCount++,
    subscribeToTaps: taps.subscribe,
    tapAlert: ({ url }) => taps.emit(url),
  };
  return notifications;
}
