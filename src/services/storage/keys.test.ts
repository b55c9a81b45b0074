import fc from "fast-check";
import { buildStorageKey, parseStorageKey } from "./keys";

test("a site's key starts with the site, so that its records share a prefix", () => {
  const key = buildStorageKey({
    siteId: "37.38_-5.97",
    category: "user",
    tableName: "snapshots",
    id: "2027-01",
  });

  expect(key).toBe("site/37.38_-5.97/user/snapshots/2027-01");
});

test("parsing inverts building for any id, slashes included", () => {
  const partsArbitrary = fc.record({
    siteId: fc.constantFrom("51.48_0", undefined),
    category: fc.constantFrom("user", "cache", "device", "corrupt"),
    tableName: fc.constantFrom("site", "place"),
    id: fc.option(fc.string({ minLength: 1 }), { nil: undefined }),
  });

  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const key = buildStorageKey(parts);
      expect(parseStorageKey(key)).toEqual({ ...parts, key });
    }),
  );
});

test("a key of another library is not parsed", () => {
  expect(parseStorageKey("EXPO_CONSTANTS/user")).toBeNull();
});
