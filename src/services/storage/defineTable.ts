import type { z } from "zod";
import { buildStorageKey, type RecordAddress, type StorageCategory } from "./keys";

interface TableDefinition<T> {
  name: string;
  category: Exclude<StorageCategory, "corrupt">;
  /** Validates the stored JSON and produces the value. */
  schema: z.ZodType<T>;
  /** The inverse of a `schema` that transforms. User tables store their value as it is. */
  serialize?(value: T): unknown;
  /** Combines an imported user record with the stored one; idempotent. Without it the stored one stays. */
  merge?(stored: T, imported: T): T;
}

export interface Table<T> extends TableDefinition<T> {
  getRef(address?: RecordAddress): RecordRef<T>;
}

/** Identifies one stored value and carries its type. */
export interface RecordRef<T> extends RecordAddress {
  key: string;
  table: Table<T>;
}

export function defineTable<T>(definition: TableDefinition<T>): Table<T> {
  const table: Table<T> = {
    ...definition,
    getRef: (address = {}) => ({
      ...address,
      table,
      key: buildStorageKey({ ...address, category: definition.category, tableName: definition.name }),
    }),
  };
  return table;
}

/** Returns null when `text` is not a valid value of `table`. */
export function parseValue<T>(table: Table<T>, text: string): T | null {
  try {
    return table.schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
