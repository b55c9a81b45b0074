import { createMemoryStore } from "../../../dev/fakes/memoryStore";
import { createSizeIndex } from "./createSizeIndex";
import { StorageError } from "./StorageError";

const SITE_ID = "1_1";
const KEY = "site/1_1/cache/forecast";
const INDEX_KEY = "site/1_1/device/sizeIndex";

/** Each call of `startContext` stands for another JavaScript context on the same storage. */
function createStorage(entries: Record<string, string>) {
  const storage = createMemoryStore(Object.entries(entries));
  return { storage, startContext: () => createSizeIndex(storage, () => false) };
}

test("a value is not read again after a restart", async () => {
  const { storage, startContext } = createStorage({ [KEY]: "123" });
  await startContext().measureValues([KEY], SITE_ID);
  storage.reads.length = 0;

  expect(await startContext().measureValues([KEY], SITE_ID)).toEqual({ [KEY]: 3 });
  expect(storage.reads.map(({ key }) => key)).toEqual([INDEX_KEY]);
});

test("a value that another context wrote is measured again", async () => {
  const { startContext } = createStorage({ [KEY]: "123" });
  const [foreground, background] = [startContext(), startContext()];
  await foreground.measureValues([KEY], SITE_ID);

  await background.setItem(KEY, "12345");

  expect(await foreground.measureValues([KEY], SITE_ID)).toEqual({ [KEY]: 5 });
});

test("a value that is written during a measurement is measured again", async () => {
  const sizeIndex = createStorage({ [KEY]: "123" }).startContext();

  await Promise.all([sizeIndex.measureValues([KEY], SITE_ID), sizeIndex.setItem(KEY, "12345")]);

  expect(await sizeIndex.measureValues([KEY], SITE_ID)).toEqual({ [KEY]: 5 });
});

test("a value stays unchanged when its size cannot be removed", async () => {
  const { storage, startContext } = createStorage({ [KEY]: "123" });
  await startContext().measureValues([KEY], SITE_ID);
  jest.spyOn(storage, "setItem").mockImplementation(async (key, text) => {
    if (key === INDEX_KEY) throw new StorageError("write", key);
    storage.entries.set(key, text);
  });

  await expect(startContext().setItem(KEY, "12345")).rejects.toThrow(StorageError);

  expect(storage.entries.get(KEY)).toBe("123");
});

test("values are measured when the index is corrupt", async () => {
  const { startContext } = createStorage({ [KEY]: "123", [INDEX_KEY]: "{" });

  expect(await startContext().measureValues([KEY], SITE_ID)).toEqual({ [KEY]: 3 });
});

test("values are measured on a full disk", async () => {
  const { storage, startContext } = createStorage({ [KEY]: "123" });
  jest.spyOn(storage, "setItem").mockRejectedValue(new StorageError("write", INDEX_KEY));

  expect(await startContext().measureValues([KEY], SITE_ID)).toEqual({ [KEY]: 3 });
});

test("a removed site gets no index, whose key would keep its coordinates", async () => {
  const { storage } = createStorage({});

  await createSizeIndex(storage, () => true).measureValues([KEY], SITE_ID);

  expect(storage.entries.size).toBe(0);
});
