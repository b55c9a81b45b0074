import { buildForecast } from "../../../tests/support/buildForecast";
import { listFourDayHours, listSurroundingHours, listTurningPoints } from "./hourlySeries";

test.each(["14:00", "14:59"])("at %s the chart runs from 14:00 yesterday to 14:00 tomorrow", (time) => {
  const hours = listSurroundingHours(buildForecast(), Date.parse(`2027-01-09T${time}+01:00`));
  expect([hours[0].time, hours.at(-1).time]).toEqual([
    Date.parse("2027-01-08T14:00+01:00"),
    Date.parse("2027-01-10T14:00+01:00"),
  ]);
});

test.each([
  ["2027-01-08", "2027-01-09", 96],
  ["2027-03-27", "2027-03-28", 95],
  ["2027-10-30", "2027-10-31", 97],
])("four days from %s in Madrid, seen on %s, have %d hours", (startDate, today, expectedCount) => {
  expect(listFourDayHours(buildForecast({ startDate }), Date.parse(`${today}T12:00Z`))).toHaveLength(
    expectedCount,
  );
});

describe("listTurningPoints", () => {
  function listPoints(temperaturesC) {
    return listTurningPoints(temperaturesC.map((tempC) => ({ tempC })));
  }

  test("ignores a small dip beside the day's extremes", () => {
    expect(listPoints([5, 3, 8, 7, 12, 10])).toEqual([
      { index: 1, tempC: 3, kind: "low" },
      { index: 4, tempC: 12, kind: "high" },
    ]);
  });

  test("does not treat a missing hour as 0", () => {
    expect(listPoints([10, null, 12]).map(({ tempC }) => tempC)).toEqual([10, 12]);
  });

  test("finds none in a flat series", () => {
    expect(listPoints([7, 7, 7])).toEqual([]);
  });
});
