import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { createSchemaArbitrary } from "../../../tests/support/createSchemaArbitrary";
import { defineTable } from "../storage";
import { USER_TABLES } from "./userTables";

jest.mock("../storage/defineTable", () => ({
  defineTable: jest.fn(jest.requireActual("../storage/defineTable").defineTable),
}));

/** Loads every module of src that defines a table, and returns the definitions. */
function listTableDefinitions() {
  const sourcePaths = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.resolve("src", fileName));
  for (const sourcePath of sourcePaths) {
    if (/\bdefine\w*Table\b/.test(readFileSync(sourcePath, "utf8"))) jest.requireActual(sourcePath);
  }
  return jest.mocked(defineTable).mock.calls.map(([definition]) => definition);
}

test("every user table that src defines is in USER_TABLES", () => {
  const definedNames = listTableDefinitions().flatMap(({ name, category }) =>
    category === "user" ? name : [],
  );

  expect(USER_TABLES.map((table) => table.name).sort()).toEqual(definedNames.sort());
});

test("no two tables share a name", () => {
  const names = listTableDefinitions().map((definition) => definition.name);

  expect(names).toEqual([...new Set(names)]);
});

test("no user table transforms its value, because an export holds the value as it is read", () => {
  expect(USER_TABLES.filter((table) => table.serialize)).toEqual([]);
});

test.each(USER_TABLES.filter((table) => table.merge))(
  "merging an imported $name record is idempotent",
  (table) => {
    const valueArbitrary = createSchemaArbitrary(table.schema);

    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (stored, imported) => {
        const merged = table.merge!(stored, imported);
        expect(table.merge!(merged, imported)).toEqual(merged);
      }),
      { numRuns: 40 },
    );
  },
);
