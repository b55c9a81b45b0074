import { Mutex } from "async-mutex";
import {
  excludeEndedWindows,
  isNotificationDue,
  listActiveWarnings,
  listLevelWindows,
  mergeNotifiedWindows,
} from "@/domain/warnings";
import type { Site } from "@/types";
import type { NotifiedWindow, Warning, WarningReport } from "@/types/warnings";
import { sendNotification } from "../alerts";
import type { CoreServices } from "../createCoreServices";
import { buildWarningText } from "./buildWarningText";
import { notifiedWindowsTable } from "./tables";

interface WarningNotifier {
  sendDueNotifications(site: Site, report: WarningReport): Promise<void>;
  /** Removes the notifications of the warnings that ended or were withdrawn between two reports. */
  removeEndedNotifications(previous: WarningReport, report: WarningReport): Promise<void>;
}

export function createWarningNotifier(core: CoreServices): WarningNotifier {
  const { adapters, clock, settings, store } = core;
  const lock = new Mutex();

  /** Runs every minute, so it writes only when the windows change. */
  function updateWindows(
    siteId: string,
    getNextWindows: (windows: NotifiedWindow[]) => NotifiedWindow[],
  ): Promise<void> {
    return store.update(notifiedWindowsTable.getRef({ siteId }), (stored) => {
      const next = getNextWindows(stored ?? []);
      return JSON.stringify(next) === JSON.stringify(stored ?? []) ? stored : next;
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
    await updateWindows(site.id, (windows) =>
      mergeNotifiedWindows([...windows, ...listLevelWindows(warning, zoneCode)]),
    );
  }

  return {
    sendDueNotifications: (site, report) =>
      lock.runExclusive(async () => {
        await updateWindows(site.id, (windows) => excludeEndedWindows(windows, report.warnings));
        if (!report.zone || !(await settings.getSettings()).warningAlertsOn) return;
        for (const warning of listActiveWarnings(report.warnings, clock.now()))
          await notifyOfWarning(site, report, report.zone.code, warning);
      }),

    async removeEndedNotifications(previous, report) {
      const endedWarnings = previous.warnings.filter(
        ({ id }) => !report.warnings.some((warning) => warning.id === id),
      );
      // A notification that stays in the list is no reason to report the check as failed.
      await Promise.allSettled(endedWarnings.map(({ id }) => adapters.pushGateway.cancel(id)));
    },
  };
}
