import type { PermissionStatus, Unsubscribe } from "../common";

export type PushGateway = object;

export interface NotificationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports the deep link of each tapped notification, including the tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
