import { Mutex } from "async-mutex";
import { z } from "zod";
import type { Clock, Instant } from "@/types";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils";
import type { ResponseHeaders } from "../../http";
import { defineTable, ignoreStorageError, type Store } from "../../storage";

/** `standard` is anything else that a user waits for, such as air quality, the backfill or the map. */
export type RequestPriority = "forecast" | "standard" | "history";

const WINDOWS_MS = [MINUTE_MS, HOUR_MS, DAY_MS];

/** Weighted calls per window of `WINDOWS_MS`. Lower priorities stop early, which reserves the rest. */
const LIMITS: Record<RequestPriority, number[]> = {
  forecast: [600, 5_000, 10_000],
  standard: [560, 4_600, 9_200],
  history: [450, 4_000, 8_000],
};

/** The quota that a request must leave unused on the server, where other users of the IP address count too. */
const SERVER_RESERVE: Record<RequestPriority, number> = { forecast: -Infinity, standard: 40, history: 150 };

const chargesSchema = z.array(z.object({ time: z.number(), weight: z.number() }));
type Charges = z.infer<typeof chargesSchema>;

const chargesRef = defineTable({
  name: "openMeteoQuota",
  category: "device",
  schema: chargesSchema,
}).getRef();

export interface RateLimiter {
  /** Charges `weight` and returns null, or charges nothing and returns the time at which it will fit. */
  reserveQuota(weight: number, priority: RequestPriority): Promise<Instant | null>;
  recordServerQuota(headers: ResponseHeaders): void;
}

/** The windows slide, because the server shifts its fixed windows by an amount that the client cannot know. */
export function createRateLimiter(store: Store, clock: Clock): RateLimiter {
  const lock = new Mutex();
  let charges: Charges | null = null;
  let serverQuota = { remaining: Infinity, resetAt: 0 };

  return {
    reserveQuota: (weight, priority) =>
      lock.runExclusive(async () => {
        const stored = charges ?? (await store.read(chargesRef).catch(ignoreStorageError)) ?? [];
        const now = clock.now();
        const recent = compactCharges(stored, now);
        const isServerQuotaLow = serverQuota.remaining - weight < SERVER_RESERVE[priority];
        const availableAt = Math.max(
          isServerQuotaLow ? serverQuota.resetAt : 0,
          ...WINDOWS_MS.map((windowMs, index) =>
            findAvailableTime(recent, windowMs, LIMITS[priority][index] - weight),
          ),
        );
        if (availableAt > now) return availableAt;

        charges = [...recent, { time: now, weight: Math.ceil(weight) }];
        await store.write(chargesRef, charges).catch(ignoreStorageError);
        return null;
      }),

    recordServerQuota(headers) {
      const remaining = Number(headers["x-ratelimit-remaining"]);
      const resetAt = Number(headers["x-ratelimit-reset"]) * 1000;
      if (Number.isFinite(remaining) && Number.isFinite(resetAt)) serverQuota = { remaining, resetAt };
    },
  };
}

/** Returns the first time at which the charges inside the window total at most `allowance`. */
function findAvailableTime(charges: Charges, windowMs: number, allowance: number): Instant {
  let total = 0;
  for (let index = charges.length - 1; index >= 0; index--) {
    total += charges[index].weight;
    if (total > allowance) return charges[index].time + windowMs;
  }
  return 0;
}

/** Drops charges outside the last day, and merges those older than an hour into one per hour. */
function compactCharges(charges: Charges, now: Instant): Charges {
  const compacted: Charges = [];
  for (const charge of charges.filter(({ time }) => time <= now && now - time < DAY_MS)) {
    const previous = compacted.at(-1);
    const isMergeable =
      previous &&
      now - charge.time > HOUR_MS &&
      Math.floor(previous.time / HOUR_MS) === Math.floor(charge.time / HOUR_MS);
    if (isMergeable)
      compacted[compacted.length - 1] = { time: charge.time, weight: previous.weight + charge.weight };
    else compacted.push(charge);
  }
  return compacted;
}
