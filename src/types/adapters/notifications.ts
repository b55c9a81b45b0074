import type { PermissionStatus, Unsubscribe } from "../common";

/** An Android notification channel, which the user can silence on its own. */
export interface NotificationChannel {
  id: "warnings" | "anomalies" | "records";
  /** In the user's language. */
  name: string;
  /** Appears on top of the screen instead of only in the list. */
  isUrgent: boolean;
}

export interface PushAlert {
  /** An alert replaces a shown one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

/** Local notifications. There is no push vendor and no push token. */
export interface PushGateway {
  /** Shows `alert` at once. */
  schedule(alert: PushAlert): Promise<void>;
  /** Removes a shown alert. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
}

export interface NotificationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Removes every delivered notification. */
  dismissAll(): Promise<void>;
  /** Reports the deep link of each tapped notification once, including the tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
