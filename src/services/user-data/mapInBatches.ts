import { yieldToEventLoop } from "@/utils";

/** Validating this many of the largest user records takes about one frame without a JIT. */
const BATCH_SIZE = 8;

/** Maps `items` in order, and lets touches and frames through between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await mapItem(item));
    if (results.length % BATCH_SIZE === 0) await yieldToEventLoop();
  }
  return results;
}
