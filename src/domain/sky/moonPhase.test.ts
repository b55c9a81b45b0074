import { getUtcDate } from "@/utils";
import { computeMoonPhase, listNextNewAndFullMoon } from "./moonPhase";

const MADRID = { lat: 40.42, lon: -3.7 };
const BUENOS_AIRES = { lat: -34.61, lon: -58.38 };

test.each([
  ["right", MADRID],
  ["left", BUENOS_AIRES],
])("the first quarter is lit on the %s at %j", (litSide, coordinates) => {
  expect(computeMoonPhase(coordinates, Date.parse("2027-01-15T20:35Z"))).toMatchObject({
    name: "firstQuarter",
    illuminatedFraction: expect.closeTo(0.5),
    litSide,
  });
});

test("a waning Moon is lit on the left in Madrid", () => {
  expect(computeMoonPhase(MADRID, Date.parse("2027-01-29")).litSide).toBe("left");
});

test.each([
  ["2027-01-07T15:00Z", "new"],
  ["2027-01-09T13:20Z", "waxingCrescent"],
  ["2027-01-19T00:00Z", "waxingGibbous"],
  ["2027-01-22T22:00Z", "full"],
  ["2027-01-25T00:00Z", "waningGibbous"],
  ["2027-01-29T11:00Z", "lastQuarter"],
  ["2027-02-03T00:00Z", "waningCrescent"],
])("the phase at %s is %s", (isoTime, expectedName) => {
  expect(computeMoonPhase(MADRID, Date.parse(isoTime)).name).toBe(expectedName);
});

test("after 9 January the full moon of the 22nd comes before the new moon of 6 February", () => {
  expect(listNextNewAndFullMoon(Date.parse("2027-01-09")).map(getUtcDate)).toEqual([
    "2027-01-22",
    "2027-02-06",
  ]);
});
