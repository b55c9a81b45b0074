import type { NotificationAdapter, PushGateway } from "@/types/adapters/notifications";

export type FakePushGateway = PushGateway;
export type FakeNotifications = NotificationAdapter;

export function createFakePushGateway(): FakePushGateway {
  return {};
}

export function createFakeNotifications(): FakeNotifications {
  return {
    getPermission: async () => "denied",
    requestPermission: async () => "denied",
    subscribeToTaps: () => () => {},
  };
}
