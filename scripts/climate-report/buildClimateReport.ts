import { range } from "d3-array";
import {
  computeDateRecords,
  computeNormals,
  computeSpellThresholds,
  computeTrend,
  computeWeekNormal,
  computeYearTotals,
  DATASET_VARIABLES,
  findSpells,
  getAllTimeRecords,
  getColumn,
  getDayNormal,
  getMetricYear,
  getRecordsOfDate,
  SPELL_RULES,
  type DailySeries,
  type DateRecords,
  type Normals,
  type SpellKind,
} from "@/domain/climate";
import { parseDailySeries } from "@/services/providers/open-meteo/dailyHistory";
import type { IsoDate, Measurement } from "@/types";
import { isPresent, listDates } from "@/utils";

interface ClimateStatistics {
  normals: Normals;
  records: DateRecords;
  heatWaveCount: Measurement;
  coldWaveCount: Measurement;
  drySpellCount: Measurement;
  temperatureTrendCPerDecade: Measurement;
}

function countSpells(series: DailySeries, kind: SpellKind): Measurement {
  if (!getColumn(series, SPELL_RULES[kind].variable).some(isPresent)) return null;
  return findSpells(series, kind, computeSpellThresholds(series, kind)).length;
}

export function computeClimateStatistics(series: DailySeries): ClimateStatistics {
  const annualMeans = computeYearTotals(series, ["meanHigh", "meanLow"]).map((totals) =>
    getMetricYear(totals, "meanTemperature"),
  );
  return {
    normals: computeNormals(series),
    records: computeDateRecords(series),
    heatWaveCount: countSpells(series, "heatWave"),
    coldWaveCount: countSpells(series, "coldWave"),
    drySpellCount: countSpells(series, "drySpell"),
    temperatureTrendCPerDecade: computeTrend(annualMeans)?.slopePerDecade ?? null,
  };
}

/** Builds an object keyed by `MM-DD`. */
function mapCalendarDays(getValue: (date: IsoDate) => unknown): object {
  const leapYearDates = listDates("2000-01-01", "2000-12-31");
  return Object.fromEntries(leapYearDates.map((date) => [date.slice(5), getValue(date)]));
}

/** Runs the app's parser and rules on the `body` of an archive response. */
export function buildClimateReport(body: unknown): object {
  const series = parseDailySeries(body, DATASET_VARIABLES.core);
  const { normals, records, ...figures } = computeClimateStatistics(series);
  return {
    normals: mapCalendarDays((date) => getDayNormal(normals, date)),
    allTimeRecords: getAllTimeRecords(records),
    dateRecords: mapCalendarDays((date) => getRecordsOfDate(records, date)),
    ...figures,
    isoWeekNormals: Object.fromEntries(range(1, 54).map((week) => [week, computeWeekNormal(series, week)])),
  };
}
