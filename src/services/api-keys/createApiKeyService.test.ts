import { API_KEY_PROVIDERS } from "@/types/apiKeys";
import { TEST_KEYS, WARNINGS_ONLY_FRANCE_KEY } from "../../../dev/testKeys";
import {
  createTestEnvironment,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";
import { ProviderError } from "../http";
import type { ApiKeyService } from "./createApiKeyService";

let environment: TestEnvironment;
let apiKeys: ApiKeyService;

beforeEach(() => {
  environment = createTestEnvironment();
  apiKeys = environment.services.apiKeys;
});

const readSpainKey = () => apiKeys.runWithKey("spain", "warnings", async (value) => value);

test.each(API_KEY_PROVIDERS)("the result of testing a %s key survives a restart", async (provider) => {
  await apiKeys.saveKey(provider, TEST_KEYS[provider]);

  expect(await restartServices(environment).apiKeys.getKeyState(provider)).toEqual({
    status: "valid",
    testedAt: environment.clock.now(),
    unsubscribedFeatures: [],
  });
});

test.each(API_KEY_PROVIDERS)("a wrong %s key is rejected", async (provider) => {
  await apiKeys.saveKey(provider, "wrong-key");

  expect(await apiKeys.getKeyState(provider)).toMatchObject({ status: "rejected" });
});

test.each([" test-key-aemet\n", "test-key-\r\naemet", "\u200btest-key-aemet\u00a0", "“test-key-aemet”"])(
  "pasted %j is saved as the clean key",
  async (text) => {
    await apiKeys.saveKey("spain", text);

    expect(await readSpainKey()).toBe("test-key-aemet");
  },
);

test.each([
  ["empty", "  "],
  ["invalidCharacters", "clé: abc"],
  ["tooLong", "a".repeat(10_001)],
])("text that is no key fails with %s and is not sent", async (kind, text) => {
  await expect(apiKeys.saveKey("spain", text)).rejects.toMatchObject({ kind });

  expect(environment.mockServer.requests).toEqual([]);
});

test("a key that could not be tested is kept and used", async () => {
  environment.mockServer.controls.faults.aemet = "500";

  await apiKeys.saveKey("spain", TEST_KEYS.spain);

  expect(await apiKeys.getKeyState("spain")).toMatchObject({ status: "unreachable" });
  expect(await readSpainKey()).toBe(TEST_KEYS.spain);
});

test("a Météo-France key with one subscription is valid and names the missing one", async () => {
  await apiKeys.saveKey("france", WARNINGS_ONLY_FRANCE_KEY);

  expect(await apiKeys.getKeyState("france")).toMatchObject({
    status: "valid",
    unsubscribedFeatures: ["stations"],
  });
});

test("a rejected key does not replace a valid one", async () => {
  await apiKeys.saveKey("spain", TEST_KEYS.spain);

  await expect(apiKeys.saveKey("spain", "wrong-key")).rejects.toMatchObject({ kind: "replacementRejected" });

  expect(await readSpainKey()).toBe(TEST_KEYS.spain);
});

test("a rejected key does not replace one that could not be tested", async () => {
  environment.mockServer.controls.faults.aemet = "500";
  await apiKeys.saveKey("spain", TEST_KEYS.spain);
  delete environment.mockServer.controls.faults.aemet;

  await expect(apiKeys.saveKey("spain", "wrong-key")).rejects.toMatchObject({ kind: "replacementRejected" });

  expect(await readSpainKey()).toBe(TEST_KEYS.spain);
});

test("simultaneous 403s from both Météo-France APIs record both missing subscriptions", async () => {
  await apiKeys.saveKey("france", TEST_KEYS.france);
  const rejectRequest = () => Promise.reject(new ProviderError("meteoFrance", "forbidden"));

  await Promise.allSettled([
    apiKeys.runWithKey("france", "warnings", rejectRequest),
    apiKeys.runWithKey("france", "stations", rejectRequest),
  ]);

  expect(await apiKeys.getKeyState("france")).toMatchObject({
    unsubscribedFeatures: ["warnings", "stations"],
  });
});

test("a rejection that arrives after the key was deleted does not restore it", async () => {
  await apiKeys.saveKey("spain", TEST_KEYS.spain);

  const request = apiKeys.runWithKey("spain", "warnings", async () => {
    await apiKeys.deleteKey("spain");
    throw new ProviderError("aemet", "unauthorized");
  });

  await expect(request).rejects.toMatchObject({ kind: "unauthorized" });
  expect(environment.adapters.secureStore.entries.size).toBe(0);
});

test("a failure of the secure store is not taken for a missing key", async () => {
  jest.spyOn(environment.adapters.secureStore, "getItem").mockRejectedValue(new Error("Keychain is locked"));

  expect(await apiKeys.getKeyState("spain")).toEqual({ status: "unreadable" });
  await expect(readSpainKey()).rejects.toMatchObject({ kind: "read" });
});
