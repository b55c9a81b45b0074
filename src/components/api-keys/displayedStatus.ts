import { colors } from "@/theme";
import type { ApiKeyState } from "@/types/apiKeys";
import type { IconName } from "../ui";

type DisplayedStatus = ApiKeyState["status"] | "unsubscribed";

export const STATUS_ICONS: Record<DisplayedStatus, { name: IconName; color: string }> = {
  missing: { name: "plus-circle-outline", color: colors.blue },
  valid: { name: "check-circle", color: colors.green },
  unsubscribed: { name: "alert-circle", color: colors.amber },
  rejected: { name: "close-circle", color: colors.red },
  unreachable: { name: "cloud-alert-outline", color: colors.amber },
  unreadable: { name: "lock-alert-outline", color: colors.amber },
};

export function getDisplayedStatus(state: ApiKeyState): DisplayedStatus {
  const isUnsubscribed =
    "testedAt" in state && state.status !== "rejected" && state.unsubscribedFeatures.length > 0;
  return isUnsubscribed ? "unsubscribed" : state.status;
}
