import fc from "fast-check";
import { listGarmentsForRange, selectOutfit } from "./outfit";

function getBand(feelsLikeC, comfortOffsetC) {
  return selectOutfit({ minC: feelsLikeC, maxC: feelsLikeC }, comfortOffsetC).band;
}

test.each([
  [4.9, "cold"],
  [5, "cool"],
  [11.9, "cool"],
  [12, "mild"],
  [17.9, "mild"],
  [18, "warm"],
  [24, "warm"],
  [24.1, "hot"],
])("%d °C is in the %s band", (feelsLikeC, expectedBand) => {
  expect(getBand(feelsLikeC, 0)).toBe(expectedBand);
});

test("a positive comfort offset lowers the effective temperature", () => {
  expect([getBand(18.2, 0), getBand(18.2, 0.5)]).toEqual(["warm", "mild"]);
});

test("raising the comfort offset never gives lighter clothes", () => {
  const bands = ["cold", "cool", "mild", "warm", "hot"];
  fc.assert(
    fc.property(
      fc.integer({ min: -100, max: 350 }),
      fc.integer({ min: -8, max: 7 }),
      (tenthsC, stepCount) => {
        const before = bands.indexOf(getBand(tenthsC / 10, stepCount / 2));
        const after = bands.indexOf(getBand(tenthsC / 10, stepCount / 2 + 0.5));
        expect(after).toBeLessThanOrEqual(before);
      },
    ),
  );
});

test("a range across two bands dresses for the colder one, in layers", () => {
  expect(selectOutfit({ minC: 10, maxC: 13 }, 0)).toMatchObject({ band: "cool", needsLayers: true });
});

test("a range within one band needs no layers", () => {
  expect(selectOutfit({ minC: 12, maxC: 17.9 }, 0).needsLayers).toBe(false);
});

test("a packing list covers both ends of the range without duplicates", () => {
  expect(listGarmentsForRange({ minC: 13, maxC: 22 }, 0)).toEqual([
    "lightJacket",
    "longSleeve",
    "trousers",
    "tShirt",
    "lightShoes",
  ]);
});
