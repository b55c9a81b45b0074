// expo-notifications contacts a server only after a push token is requested, which this app never does.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import type { PermissionStatus } from "@/types";
import type { NotificationAdapter, PushGateway } from "@/types/adapters/notifications";

export function createPushGateway(): PushGateway {
  // Without a handler, an alert that is raised while the app is open would be dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, channel, title, body, url }) {
      if (Platform.OS === "android") {
        await setNotificationChannelAsync(channel.id, {
          name: channel.name,
          importance: channel.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: true },
        trigger: { channelId: channel.id },
      });
    },
    cancel: dismissNotificationAsync,
  };
}

export function createNotificationAdapter(): NotificationAdapter {
  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    dismissAll: dismissAllNotificationsAsync,

    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse | null): void {
        // The library would hand the same response to the next subscriber.
        clearLastNotificationResponse();
        const url = response?.notification.request.content.data?.url;
        if (typeof url === "string") listener(url);
      }

      reportTap(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}

function convertPermission({ status, canAskAgain }: NotificationPermissionsStatus): PermissionStatus {
  if (status === "granted") return "granted";
  // Android 13 and later report "denied" before the first prompt too.
  return canAskAgain ? "undetermined" : "denied";
}
