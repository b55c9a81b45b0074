import { constantFrom, integer, nat, noBias, tuple, type Arbitrary } from "fast-check";

/** Generates copies of `bytes` that are cut short, miss a few bytes, or have one byte changed. */
export function mutateBytes(bytes: Uint8Array): Arbitrary<Uint8Array> {
  const mutations = tuple(
    constantFrom("truncate", "delete", "change"),
    nat(bytes.length - 1),
    integer({ min: 1, max: 255 }),
  );
  return noBias(mutations).map(([kind, index, value]) => {
    if (kind === "truncate") return bytes.subarray(0, index);
    if (kind === "delete")
      return Buffer.concat([bytes.subarray(0, index), bytes.subarray(index + 1 + (value % 8))]);
    const copy = Uint8Array.from(bytes);
    copy[index] ^= value;
    return copy;
  });
}
