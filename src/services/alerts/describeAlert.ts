import type { AnomalyAlert, RecordAlert, TemperatureAlert } from "@/domain/alerts";
import { capitalizeText, type Formatter, type Localization, type Translate } from "@/i18n";
import type { NotificationText } from "./sendNotification";

/** Gives the forecast, the old record and its year. */
export function describeRecord({ type, record }: RecordAlert, t: Translate, formatter: Formatter): string {
  const formatValue = (valueC: number): string => formatter.formatTemperature(valueC, { decimalCount: 1 });
  const values = {
    forecast: formatValue(record.forecastC),
    record: formatValue(record.recordC),
    comparableRecord: formatValue(record.comparableRecordC),
    year: record.recordYear,
  };
  const sentence = t(`alerts.record.${type}.message`, values);
  return values.record === values.comparableRecord
    ? sentence
    : `${sentence} ${t("alerts.record.adjusted", values)}`;
}

function describeAnomaly({ type, anomalyC, day }: AnomalyAlert, t: Translate, formatter: Formatter): string {
  return t(`alerts.anomaly.${type}`, {
    difference: formatter.formatTemperatureDifference(Math.abs(anomalyC)),
    high: formatter.formatTemperature(day.tMax),
    low: formatter.formatTemperature(day.tMin),
  });
}

/** Builds one notification for `alerts`, which have the same type, with a line for each day. */
export function buildAlertText(
  { t, display }: Localization,
  placeName: string,
  alerts: TemperatureAlert[],
): NotificationText {
  const lines = alerts.map((alert) => {
    const description =
      "record" in alert ? describeRecord(alert, t, display) : describeAnomaly(alert, t, display);
    return `${capitalizeText(display.formatDate(alert.date, "weekday"))} · ${description}`;
  });
  return {
    title: t(`alerts.notificationTitles.${alerts[0].type}`, { place: placeName }),
    body: lines.join("\n"),
  };
}
