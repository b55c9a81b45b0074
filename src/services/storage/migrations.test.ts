import { createMemoryStore } from "../../../dev/fakes/memoryStore";
import { migrateStorage } from "./migrations";
import { openKeyValueStore } from "./openKeyValueStore";

test("a first launch writes nothing", async () => {
  const keyValueStore = createMemoryStore();

  await migrateStorage(keyValueStore, []);

  expect(keyValueStore.entries.size).toBe(0);
});

test("only the migrations after the stored version run", async () => {
  const [upgradeTo2, upgradeTo3] = [jest.fn(), jest.fn()];

  await migrateStorage(createMemoryStore([["schemaVersion", "2"]]), [upgradeTo2, upgradeTo3]);

  expect(upgradeTo2).not.toHaveBeenCalled();
  expect(upgradeTo3).toHaveBeenCalledTimes(1);
});

test("a failed migration leaves the version of the last completed one", async () => {
  const keyValueStore = createMemoryStore();
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error("disk full"))];

  await expect(migrateStorage(keyValueStore, migrations)).rejects.toThrow("disk full");

  expect(keyValueStore.entries.get("schemaVersion")).toBe("2");
});

test("storage from a newer release refuses the first write", async () => {
  const keyValueStore = createMemoryStore([["schemaVersion", "99"]]);

  const write = openKeyValueStore(keyValueStore, jest.fn()).setItem("user/settings", "{}");

  await expect(write).rejects.toMatchObject({ kind: "newerVersion" });
  expect([...keyValueStore.entries.keys()]).toEqual(["schemaVersion"]);
});
