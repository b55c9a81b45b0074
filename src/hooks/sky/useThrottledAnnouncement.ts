import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/contexts";
import { clampValue } from "@/utils";

/** Has the screen reader say the latest `message`, at least `minIntervalMs` after the previous one. */
export function useThrottledAnnouncement(message: string | null, minIntervalMs: number): void {
  const { clock } = useServices().adapters;
  const lastAnnouncement = useRef({ message: "", time: 0 });

  useEffect(() => {
    if (message === null || message === lastAnnouncement.current.message) return;
    const delayMs = clampValue(lastAnnouncement.current.time + minIntervalMs - clock.now(), 0, minIntervalMs);
    const timer = setTimeout(() => {
      lastAnnouncement.current = { message, time: clock.now() };
      AccessibilityInfo.announceForAccessibility(message);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [message, minIntervalMs, clock]);
}
