import { computeRequestWeight } from "./createOpenMeteoClient";

test.each([
  ["three variables for 87 years", { latitude: 1, daily: "a,b,c" }, 31_777, 681],
  ["a grid of three points", { latitude: "1,2,3", hourly: "a,b" }, 1, 3],
  [
    "ten variables from seven models",
    { latitude: 1, daily: "a,b,c,d,e,f,g,h,i,j", models: "1,2,3,4,5,6,7" },
    8,
    7,
  ],
])("%s has the provider's weight", (_, params, dayCount, expectedWeight) => {
  expect(computeRequestWeight(params, dayCount)).toBeCloseTo(expectedWeight, 0);
});
