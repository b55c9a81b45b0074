import { greatest, groups, pairs, sort } from "d3-array";
import type { Warning, WarningDescription, WarningNotice, WarningPeriod } from "@/types/warnings";
import { areWindowsConnected, getEnclosingWindow, getLevelRank, groupConnectedWindows } from "./periods";

/**
 * Merges one zone's notices into warnings. Neither service has stable ids, so a warning takes the id of
 * the one in `previousWarnings` with the same phenomenon and a connected window.
 */
export function mergeNotices(
  notices: WarningNotice[],
  previousWarnings: Warning[],
  createId: () => string,
): Warning[] {
  const unmatchedWarnings = new Set(previousWarnings);
  return groups(notices, ({ phenomenon }) => phenomenon).flatMap(([phenomenon, phenomenonNotices]) =>
    groupConnectedWindows(phenomenonNotices).map((group) => {
      const previous = [...unmatchedWarnings].find(
        (warning) =>
          warning.phenomenon === phenomenon &&
          areWindowsConnected(getEnclosingWindow(warning.periods), getEnclosingWindow(group)),
      );
      if (previous) unmatchedWarnings.delete(previous);
      return {
        id: previous?.id ?? createId(),
        phenomenon,
        issuedAt: Math.max(...group.map(({ issuedAt }) => issuedAt)),
        periods: buildPeriods(group),
        descriptions: listDescriptions(group),
      };
    }),
  );
}

/** Returns the highest level in force at each moment, as consecutive periods. */
function buildPeriods(notices: WarningNotice[]): WarningPeriod[] {
  const boundaries = sort(new Set(notices.flatMap(({ start, end }) => [start, end])));
  const periods: WarningPeriod[] = [];
  for (const [start, end] of pairs(boundaries)) {
    const noticesInForce = notices.filter((notice) => notice.start <= start && end <= notice.end);
    const { level } = greatest(noticesInForce, getLevelRank) ?? noticesInForce[0];
    const previous = periods.at(-1);
    if (previous?.level === level) previous.end = end;
    else periods.push({ level, start, end });
  }
  return periods;
}

/** Lists each distinct description once, that of the highest level first. */
function listDescriptions(notices: WarningNotice[]): WarningDescription[] {
  const descriptions = sort(notices, (notice) => -getLevelRank(notice)).flatMap(
    ({ description }) => description ?? [],
  );
  return groups(descriptions, ({ language, text }) => `${language}/${text}`).map(([, [first]]) => first);
}
