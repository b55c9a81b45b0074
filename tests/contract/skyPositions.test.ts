import { csvParse } from "d3-dsv";
import { computeBodies, computeTurnDeg, type BodyId } from "@/domain/sky";
import { readSampleBytes } from "./samples";

const rows = csvParse(readSampleBytes("sky/expected-positions.csv").toString());

test.each(rows)("$body from $location at $time is within 0.1° of the reference", (row) => {
  const coordinates = { lat: Number(row.latitude), lon: Number(row.longitude) };

  const [body] = computeBodies(coordinates, Date.parse(row.time), [row.body.toLowerCase() as BodyId]);

  expect(Math.abs(body.altitudeDeg - Number(row.altitudeDegrees))).toBeLessThanOrEqual(0.1);
  expect(Math.abs(computeTurnDeg(body.azimuthDeg, Number(row.azimuthDegrees)))).toBeLessThanOrEqual(0.1);
});
