import { SearchRiseSet } from "astronomy-engine";
import fc from "fast-check";
import { DAY_MS, getLocalDate, MINUTE_MS } from "@/utils";
import { computeBodies, type BodyId } from "./bodies";
import { createObserver, SEARCH_DIRECTIONS } from "./horizon";
import { findNextCrossingTime, listBodyCrossings, listNextCrossings } from "./riseAndSet";
import { ENGINE_BODIES, PLANET_IDS } from "./solarSystem";

const SEVILLA = { lat: 37.39, lon: -5.99 };
const TROMSO = { lat: 69.65, lon: 18.96 };

function listCrossingsAt(bodyId: BodyId, coordinates: typeof SEVILLA, isoTime: string) {
  const [body] = computeBodies(coordinates, Date.parse(isoTime), [bodyId]);
  return listNextCrossings(body, coordinates, Date.parse(isoTime));
}

const searchCrossingTime: typeof findNextCrossingTime = (bodyId, direction, coordinates, time) =>
  SearchRiseSet(
    ENGINE_BODIES[bodyId],
    createObserver(coordinates),
    SEARCH_DIRECTIONS[direction],
    new Date(time),
    370,
  )!.date.getTime();

test("in Tromsø's polar night the Sun's only crossing is the sunrise of 15 January", () => {
  const crossings = listCrossingsAt("sun", TROMSO, "2027-01-09T11:00Z");

  expect(crossings.map(({ direction, time }) => [direction, getLocalDate(time, "Europe/Oslo")])).toEqual([
    ["rise", "2027-01-15"],
  ]);
});

test("in Tromsø's midnight sun the Sun's only crossing is a sunset in late July", () => {
  const crossings = listCrossingsAt("sun", TROMSO, "2027-06-21T22:00Z");

  expect(crossings.map(({ direction }) => direction)).toEqual(["set"]);
  expect(getLocalDate(crossings[0].time, "Europe/Oslo")).toMatch(/^2027-07-2/);
});

test("the Sun of 21 June sets in Reykjavík at 00:04 on the 22nd", () => {
  const [sunset] = listCrossingsAt("sun", { lat: 64.15, lon: -21.94 }, "2027-06-21T12:00Z");

  expect(sunset.direction).toBe("set");
  expect(Math.abs(sunset.time - Date.parse("2027-06-22T00:04Z"))).toBeLessThan(MINUTE_MS);
});

test("at the South Pole the next sunrise after April is in September", () => {
  const sunrise = findNextCrossingTime("sun", "rise", { lat: -90, lon: 0 }, Date.parse("2027-04-01"));

  expect(getLocalDate(sunrise!, "UTC")).toBe("2027-09-21");
});

test.each([
  ["rise", "2027-10-30"],
  ["set", "2027-04-25"],
] as const)(
  "in Longyearbyen the Sun's next %s after %s is within 5 minutes of astronomy-engine's",
  (direction, date) => {
    const query = ["sun", direction, { lat: 78.22, lon: 15.63 }, Date.parse(date)] as const;

    expect(Math.abs(findNextCrossingTime(...query)! - searchCrossingTime(...query)!)).toBeLessThan(
      5 * MINUTE_MS,
    );
  },
);

test("interpolated rises and sets are within a minute of astronomy-engine's search", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("sun" as const, "moon" as const, ...PLANET_IDS),
      fc.record({ lat: fc.integer({ min: -58, max: 58 }), lon: fc.integer({ min: -180, max: 180 }) }),
      fc.integer({ min: Date.parse("2027-01-01"), max: Date.parse("2040-01-01") }),
      (bodyId, coordinates, start) => {
        const [crossing] = listBodyCrossings(bodyId, coordinates, { start, end: start + DAY_MS });
        const expectedTime = searchCrossingTime(bodyId, crossing.direction, coordinates, start);
        expect(Math.abs(crossing.time - expectedTime!)).toBeLessThan(MINUTE_MS);
      },
    ),
  );
});

test("a star that is up sets on the western horizon and then rises on the eastern one", () => {
  const crossings = listCrossingsAt("sirius", SEVILLA, "2027-01-09T22:30Z");
  const [atSet, atRise] = crossings.flatMap(({ time }) => computeBodies(SEVILLA, time, ["sirius"]));

  expect(crossings.map(({ direction }) => direction)).toEqual(["set", "rise"]);
  expect(atSet).toMatchObject({ altitudeDeg: expect.closeTo(0, 1), azimuthDeg: expect.closeTo(249, 0) });
  expect(atRise).toMatchObject({ altitudeDeg: expect.closeTo(0, 1), azimuthDeg: expect.closeTo(111, 0) });
});

test.each(["polaris", "crux"] as const)("%s never crosses the horizon of Sevilla", (bodyId) => {
  expect(listCrossingsAt(bodyId, SEVILLA, "2027-01-09T22:30Z")).toEqual([]);
});
