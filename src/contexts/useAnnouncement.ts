import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `message` when it changes. It replaces a live region, which only Android has. */
export function useAnnouncement(message: string | null | undefined): void {
  const previousMessage = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}
