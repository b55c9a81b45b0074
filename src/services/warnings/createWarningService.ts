import { findNationalProvider, mergeNotices } from "@/domain/warnings";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import type { WarningReport } from "@/types/warnings";
import { isStale, MINUTE_MS } from "@/utils";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import type { RefreshOptions, RefreshTask } from "../refresh";
import { createKeyExpiryNotifier } from "./createKeyExpiryNotifier";
import { createWarningNotifier } from "./createWarningNotifier";
import { departmentCodeTable, warningReportTable } from "./tables";
import { createAemetSource, createMeteoFranceSource } from "./warningSources";

const REPORT_MAX_AGE_MS = 10 * MINUTE_MS;

export interface WarningService {
  /** Checks a site's official warnings, and notifies the user of new and raised ones. */
  refreshWarnings: RefreshTask;
  /** Overrides the département of a French site, from its next refresh on. */
  chooseDepartment(siteId: string, departmentCode: string): Promise<void>;
}

export function createWarningService(
  core: CoreServices,
  { apiKeys }: { apiKeys: ApiKeyService },
): WarningService {
  const { adapters, clock, http, store } = core;
  const sources = { spain: createAemetSource(core), france: createMeteoFranceSource(core) };
  const notifier = createWarningNotifier(core);
  const keyExpiryNotifier = createKeyExpiryNotifier(core, apiKeys);

  async function isReportCurrent(report: WarningReport, siteId: string): Promise<boolean> {
    const chosenCode = await store.read(departmentCodeTable.getRef({ siteId }));
    const hasZoneChanged = chosenCode !== null && chosenCode !== report.zone?.code;
    return !hasZoneChanged && !isStale(report.checkedAt, REPORT_MAX_AGE_MS, clock.now());
  }

  /** Returns null without a usable key. */
  function downloadReport(
    provider: NationalProvider,
    site: Site,
    previous: WarningReport | null,
    { isForced, signal }: RefreshOptions,
  ): Promise<WarningReport | null> {
    return apiKeys.runWithKey(provider, "warnings", async (apiKey) => {
      const request = { http, apiKey, signal };
      const zone = await sources[provider].findZone(request, site);
      const notices = zone ? await sources[provider].fetchNotices(request, zone.code, isForced) : [];
      const checkedAt = clock.now();
      const activeNotices = notices.filter(({ end }) => end > checkedAt);
      return {
        provider,
        checkedAt,
        zone,
        warnings: mergeNotices(activeNotices, previous?.warnings ?? [], adapters.createId),
      };
    });
  }

  return {
    async refreshWarnings(site, options) {
      const provider = findNationalProvider(site);
      if (!provider) return;
      const reportRef = warningReportTable.getRef({ siteId: site.id });
      const previous = await store.read(reportRef);
      if (previous && !options.isForced && (await isReportCurrent(previous, site.id)))
        return notifier.sendDueNotifications(site, previous);

      try {
        const report = await downloadReport(provider, site, previous, options);
        if (!report) return;
        await store.write(reportRef, report);
        await notifier.sendDueNotifications(site, report);
        if (previous) await notifier.removeEndedNotifications(previous, report);
        await keyExpiryNotifier.recordWorkingKey(provider);
      } finally {
        // Without an earlier report, no key has ever worked for this site.
        if (previous) await keyExpiryNotifier.notifyOfExpiredKey(site, provider);
      }
    },

    async chooseDepartment(siteId, departmentCode) {
      await store.write(departmentCodeTable.getRef({ siteId }), departmentCode);
      // Another département's warnings must not stay on screen if the next check fails.
      await store.update(warningReportTable.getRef({ siteId }), (report) =>
        report?.zone?.code === departmentCode ? report : null,
      );
    },
  };
}
