import type { Clock, Instant } from "@/types";
import { yieldToEventLoop } from "@/utils";

export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advanceTime(durationMs: number): void;
}

/** A clock that stands still. `sleep` returns at once and moves it to the time of waking. */
export function createFakeClock(isoTime: string): FakeClock {
  let time: Instant = Date.parse(isoTime);
  return {
    now: () => time,
    setTime: (nextIsoTime) => void (time = Date.parse(nextIsoTime)),
    advanceTime: (durationMs) => void (time += durationMs),
    async sleep(durationMs) {
      const wakeTime = time + durationMs;
      await yieldToEventLoop();
      time = Math.max(time, wakeTime);
    },
  };
}
