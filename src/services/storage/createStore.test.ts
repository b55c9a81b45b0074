import { range } from "d3-array";
import { z } from "zod";
import { createFakeClock } from "../../../dev/fakes/clock";
import { createMemoryStore } from "../../../dev/fakes/memoryStore";
import { createStore } from "./createStore";
import { defineTable } from "./defineTable";

const userTable = defineTable({ name: "count", category: "user", schema: z.number() });
const cacheTable = defineTable({ name: "count", category: "cache", schema: z.number() });

function createTestStore(entries: Record<string, string> = {}) {
  const keyValueStore = createMemoryStore(Object.entries(entries));
  return {
    store: createStore(keyValueStore, createFakeClock("1970-01-01T00:00:01Z")),
    getEntries: () => Object.fromEntries(keyValueStore.entries),
    fillDisk: () => jest.spyOn(keyValueStore, "setItem").mockRejectedValue(new Error("disk full")),
  };
}

test("concurrent updates of one key all apply", async () => {
  const { store, getEntries } = createTestStore();

  await Promise.all(range(20).map(() => store.update(userTable.getRef(), (count) => (count ?? 0) + 1)));

  expect(getEntries()).toEqual({ "user/count": "20" });
});

test("an update that returns the stored value announces no change", async () => {
  const { store } = createTestStore({ "user/count": "1" });
  const listener = jest.fn();
  store.subscribeToChanges(listener);

  await store.update(userTable.getRef(), (count) => count);

  expect(listener).not.toHaveBeenCalled();
});

test("readAll returns one site's records of one table in key order", async () => {
  const { store } = createTestStore({
    "site/1_1/user/count/b": "2",
    "site/1_1/user/count/a": "1",
    "site/1_1/cache/count/a": "3",
    "site/1_10/user/count/a": "4",
  });

  expect(await store.readAll(userTable, "1_1")).toEqual([1, 2]);
});

test("a failed write rejects, and readers keep the earlier value", async () => {
  const { store, fillDisk } = createTestStore({ "user/count": "1" });
  fillDisk();

  await expect(store.write(userTable.getRef(), 2)).rejects.toMatchObject({ kind: "write" });

  expect(await store.read(userTable.getRef())).toBe(1);
});

describe("a corrupt value", () => {
  test("is removed from the cache", async () => {
    const { store, getEntries } = createTestStore({ "cache/count": '"seven"' });

    expect(await store.read(cacheTable.getRef())).toBeNull();
    expect(getEntries()).toEqual({});
  });

  test("of the user is set aside before a write replaces it", async () => {
    const { store, getEntries } = createTestStore({ "user/count": "{" });

    await store.write(userTable.getRef(), 2);

    expect(getEntries()).toEqual({ "user/count": "2", "corrupt/count/1000": "{" });
  });

  test("is reported to a first listener that subscribes later", async () => {
    const { store } = createTestStore({ "user/count": "{" });
    await store.read(userTable.getRef());
    const listener = jest.fn();

    store.subscribeToErrors(listener);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ kind: "corrupt", key: "user/count" }));
  });

  test("reads as missing on a full disk", async () => {
    const { store, fillDisk } = createTestStore({ "user/count": "{" });
    fillDisk();

    expect(await store.read(userTable.getRef())).toBeNull();
  });

  test("stays in place when it cannot be set aside", async () => {
    const { store, fillDisk, getEntries } = createTestStore({ "user/count": "{" });
    fillDisk();

    await store.read(userTable.getRef());

    expect(getEntries()).toEqual({ "user/count": "{" });
  });
});

describe("removeSite", () => {
  test("keeps a site whose id starts with the same characters", async () => {
    const { store, getEntries } = createTestStore({
      "site/1_1/user/count": "1",
      "site/1_10/user/count": "2",
    });

    await store.removeSite("1_1");

    expect(getEntries()).toEqual({ "site/1_10/user/count": "2" });
  });

  test("discards a write from a request that was still in flight", async () => {
    const { store, getEntries } = createTestStore();
    await store.removeSite("1_1");

    await store.write(cacheTable.getRef({ siteId: "1_1" }), 1);

    expect(getEntries()).toEqual({});
  });

  test("accepts writes again after reopenSite", async () => {
    const { store, getEntries } = createTestStore();
    await store.removeSite("1_1");
    store.reopenSite("1_1");

    await store.write(cacheTable.getRef({ siteId: "1_1" }), 1);

    expect(getEntries()).toEqual({ "site/1_1/cache/count": "1" });
  });
});
