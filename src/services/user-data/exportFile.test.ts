import { addPlace, createTestEnvironment } from "../../../tests/support/environment";
import { exportText, importText, readUserEntries } from "../../../tests/support/userData";

const source = createTestEnvironment();
let text: string;

beforeAll(async () => {
  await addPlace(source, "Cádiz");
  text = await exportText(source);
});

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test("the file is named after the device's local date", async () => {
  const environment = createTestEnvironment({
    time: "2027-01-09T23:30:00Z",
    locale: { timezone: "Europe/Madrid" },
  });

  await environment.services.userData.shareExport();

  expect(environment.adapters.documents.sharedFile?.name).toBe("verimeteo-2027-01-10.json");
});

test.each<[string, () => string]>([
  ["a byte order mark", () => `\uFEFF${text}`],
  ["CRLF line endings", () => text.replaceAll("\n", "\r\n")],
  ["tab indentation", () => JSON.stringify(JSON.parse(text), null, "\t")],
  ["keys in another order", () => JSON.stringify(JSON.parse(text), reverseKeys)],
  ["escaped accents", () => text.replaceAll("á", "\\u00e1")],
])("a file with %s imports the same records", async (_change, buildText) => {
  const target = createTestEnvironment();

  await importText(target, buildText());

  expect(readUserEntries(target)).toEqual(readUserEntries(source));
});

test.each<[string, string, () => string]>([
  ["no content", "notAnExport", () => ""],
  ["CSV content", "notAnExport", () => "date,tMax\n2027-01-09,17"],
  ["JSON of another app", "notAnExport", () => '{"version":1,"records":[]}'],
  ["only its first half", "truncated", () => text.slice(0, text.length / 2)],
  ["version 2", "newerVersion", () => '{"format":"verimeteo-export","version":2,"tables":{}}'],
  ["its version as text", "invalidRecord", () => text.replace('"version":1', '"version":"1"')],
  ["an unknown table", "invalidRecord", () => text.replace('"table":"settings"', '"table":"forecast"')],
  ["a text size of 9", "invalidRecord", () => text.replace('"textScale":1', '"textScale":9')],
  ["an unknown time zone", "invalidRecord", () => text.replace("Europe/Madrid", "Europe/Atlantis")],
  ["unrounded coordinates", "invalidRecord", () => text.replace('"lat":36.53', '"lat":36.5267')],
  [
    "a place under another id",
    "invalidRecord",
    () => text.replace('"table":"place","id":"', '"table":"place","id":"x'),
  ],
  ["a slash in a site id", "invalidRecord", () => text.replace('"siteId":"', '"siteId":"1_1/cache/')],
])("a file with %s is refused as %s, and changes nothing", async (_content, kind, buildText) => {
  const target = createTestEnvironment();

  await expect(importText(target, buildText())).rejects.toMatchObject({ kind });

  expect(target.adapters.keyValueStore.entries.size).toBe(0);
});

test("a file over 250 MB is refused without being read", async () => {
  const { services, adapters } = createTestEnvironment();
  const file = { byteCount: 250_000_001, readText: jest.fn(), deleteCopy: jest.fn() };
  jest.spyOn(adapters.documents, "pickJsonFile").mockResolvedValue(file);

  await expect(services.userData.pickImport()).rejects.toMatchObject({ kind: "tooLarge" });

  expect(file.readText).not.toHaveBeenCalled();
});

test("the copy of a picked file does not stay in the cache directory", async () => {
  const target = createTestEnvironment();

  await importText(target, text);

  expect(target.adapters.documents.hasPickedCopy).toBe(false);
});

test("cancelling the picker is not an error", async () => {
  expect(await createTestEnvironment().services.userData.pickImport()).toBeNull();
});
