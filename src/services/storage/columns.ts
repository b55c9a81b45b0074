import { z } from "zod";

/** Turns rows into one array per field, which takes a quarter of the space as JSON. */
export function convertRowsToColumns<Row extends z.ZodObject>(
  rowSchema: Row,
  rows: z.infer<Row>[],
): Record<string, unknown[]> {
  return Object.fromEntries(
    Object.keys(rowSchema.shape).map((field) => [field, rows.map((row) => row[field])]),
  );
}

/** Returns a schema that validates the output of `convertRowsToColumns` and produces the rows. */
export function createColumnsSchema<Row extends z.ZodObject>(rowSchema: Row): z.ZodType<z.infer<Row>[]> {
  const fields = Object.keys(rowSchema.shape);
  return z
    .object(Object.fromEntries(fields.map((field) => [field, z.array(rowSchema.shape[field])])))
    .refine((columns) => fields.every((field) => columns[field].length === columns[fields[0]].length))
    .transform((columns) =>
      columns[fields[0]].map((_, index) => {
        const row: Record<string, unknown> = {};
        for (const field of fields) row[field] = columns[field][index];
        return row as z.infer<Row>;
      }),
    );
}
