import fc from "fast-check";
import { WARNING_LEVELS, type Phenomenon, type WarningLevel, type WarningNotice } from "@/types/warnings";
import { mergeNotices } from "./mergeNotices";
import { isNotificationDue, listLevelWindows, mergeNotifiedWindows } from "./notifiedWindows";
import { getPeakPeriod, listActiveWarnings } from "./periods";

function buildNotice(
  level: WarningLevel,
  start: number,
  end: number,
  phenomenon: Phenomenon = "rain",
): WarningNotice {
  return { level, start, end, phenomenon, issuedAt: 0, description: null };
}

const buildWarnings = (...notices: WarningNotice[]) => mergeNotices(notices, [], () => "new");

const noticesArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...WARNING_LEVELS), fc.nat(48), fc.integer({ min: 1, max: 12 }))
    .map(([level, start, duration]) => buildNotice(level, start, start + duration)),
);

describe("mergeNotices", () => {
  test("gives each hour the highest level of the overlapping notices", () => {
    const [warning] = buildWarnings(buildNotice("yellow", 12, 30), buildNotice("orange", 17, 24));

    expect(warning.periods).toEqual([
      { level: "yellow", start: 12, end: 17 },
      { level: "orange", start: 17, end: 24 },
      { level: "yellow", start: 24, end: 30 },
    ]);
  });

  test("joins notices that touch at midnight", () => {
    expect(buildWarnings(buildNotice("yellow", 24, 30), buildNotice("yellow", 18, 24))).toMatchObject([
      { periods: [{ start: 18, end: 30 }] },
    ]);
  });

  test("keeps notices with a gap apart", () => {
    expect(buildWarnings(buildNotice("yellow", 6, 12), buildNotice("yellow", 13, 18))).toHaveLength(2);
  });

  test("keeps different phenomena apart", () => {
    expect(
      buildWarnings(buildNotice("yellow", 6, 12, "rain"), buildNotice("yellow", 6, 12, "wind")),
    ).toHaveLength(2);
  });

  test("passes the id of a warning that splits to its first part only", () => {
    const previous = mergeNotices([buildNotice("yellow", 0, 24)], [], () => "old");

    const warnings = mergeNotices(
      [buildNotice("yellow", 2, 6), buildNotice("red", 12, 30)],
      previous,
      () => "new",
    );

    expect(warnings.map(({ id }) => id)).toEqual(["old", "new"]);
  });
});

describe("listActiveWarnings", () => {
  test("drops a warning at its end", () => {
    expect(listActiveWarnings(buildWarnings(buildNotice("red", 6, 12)), 12)).toEqual([]);
  });

  test("lowers the level once the orange hours are over", () => {
    const [warning] = listActiveWarnings(
      buildWarnings(buildNotice("orange", 6, 12), buildNotice("yellow", 12, 18)),
      13,
    );

    expect(getPeakPeriod(warning).level).toBe("yellow");
  });

  test("lists the highest level first", () => {
    const warnings = buildWarnings(buildNotice("yellow", 1, 9, "rain"), buildNotice("red", 5, 9, "wind"));

    expect(listActiveWarnings(warnings, 0).map(({ phenomenon }) => phenomenon)).toEqual(["wind", "rain"]);
  });
});

describe("after a notification of orange rain from 10 to 16", () => {
  const notifiedWindows = listLevelWindows(buildWarnings(buildNotice("orange", 10, 16))[0], "66");

  test.each([
    ["a later start", false, [buildNotice("orange", 12, 16)]],
    ["an extension", false, [buildNotice("orange", 16, 22)]],
    ["a lower level", false, [buildNotice("yellow", 14, 20)]],
    ["a higher level", true, [buildNotice("red", 14, 16)]],
    ["a separate window", true, [buildNotice("yellow", 30, 36)]],
    ["a second orange peak", true, [buildNotice("yellow", 16, 40), buildNotice("orange", 34, 40)]],
    [
      "a second orange peak that is announced during the first",
      true,
      [buildNotice("orange", 10, 16), buildNotice("yellow", 16, 40), buildNotice("orange", 34, 40)],
    ],
    ["another phenomenon", true, [buildNotice("orange", 10, 16, "wind")]],
  ])("%s is due: %s", (_change, expected, notices) => {
    expect(isNotificationDue(buildWarnings(...notices)[0], "66", notifiedWindows)).toBe(expected);
  });
});

test("merging the same notified windows again changes nothing", () => {
  fc.assert(
    fc.property(noticesArbitrary, (notices) => {
      const windows = notices.flatMap((notice) => listLevelWindows(buildWarnings(notice)[0], "66"));
      const merged = mergeNotifiedWindows(windows);

      expect(mergeNotifiedWindows([...merged, ...windows])).toEqual(merged);
    }),
  );
});
