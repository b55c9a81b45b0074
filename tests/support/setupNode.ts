import { configureGlobal } from "fast-check";

const MAX_IDLE_HEAP_BYTES = 400_000_000;

configureGlobal({ seed: 20270109 });

// Jest warns about a worker that takes over 500 ms to exit, and freeing a heap of 1 GB can take that long.
afterAll(() => {
  if (process.memoryUsage().heapUsed > MAX_IDLE_HEAP_BYTES) globalThis.gc?.();
});
