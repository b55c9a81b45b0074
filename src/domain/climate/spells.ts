import { greatest, group, range, sum } from "d3-array";
import type { IsoDate } from "@/types";
import { addDays, getYear } from "@/utils";
import { CALENDAR_DAY_COUNT, getCalendarIndex, type YearRange } from "./calendar";
import { getColumn, getRowDate, listSeriesYears, type DailySeries } from "./dailySeries";
import { DAY_THRESHOLDS } from "./metrics";
import { computePercentiles, type CalendarColumn, type Normals } from "./normals";
import type { AnnualValue } from "./trend";

/** `sign` is 1 where a day counts above its threshold and −1 where it counts below. */
export const SPELL_RULES = {
  heatWave: { variable: "tMax", sign: 1, minDayCount: 3, probability: 0.9 },
  coldWave: { variable: "tMin", sign: -1, minDayCount: 3, probability: 0.1 },
  drySpell: { variable: "precipMm", sign: -1, minDayCount: 15, probability: null },
} as const;

export type SpellKind = keyof typeof SPELL_RULES;

export interface Spell {
  startDate: IsoDate;
  dayCount: number;
  /** The highest high of a heat wave or the lowest low of a cold wave. Null for a dry spell. */
  peakC: number | null;
}

export interface SpellYear {
  year: number;
  spells: Spell[];
  dayCount: number;
}

/** Returns the threshold of each calendar day: a percentile of the normal period, or a fixed amount of rain. */
export function computeSpellThresholds(series: DailySeries, kind: SpellKind): CalendarColumn {
  const { variable, probability } = SPELL_RULES[kind];
  return probability === null
    ? new Array(CALENDAR_DAY_COUNT).fill(DAY_THRESHOLDS.rainyMm)
    : computePercentiles(series, variable, probability);
}

/** Lists the runs of days beyond `thresholds`, oldest first. A null ends a run. */
export function findSpells(series: DailySeries, kind: SpellKind, thresholds: CalendarColumn): Spell[] {
  const { variable, sign, minDayCount } = SPELL_RULES[kind];
  const column = getColumn(series, variable);
  const spells: Spell[] = [];

  function addSpell(endIndex: number, dayCount: number): void {
    const values = column.slice(endIndex - dayCount, endIndex) as number[];
    const peakC = kind === "drySpell" ? null : (sign > 0 ? Math.max : Math.min)(...values);
    spells.push({ startDate: getRowDate(series, endIndex - dayCount), dayCount, peakC });
  }

  let runLength = 0;
  for (const { startIndex, calendarIndexes } of listSeriesYears(series)) {
    for (let day = 0, dayCount = calendarIndexes.length; day < dayCount; day++) {
      const value = column[startIndex + day] ?? null;
      const threshold = thresholds[calendarIndexes[day]];
      if (value !== null && threshold !== null && (sign > 0 ? value > threshold : value < threshold)) {
        runLength++;
        continue;
      }
      if (runLength >= minDayCount) addSpell(startIndex + day, runLength);
      runLength = 0;
    }
  }
  if (runLength >= minDayCount) addSpell(column.length, runLength);
  return spells;
}

export function getSpellEndDate({ startDate, dayCount }: Spell): IsoDate {
  return addDays(startDate, dayCount - 1);
}

/** A spell counts once, with all its days, in the year in which it starts. */
export function groupSpellsByYear(spells: Spell[], { startYear, endYear }: YearRange): SpellYear[] {
  const spellsByYear = group(spells, (spell) => getYear(spell.startDate));
  return range(startYear, endYear + 1).map((year) => {
    const yearSpells = spellsByYear.get(year) ?? [];
    return { year, spells: yearSpells, dayCount: sum(yearSpells, (spell) => spell.dayCount) };
  });
}

/** Returns the days of each year's spells, or null for a year that has no value in `metricYears`. */
export function listAnnualSpellDays(spellYears: SpellYear[], metricYears: AnnualValue[]): AnnualValue[] {
  const completeYears = new Set(metricYears.filter(({ value }) => value !== null).map(({ year }) => year));
  return spellYears.map(({ year, dayCount }) => ({ year, value: completeYears.has(year) ? dayCount : null }));
}

/** `spells` is ordered from the oldest. A tie goes to the most recent. */
export function findLongestSpell(spells: Spell[]): Spell | null {
  return greatest([...spells].reverse(), (spell: Spell) => spell.dayCount) ?? null;
}

/**
 * A heat wave that starts outside summer is called a warm spell. Summer is the third of the year with the
 * highest normal highs, which holds in both hemispheres and in monsoon climates.
 */
export function isWarmSpell(heatWave: Spell, normals: Normals): boolean {
  const normalHigh = normals.tMax[getCalendarIndex(heatWave.startDate)] ?? Infinity;
  const warmerDayCount = normals.tMax.filter((high) => high !== null && high > normalHigh).length;
  return warmerDayCount >= CALENDAR_DAY_COUNT / 3;
}
