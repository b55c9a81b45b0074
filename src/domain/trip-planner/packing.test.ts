import { buildPackingList } from "./packing";

function buildWeekNormal(values) {
  return {
    week: 1,
    tMin: 19,
    tMax: 23,
    precipMm: 0,
    wetDayPercent: 0,
    tMaxRange: null,
    tMinRange: null,
    ...values,
  };
}

test("cool nights and hot afternoons need clothes for both", () => {
  expect(buildPackingList(buildWeekNormal({ tMin: 10, tMax: 28 }), 0)).toEqual({
    garments: ["warmJacket", "jumper", "trousers", "tShirt", "shorts", "lightShoes"],
    needsLayers: true,
  });
});

test("a user who feels the cold packs a jacket for 19 °C", () => {
  const normal = buildWeekNormal({ tMin: 19 });

  expect(buildPackingList(normal, 0).garments).not.toContain("lightJacket");
  expect(buildPackingList(normal, 2).garments).toContain("lightJacket");
});

test.each([
  [7, false],
  [8, true],
])("at %i percent of wet days, packing an umbrella is %s", (wetDayPercent, isExpected) => {
  expect(buildPackingList(buildWeekNormal({ wetDayPercent }), 0).garments.includes("umbrella")).toBe(
    isExpected,
  );
});

test("a wet week below freezing needs boots instead of an umbrella", () => {
  const { garments } = buildPackingList(buildWeekNormal({ tMin: -9, tMax: -2, wetDayPercent: 40 }), 0);

  expect(garments).toEqual(["winterCoat", "jumper", "scarf", "beanie", "boots"]);
});

test("a week without temperatures has no packing list", () => {
  expect(buildPackingList(buildWeekNormal({ tMin: null, tMax: null }), 0)).toBeNull();
});
