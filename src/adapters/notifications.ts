import type { NotificationAdapter, PushGateway } from "@/types/adapters/notifications";

export function createPushGateway(): PushGateway {
  return {};
}

export function createNotificationAdapter(): NotificationAdapter {
  return {
    getPermission: async () => "denied",
    requestPermission: async () => "denied",
    subscribeToTaps: () => () => {},
  };
}
