import { yieldToEventLoop } from "./async";

const TIME_SLICE_MS = 10;

/** Maps `items` in order, and lets touches and frames through after each time slice. */
export async function mapInTimeSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    results.push(await mapItem(item));
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  }
  return results;
}
