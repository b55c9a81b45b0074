import { range } from "d3-array";
import {
  buildYearMonth,
  FIRST_HISTORY_YEAR,
  getDayAnomaly,
  getHistorySkyState,
  type DayNormal,
  type HistoryDay,
  type Normals,
} from "@/domain/climate";
import { capitalizeText, describeSkyState, joinSentences, type Localization, type Phrase } from "@/i18n";
import type { Measurement } from "@/types";
import { roundTo } from "@/utils";

/** Returns "1.2° warmer than normal". */
export function describeAnomaly(anomalyC: number, { t, buildPhrase, convertValue }: Localization): Phrase {
  const isZero = roundTo(convertValue("temperatureDifference", anomalyC), 1) === 0;
  const direction = anomalyC > 0 ? "warmer" : "colder";
  return buildPhrase((formatter) =>
    t(`history.anomaly.${isZero ? "none" : direction}`, {
      difference: formatter.formatTemperatureDifference(Math.abs(anomalyC), { decimalCount: 1 }),
    }),
  );
}

/** Returns "+1.2°". */
export function formatAnomaly(anomalyC: Measurement, { buildPhrase }: Localization): Phrase {
  return buildPhrase((formatter) =>
    formatter.formatTemperatureDifference(anomalyC, { decimalCount: 1, isSigned: true }),
  );
}

/** Returns "16° / 7° · 2 mm". */
export function formatDayValues({ tMax, tMin, precipMm }: DayNormal, { display }: Localization): string {
  return `${display.formatTemperature(tMax)} / ${display.formatTemperature(tMin)} · ${display.formatRain(precipMm)}`;
}

export function describeDayValues(values: DayNormal, { t, spoken }: Localization, decimalCount = 0): string {
  return t("history.spokenValues", {
    high: spoken.formatTemperature(values.tMax, { decimalCount }),
    low: spoken.formatTemperature(values.tMin, { decimalCount }),
    rain: spoken.formatRain(values.precipMm),
  });
}

export function describeHistoryDay(day: HistoryDay, normals: Normals, localization: Localization): string {
  const { t, spoken } = localization;
  const skyState = getHistorySkyState(day);
  const anomalyC = getDayAnomaly(normals, day);
  return joinSentences([
    capitalizeText(spoken.formatDate(day.date, "weekdayDayMonth")),
    skyState && describeSkyState(skyState, true, t),
    describeDayValues(day, localization),
    anomalyC !== null && describeAnomaly(anomalyC, localization).spoken,
    day.isProvisional && t("history.source.provisional"),
  ]);
}

/** Returns the short name of each month, from January. */
export function listMonthNames({ display }: Localization): string[] {
  return range(12).map((monthIndex) =>
    capitalizeText(display.formatDate(`${buildYearMonth(FIRST_HISTORY_YEAR, monthIndex)}-01`, "monthShort")),
  );
}

export function listMonthInitials(localization: Localization): string[] {
  return listMonthNames(localization).map((name) => name[0]);
}
