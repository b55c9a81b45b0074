import { findPeakHour } from "./rain";

test("the peak is the first hour with the greatest amount", () => {
  const hours = [0, 2, null, 2].map((precipMm, time) => ({ time, precipMm }));
  expect(findPeakHour(hours, "precipMm").time).toBe(1);
});

test("dry and missing hours have no peak", () => {
  expect(findPeakHour([{ precipMm: 0 }, { precipMm: null }], "precipMm")).toBeNull();
});
