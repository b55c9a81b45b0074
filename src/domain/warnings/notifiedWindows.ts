import { groups } from "d3-array";
import { WARNING_LEVELS, type NotifiedWindow, type Warning } from "@/types/warnings";
import { areWindowsConnected, getEnclosingWindow, getLevelRank, groupConnectedWindows } from "./periods";

/** Lists, for each level that `warning` reaches, the windows in which it is at that level or higher. */
export function listLevelWindows({ phenomenon, periods }: Warning, zoneCode: string): NotifiedWindow[] {
  return WARNING_LEVELS.flatMap((level) => {
    const levelPeriods = periods.filter((period) => getLevelRank(period) >= getLevelRank({ level }));
    return groupConnectedWindows(levelPeriods).map((group) => ({
      zoneCode,
      phenomenon,
      level,
      ...getEnclosingWindow(group),
    }));
  });
}

/** True when `warning` is new, or reaches a level that the user was not told about for those hours. */
export function isNotificationDue(
  warning: Warning,
  zoneCode: string,
  notifiedWindows: NotifiedWindow[],
): boolean {
  return listLevelWindows(warning, zoneCode).some(
    (levelWindow) =>
      !notifiedWindows.some(
        (notified) =>
          getWindowKey(notified) === getWindowKey(levelWindow) && areWindowsConnected(notified, levelWindow),
      ),
  );
}

/** Joins connected windows, so that a warning stays known however often it is extended. Idempotent. */
export function mergeNotifiedWindows(windows: NotifiedWindow[]): NotifiedWindow[] {
  return groups(windows, getWindowKey).flatMap(([, keyWindows]) =>
    groupConnectedWindows(keyWindows).map((group) => ({ ...group[0], ...getEnclosingWindow(group) })),
  );
}

/** Drops the windows whose warning has ended or was withdrawn, so that the next one counts as new. */
export function excludeEndedWindows(windows: NotifiedWindow[], warnings: Warning[]): NotifiedWindow[] {
  const isCovered = (notified: NotifiedWindow): boolean =>
    warnings.some(
      ({ phenomenon, periods }) =>
        phenomenon === notified.phenomenon && areWindowsConnected(notified, getEnclosingWindow(periods)),
    );
  return windows.filter(isCovered);
}

function getWindowKey({ zoneCode, phenomenon, level }: NotifiedWindow): string {
  return `${zoneCode}/${phenomenon}/${level}`;
}
