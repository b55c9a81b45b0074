import fc from "fast-check";
import { buildSite } from "@/domain/places";
import { settingsSchema } from "@/types";
import { getCity } from "../../../dev/mock-server/cities";
import { createSchemaArbitrary } from "../../../tests/support/createSchemaArbitrary";
import { createTestEnvironment } from "../../../tests/support/environment";
import { exportText, importText, readUserEntries } from "../../../tests/support/userData";
import { placeTable, siteTable } from "../places";
import { settingsTable } from "../settings";
import { findUserTable, USER_TABLES } from "./userTables";

// All within 12 km of 0°, 0°, so that sites are often near enough to be adopted, and coordinates are often zero.
const coordinateArbitrary = fc.integer({ min: -8, max: 8 }).map((hundredths) => hundredths / 100);

const locationArbitrary = fc
  .record({
    lat: coordinateArbitrary,
    lon: coordinateArbitrary,
    name: fc.string({ unit: "binary", minLength: 1 }),
  })
  .map((location) => ({ ...getCity("Lagos"), countryName: null, ...location }));

const recordArbitrary = fc.oneof(
  ...USER_TABLES.filter(
    (table) => table !== settingsTable && table !== siteTable && table !== placeTable,
  ).map((table) =>
    fc.record({
      tableName: fc.constant(table.name),
      siteIndex: fc.nat(4),
      id: fc.option(fc.string({ minLength: 1 }), { nil: undefined }),
      // The app stores rows through `merge`, which sorts them and keeps one per key.
      value: createSchemaArbitrary(table.schema).map((value) => table.merge?.(value, value) ?? value),
    }),
  ),
);

const userDataArbitrary = fc.record({
  settings: createSchemaArbitrary(settingsSchema),
  earlierLocations: fc.array(locationArbitrary, { maxLength: 3 }),
  favourites: fc.array(locationArbitrary, { maxLength: 5 }),
  records: fc.array(recordArbitrary, { maxLength: 10 }),
});

type UserData = typeof userDataArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createDevice({ settings, earlierLocations, favourites, records }: UserData) {
  const environment = createTestEnvironment();
  const { store, places } = environment.services;
  await store.write(settingsTable.getRef(), settings);
  for (const site of earlierLocations.map((location) => buildSite(location, 0))) {
    await store.write(siteTable.getRef({ siteId: site.id }), site);
  }
  for (const favourite of favourites) await places.addFavourite(favourite);
  const sites = await places.listSites();
  for (const { tableName, siteIndex, id, value } of records) {
    await store.write(findUserTable(tableName)!.getRef({ siteId: sites.at(siteIndex)?.id, id }), value);
  }
  return environment;
}

test("export, erase and import restore any user data exactly", () =>
  fc.assert(
    fc.asyncProperty(userDataArbitrary, async (userData) => {
      const device = await createDevice(userData);
      const expectedEntries = readUserEntries(device);
      const text = await exportText(device);
      await device.services.userData.eraseEverything();

      await importText(device, text);

      expect(readUserEntries(device)).toEqual(expectedEntries);
    }),
    { numRuns: 40 },
  ));

test("a second import of any file into any device changes nothing", () =>
  fc.assert(
    fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (sourceData, targetData) => {
      const text = await exportText(await createDevice(sourceData));
      const target = await createDevice(targetData);
      await importText(target, text);
      const expectedEntries = readUserEntries(target);

      await importText(target, text);

      expect(readUserEntries(target)).toEqual(expectedEntries);
    }),
    { numRuns: 40 },
  ));
