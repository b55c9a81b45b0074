import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts";
import type { PermissionStatus } from "@/types";
import { useAction } from "../useAction";

interface NotificationPermission {
  /** Undefined while it is read. */
  permission: PermissionStatus | undefined;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices().adapters;
  const { data, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
    refetchOnMount: "always",
  });
  const request = useAction(() => notifications.requestPermission().then(() => refetch()));

  // The user can come back from the phone's settings with another answer.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return { permission: data, requestPermission: request.runAction };
}
