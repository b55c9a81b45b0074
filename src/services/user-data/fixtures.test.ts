import { readFileSync } from "node:fs";
import { createTestEnvironment, type TestEnvironment } from "../../../tests/support/environment";
import { createEnvironmentWithEntries, importText } from "../../../tests/support/userData";
import storageV1 from "../../../tests/fixtures/storage-v1.json";
import { parseStorageKey } from "../storage";
import { findUserTable, USER_TABLES } from "./userTables";

// Both fixtures hold the same device, with simulated weather. Users have data in these formats, so a fixture of
// a released version never changes: a new version gets new fixtures.
const exportV1Text = readFileSync("tests/fixtures/export-v1.json", "utf8");

const userRecords = Object.entries(storageV1)
  .map(([key, value]) => ({ ...parseStorageKey(key)!, value }))
  .filter(({ category }) => category === "user");

async function openStorageV1() {
  return createEnvironmentWithEntries(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

async function openExportV1() {
  const device = createTestEnvironment();
  await importText(device, exportV1Text);
  return device;
}

describe.each([
  ["storage", openStorageV1],
  ["an export", openExportV1],
])("%s of version 1", (_source, openFixture) => {
  let device: TestEnvironment;

  beforeAll(async () => {
    device = await openFixture();
  });

  test.each(userRecords)("opens with its record $key", async ({ tableName, siteId, id, value }) => {
    expect(await device.services.store.read(findUserTable(tableName)!.getRef({ siteId, id }))).toEqual(value);
  });

  test("opens with its places in order", async () => {
    expect(await device.services.places.listPlaces()).toMatchObject([
      { name: "Cádiz", isCurrentLocation: true },
      { name: "Cádiz", isCurrentLocation: false },
      { name: 'Chez "Mémé" 🏠', isCurrentLocation: false },
    ]);
  });
});

test("the fixtures of the latest version hold a record of every user table", () => {
  expect(new Set(userRecords.map(({ tableName }) => tableName))).toEqual(
    new Set(USER_TABLES.map(({ name }) => name)),
  );
});
