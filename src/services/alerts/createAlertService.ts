import { Mutex } from "async-mutex";
import { groups } from "d3-array";
import {
  canRaiseAlerts,
  excludeSentAlerts,
  listAnomalyAlerts,
  listRecordAlerts,
  type TemperatureAlert,
} from "@/domain/alerts";
import type { Site } from "@/types";
import { addDays } from "@/utils";
import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";
import { buildAlertText } from "./describeAlert";
import { sendNotification } from "./sendNotification";
import { sentAlertsTable } from "./tables";

const SENT_ALERT_RETENTION_DAYS = 7;

export interface AlertService {
  /** Notifies the user of the anomalies and possible records in the stored forecast. Downloads nothing. */
  sendAlerts: RefreshTask;
}

export function createAlertService(
  core: CoreServices,
  { climate }: { climate: ClimateService },
): AlertService {
  const { clock, settings, store } = core;
  const lock = new Mutex();

  async function listEnabledAlerts(siteId: string): Promise<TemperatureAlert[]> {
    const { anomalyAlertsOn, anomalyThresholdC, recordAlertsOn } = await settings.getSettings();
    if (!anomalyAlertsOn && !recordAlertsOn) return [];
    const [forecast, summary] = await Promise.all([
      core.forecast.getForecast(siteId),
      climate.getSummary(siteId),
    ]);
    const now = clock.now();
    if (!forecast || !summary || !canRaiseAlerts(forecast, now)) return [];
    return [
      ...(anomalyAlertsOn ? listAnomalyAlerts(forecast, summary, now, anomalyThresholdC) : []),
      ...(recordAlertsOn ? listRecordAlerts(forecast, summary, now) : []),
    ];
  }

  /** Sends `alerts`, which have the same type, as one notification, and records each of their dates. */
  async function sendAlertGroup(site: Site, alerts: TemperatureAlert[]): Promise<void> {
    const [first] = alerts;
    const isSent = await sendNotification(core, {
      id: `${site.id}/${first.type}/${first.date}`,
      site,
      channelId: "record" in first ? "records" : "anomalies",
      buildText: (localization, place) => buildAlertText(localization, place.name, alerts),
    });
    if (!isSent) return;
    const oldestKeptDate = addDays(first.date, -SENT_ALERT_RETENTION_DAYS);
    await store.update(sentAlertsTable.getRef({ siteId: site.id }), (stored) => [
      ...(stored ?? []).filter(({ date }) => date >= oldestKeptDate),
      ...alerts.map(({ type, date }) => ({ type, date })),
    ]);
  }

  return {
    sendAlerts: (site) =>
      lock.runExclusive(async () => {
        const sentAlerts = await store.read(sentAlertsTable.getRef({ siteId: site.id }));
        const dueAlerts = excludeSentAlerts(await listEnabledAlerts(site.id), sentAlerts ?? []);
        for (const [, alerts] of groups(dueAlerts, ({ type }) => type)) await sendAlertGroup(site, alerts);
      }),
  };
}
