import { Mutex } from "async-mutex";
import {
  excludeWithdrawnWindows,
  isNotificationDue,
  listActiveWarnings,
  listLevelWindows,
  mergeNotifiedWindows,
} from "@/domain/warnings";
import type { Site } from "@/types";
import type { NotifiedWindow, Warning, WarningReport } from "@/types/warnings";
import { DAY_MS } from "@/utils";
import { sendNotification } from "../alerts";
import type { CoreServices } from "../createCoreServices";
import { buildWarningText } from "./buildWarningText";
import { notifiedWindowsTable } from "./tables";

/** A window is kept past its end, because a later notice can still continue it. */
const WINDOW_RETENTION_MS = 2 * DAY_MS;

interface WarningNotifier {
  sendDueNotifications(site: Site, report: WarningReport): Promise<void>;
  /** Removes the notifications of the warnings that ended or were withdrawn between two reports. */
  removeEndedNotifications(siteId: string, previous: WarningReport, report: WarningReport): Promise<void>;
}

export function createWarningNotifier(core: CoreServices): WarningNotifier {
  const { adapters, clock, settings, store } = core;
  const lock = new Mutex();

  function recordWindows(siteId: string, windows: NotifiedWindow[]): Promise<void> {
    return store.update(notifiedWindowsTable.getRef({ siteId }), (stored) => {
      const recentWindows = (stored ?? []).filter(({ end }) => end > clock.now() - WINDOW_RETENTION_MS);
      const next = mergeNotifiedWindows([...recentWindows, ...windows]);
      return JSON.stringify(next) === JSON.stringify(stored) ? stored : next;
    });
  }

  async function notifyOfWarning(
    site: Site,
    report: WarningReport,
    zoneCode: string,
    warning: Warning,
  ): Promise<void> {
    const notifiedWindows = (await store.read(notifiedWindowsTable.getRef({ siteId: site.id }))) ?? [];
    if (isNotificationDue(warning, zoneCode, notifiedWindows)) {
      const isSent = await sendNotification(core, {
        id: warning.id,
        site,
        channelId: "warnings",
        buildText: (localization, place) => buildWarningText(localization, place, warning, report.provider),
      });
      if (!isSent) return;
    }
    await recordWindows(site.id, listLevelWindows(warning, zoneCode));
  }

  return {
    sendDueNotifications: (site, report) =>
      lock.runExclusive(async () => {
        if (!report.zone || !(await settings.getSettings()).warningAlertsOn) return;
        for (const warning of listActiveWarnings(report.warnings, clock.now()))
          await notifyOfWarning(site, report, report.zone.code, warning);
      }),

    async removeEndedNotifications(siteId, previous, report) {
      const endedWarnings = previous.warnings.filter(
        ({ id }) => !report.warnings.some((warning) => warning.id === id),
      );
      if (endedWarnings.length === 0) return;
      await store.update(
        notifiedWindowsTable.getRef({ siteId }),
        (stored) => stored && excludeWithdrawnWindows(stored, report.warnings, clock.now()),
      );
      // A notification that stays in the list is no reason to report the check as failed.
      await Promise.allSettled(endedWarnings.map(({ id }) => adapters.pushGateway.cancel(id)));
    },
  };
}
