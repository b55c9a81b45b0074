import { z } from "zod";
import { buildSiteId } from "@/domain/places";
import type { Instant, PlaceRecord, Site } from "@/types";
import { mapInTimeSlices } from "@/utils";
import { placeTable, siteTable } from "../places";
import { settingsTable } from "../settings";
import type { RecordRef, Table } from "../storage";
import { BackupError } from "./BackupError";
import { findUserTable } from "./userTables";

const FORMAT_NAME = "verimeteo-export";

/** Raise it with any change that an earlier release cannot read in full, a new user table included. */
const FORMAT_VERSION = 1;

/** A site gains about 0.8 MB a year, so this holds ten years of 30 places. */
export const MAX_IMPORT_BYTE_COUNT = 250_000_000;

export interface UserRecord<T = unknown> {
  ref: RecordRef<T>;
  value: T;
}

export interface ExportFile {
  exportedAt: Instant;
  records: UserRecord[];
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown() });

const entrySchema = z.object({
  table: z.string(),
  siteId: z
    .string()
    .regex(/^-?[\d.]+_-?[\d.]+$/)
    .optional(),
  id: z.string().regex(/^.+$/).optional(),
  value: z.unknown(),
});

const bodySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  exportedAt: z.number(),
  records: z.array(entrySchema),
});

/** Writes one record per line, so that a person can read the file and compare two of them. */
export async function serializeExportFile({ exportedAt, records }: ExportFile): Promise<string> {
  const lines = await mapInTimeSlices(records, ({ ref, value }) =>
    JSON.stringify({ table: ref.table.name, siteId: ref.siteId, id: ref.id, value }),
  );
  const header = `"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":${exportedAt}`;
  return `{${header},"records":[\n${lines.join(",\n")}\n]}\n`;
}

/** Validates the whole file, or throws a `BackupError` that names the cause. */
export async function parseExportFile(text: string): Promise<ExportFile> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("notAnExport");
  if (Number(header.data.version) > FORMAT_VERSION) throw new BackupError("newerVersion");

  const body = bodySchema.safeParse(json);
  if (!body.success) throw new BackupError("invalidRecord", { cause: body.error });
  return {
    exportedAt: body.data.exportedAt,
    records: await mapInTimeSlices(body.data.records, parseRecord),
  };
}

export function listValues<T>(records: UserRecord[], table: Table<T>): T[] {
  return records.filter(({ ref }) => ref.table === table).map(({ value }) => value as T);
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (cause) {
    throw new BackupError(text.includes(`"${FORMAT_NAME}"`) ? "truncated" : "notAnExport", { cause });
  }
}

function parseRecord({ table: tableName, siteId, id, value }: z.infer<typeof entrySchema>): UserRecord {
  const table = findUserTable(tableName);
  const result = table?.schema.safeParse(value);
  if (!table || !result?.success) throw new BackupError("invalidRecord", { cause: result?.error });
  const record = { ref: table.getRef({ siteId, id }), value: result.data };
  if (!hasConsistentKey(record)) throw new BackupError("invalidRecord");
  return record;
}

/** Checks the tables whose key follows from the value. A site's coordinates must also be rounded. */
function hasConsistentKey({ ref, value }: UserRecord): boolean {
  if (ref.table === settingsTable) return ref.key === settingsTable.getRef().key;
  if (ref.table === placeTable) return ref.key === placeTable.getRef({ id: (value as PlaceRecord).id }).key;
  if (ref.table !== siteTable) return true;
  const { id, lat, lon } = value as Site;
  return (
    ref.key === siteTable.getRef({ siteId: id }).key &&
    id === buildSiteId({ lat, lon }) &&
    id === `${lat}_${lon}`
  );
}
