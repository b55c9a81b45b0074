import { greatest, sort } from "d3-array";
import type { Instant } from "@/types";
import { WARNING_LEVELS, type Warning, type WarningPeriod } from "@/types/warnings";

export type TimeWindow = Pick<WarningPeriod, "start" | "end">;

export function getLevelRank({ level }: Pick<WarningPeriod, "level">): number {
  return WARNING_LEVELS.indexOf(level);
}

/** True for windows that overlap or touch. */
export function areWindowsConnected(a: TimeWindow, b: TimeWindow): boolean {
  return a.start <= b.end && b.start <= a.end;
}

/** Returns the window from the earliest start to the latest end. */
export function getEnclosingWindow(windows: TimeWindow[]): TimeWindow {
  return {
    start: Math.min(...windows.map(({ start }) => start)),
    end: Math.max(...windows.map(({ end }) => end)),
  };
}

/** Splits `windows` at each gap in time. */
export function groupConnectedWindows<T extends TimeWindow>(windows: T[]): T[][] {
  const groups: T[][] = [];
  for (const timeWindow of sort(windows, ({ start }) => start)) {
    const group = groups.at(-1);
    if (group && areWindowsConnected(getEnclosingWindow(group), timeWindow)) group.push(timeWindow);
    else groups.push([timeWindow]);
  }
  return groups;
}

/** Returns the first period at the warning's highest level. */
export function getPeakPeriod({ periods }: Warning): WarningPeriod {
  return greatest(periods, getLevelRank) ?? periods[0];
}

/** Drops the periods that have ended, and lists the highest level first, then the earliest. */
export function listActiveWarnings(warnings: Warning[], now: Instant): Warning[] {
  return sort(
    warnings
      .map((warning) => ({ ...warning, periods: warning.periods.filter(({ end }) => end > now) }))
      .filter(({ periods }) => periods.length > 0),
    (warning) => -getLevelRank(getPeakPeriod(warning)),
    (warning) => warning.periods[0].start,
  );
}
