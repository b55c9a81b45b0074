import { HOUR_MS, MINUTE_MS } from "@/utils";
import { createTestEnvironment, restartServices } from "../../../../tests/support/environment";
import { createRateLimiter } from "./rateLimiter";

function createLimiter(environment = createTestEnvironment()) {
  return {
    ...createRateLimiter(restartServices(environment).store, environment.clock),
    clock: environment.clock,
  };
}

test("history beyond 450 calls in a minute waits until the first charge leaves the window", async () => {
  const { reserveQuota, clock } = createLimiter();
  await reserveQuota(400, "history");

  expect(await reserveQuota(51, "history")).toBe(clock.now() + MINUTE_MS);
});

test("a forecast is admitted when history has used its whole share", async () => {
  const { reserveQuota } = createLimiter();
  await reserveQuota(450, "history");

  expect(await reserveQuota(6, "forecast")).toBeNull();
});

test("history beyond 4,000 calls in an hour waits for the hourly window", async () => {
  const { reserveQuota, clock } = createLimiter();
  const start = clock.now();
  for (let minute = 0; minute < 10; minute++) {
    await reserveQuota(400, "history");
    clock.advanceTime(MINUTE_MS);
  }

  expect(await reserveQuota(1, "history")).toBe(start + HOUR_MS);
});

test("charges survive a restart", async () => {
  const environment = createTestEnvironment();
  await createLimiter(environment).reserveQuota(450, "history");

  expect(await createLimiter(environment).reserveQuota(1, "history")).toBe(
    environment.clock.now() + MINUTE_MS,
  );
});

test("history waits when it would leave the server's shared quota below 150", async () => {
  const { reserveQuota, recordServerQuota, clock } = createLimiter();
  const resetAt = clock.now() + 30_000;
  recordServerQuota({ "x-ratelimit-remaining": "200.0", "x-ratelimit-reset": String(resetAt / 1000) });

  expect(await reserveQuota(78, "history")).toBe(resetAt);
});
