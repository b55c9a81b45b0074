import { z } from "zod";
import {
  CALENDAR_DAY_COUNT,
  DAILY_VARIABLES,
  type ChunkStates,
  type ClimateSummary,
  type DailySeries,
  type DailyVariable,
  type HistoryDay,
  type Spell,
  type SpellKind,
  type YearComparison,
  type YearTotals,
} from "@/domain/climate";
import { measurementSchema, type IsoDate, type Measurement } from "@/types";
import { convertRowsToColumns, createColumnsSchema, defineTable } from "../storage";

/** What is stored for a site. It is written last, so a step that was interrupted is repeated. */
export interface ClimateManifest {
  chunks: ChunkStates;
  /** The local date of the last daily update, which writes the summary and the other small records. */
  dailyUpdateDate: IsoDate | null;
}

export interface StoredSpells extends Record<SpellKind, Spell[]> {
  /** Identifies the state of the archive that the spells were computed from. */
  revision: string;
}

// A plain loop is many times faster than a schema per cell.
function isColumn(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++) {
    if (typeof value[index] !== "number" && value[index] !== null) return false;
  }
  return true;
}

const column = z.custom<Measurement[]>(isColumn);
const calendarColumn = column.refine((values) => values.length === CALENDAR_DAY_COUNT);
const monthlyColumn = z.custom<number[]>(isColumn).refine((values) => values.length === 12);
const recordColumns = z.object({ values: calendarColumn, years: calendarColumn });
const dayValues = Object.fromEntries(
  DAILY_VARIABLES.map((variable) => [variable, measurementSchema]),
) as Record<DailyVariable, typeof measurementSchema>;

export const manifestTable = defineTable<ClimateManifest>({
  name: "climateManifest",
  category: "cache",
  schema: z.object({
    chunks: z.record(
      z.string(),
      z.object({
        downloadedDate: z.iso.date(),
        updatedDate: z.iso.date(),
        lastValueDate: z.iso.date(),
        hasGaps: z.boolean(),
      }),
    ),
    dailyUpdateDate: z.iso.date().nullable(),
  }),
});

/** The daily values of one chunk, by chunk id. */
export const archiveTable = defineTable<DailySeries>({
  name: "archive",
  category: "cache",
  schema: z.object({ startYear: z.int(), columns: z.partialRecord(z.enum(DAILY_VARIABLES), column) }),
});

/** The monthly totals of one chunk, by chunk id. */
export const totalsTable = defineTable<YearTotals[]>({
  name: "climateTotals",
  category: "cache",
  schema: z.array(
    z.object({
      year: z.int(),
      metrics: z.record(z.string(), z.object({ totals: monthlyColumn, dayCounts: monthlyColumn })),
    }),
  ),
});

export const summaryTable = defineTable<ClimateSummary>({
  name: "climateSummary",
  category: "cache",
  schema: z.object({
    normals: z.object({ tMax: calendarColumn, tMin: calendarColumn, precipMm: calendarColumn }),
    modelOffset: z.object({ tMax: z.number(), tMin: z.number() }),
    records: z.object({ hottest: recordColumns, coldest: recordColumns, wettest: recordColumns }).nullable(),
  }),
});

export const provisionalDaysTable = defineTable<HistoryDay[]>({
  name: "provisionalDays",
  category: "cache",
  schema: z.array(z.object({ ...dayValues, date: z.iso.date(), isProvisional: z.boolean() })),
});

export const currentYearTable = defineTable<YearComparison>({
  name: "climateCurrentYear",
  category: "cache",
  schema: z.object({
    year: z.int(),
    endDate: z.iso.date(),
    precipMm: column,
    normalPrecipMm: column,
    anomalyC: column,
  }),
});

const spellSchema = z.object({ startDate: z.string(), dayCount: z.number(), peakC: measurementSchema });
const spellColumns = createColumnsSchema(spellSchema);

export const spellsTable = defineTable<StoredSpells>({
  name: "climateSpells",
  category: "cache",
  schema: z.object({
    revision: z.string(),
    heatWave: spellColumns,
    coldWave: spellColumns,
    drySpell: spellColumns,
  }),
  serialize: ({ revision, heatWave, coldWave, drySpell }) => ({
    revision,
    heatWave: convertRowsToColumns(spellSchema, heatWave),
    coldWave: convertRowsToColumns(spellSchema, coldWave),
    drySpell: convertRowsToColumns(spellSchema, drySpell),
  }),
});
