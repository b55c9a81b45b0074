import { z } from "zod";
import { convertRowsToColumns, createColumnsSchema } from "./columns";

const rowSchema = z.object({ time: z.number(), tempC: z.number().nullable() });

test("rows survive the round trip through columns, nulls included", () => {
  const rows = [
    { time: 1, tempC: 0 },
    { time: 2, tempC: null },
  ];

  expect(createColumnsSchema(rowSchema).parse(convertRowsToColumns(rowSchema, rows))).toEqual(rows);
});

test("columns of different lengths are invalid", () => {
  expect(createColumnsSchema(rowSchema).safeParse({ time: [1, 2], tempC: [5] }).success).toBe(false);
});
