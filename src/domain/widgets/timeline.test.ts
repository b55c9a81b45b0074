import fc from "fast-check";
import { WIDGET_KINDS } from "@/types/widgets";
import { getLocalDate, HOUR_MS } from "@/utils";
import { planTimeline } from "./timeline";

function listIsoTimes(request) {
  const { entryTimes } = planTimeline({ kind: "todayVsNormal", timezone: "Europe/Madrid", ...request });
  return entryTimes.map((time) => new Date(time).toISOString().slice(0, 16));
}

test("a forecast widget has an entry for now and then one on each hour", () => {
  expect(listIsoTimes({ now: Date.parse("2027-01-09T13:20Z") }).slice(0, 3)).toEqual([
    "2027-01-09T13:20",
    "2027-01-09T14:00",
    "2027-01-09T15:00",
  ]);
});

test("the hours are those of the place, also where its offset is not whole", () => {
  expect(listIsoTimes({ now: Date.parse("2027-01-09T13:20Z"), timezone: "Asia/Kathmandu" })[1]).toBe(
    "2027-01-09T14:15",
  );
});

test("an entry starts when the forecast becomes 3 hours old", () => {
  const times = listIsoTimes({
    now: Date.parse("2027-01-09T13:20Z"),
    fetchedAt: Date.parse("2027-01-09T13:07Z"),
  });

  expect(times).toContain("2027-01-09T16:07");
});

test("a climate widget has entries only at local midnight, also across a DST change", () => {
  expect(listIsoTimes({ kind: "onThisDay", now: Date.parse("2027-03-27T12:00Z") }).slice(1, 3)).toEqual([
    "2027-03-27T23:00",
    "2027-03-28T22:00",
  ]);
});

test("no entry lasts past a local midnight", () => {
  const requestArbitrary = fc.record({
    kind: fc.constantFrom(...WIDGET_KINDS),
    timezone: fc.constantFrom("Europe/Madrid", "America/Santiago", "Asia/Kathmandu", "Pacific/Auckland"),
    now: fc.nat(365 * 24).map((hourCount) => Date.parse("2027-01-01T00:20Z") + hourCount * HOUR_MS),
  });

  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const { entryTimes, expiresAt } = planTimeline(request);
      const endTimes = [...entryTimes.slice(1), expiresAt];

      expect(endTimes.map((time) => getLocalDate(time - 1, request.timezone))).toEqual(
        entryTimes.map((time) => getLocalDate(time, request.timezone)),
      );
    }),
  );
});
