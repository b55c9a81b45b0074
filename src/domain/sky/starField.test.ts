import { least } from "d3-array";
import { computeBodies } from "./bodies";
import catalogue from "./starCatalogue.generated.json";
import { computeStarField, projectPosition } from "./starField";

test("the eastern horizon is projected to the left edge", () => {
  expect(projectPosition({ altitudeDeg: 0, azimuthDeg: 90 })).toEqual({
    x: expect.closeTo(-1),
    y: expect.closeTo(0),
  });
});

test("the northern horizon is projected to the top edge", () => {
  expect(projectPosition({ altitudeDeg: 0, azimuthDeg: 0 })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-1),
  });
});

test("the brightest star of the field is drawn at the position of Sirius", () => {
  const sydney = { lat: -33.87, lon: 151.21 };
  const time = Date.parse("2027-03-20T11:00Z");
  const expected = projectPosition(computeBodies(sydney, time, ["sirius"])[0]);

  const brightest = least(computeStarField(sydney, time).stars, (a, b) => a.magnitude - b.magnitude);

  expect(brightest?.point).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
});

test("the star catalogue takes at most 120 KB", () => {
  expect(JSON.stringify(catalogue).length).toBeLessThanOrEqual(120_000);
});
