import fc from "fast-check";
import { addDays } from "@/utils";
import {
  buildReanalysisDay,
  buildSnapshot,
  buildStationDay,
  SEVILLA_AIRPORT,
} from "../../../tests/support/trackRecord";
import { observationTable, referenceStationTable, snapshotTable } from "./tables";

test("merging the same snapshots again changes nothing", () => {
  const rows = fc.array(
    fc
      .record({ dayIndex: fc.nat(3), leadDays: fc.nat(2), isBackfilled: fc.boolean(), tMax: fc.nat(30) })
      .map(({ dayIndex, ...row }) => buildSnapshot(addDays("2027-01-01", dayIndex), row)),
  );

  fc.assert(
    fc.property(rows, rows, (stored, imported) => {
      const merged = snapshotTable.merge(stored, imported);

      expect(snapshotTable.merge(merged, imported)).toBe(merged);
    }),
    { seed: 1 },
  );
});

test("an imported saved snapshot replaces a backfilled one", () => {
  const saved = buildSnapshot("2027-01-01", { tMax: 20 });

  expect(snapshotTable.merge([buildSnapshot("2027-01-01", { isBackfilled: true })], [saved])).toEqual([
    saved,
  ]);
});

test("a date keeps one observation per source", () => {
  const merged = observationTable.merge([buildStationDay("2027-01-01")], [buildReanalysisDay("2027-01-01")]);

  expect(merged.map((row) => row.source)).toEqual(["reanalysis", "station"]);
});

test("the station that was chosen first stays the reference", () => {
  const earlier = { ...SEVILLA_AIRPORT, chosenAt: 1 };
  const later = { ...SEVILLA_AIRPORT, id: "LEMO", chosenAt: 2 };

  expect(referenceStationTable.merge?.(later, earlier)).toBe(earlier);
  expect(referenceStationTable.merge?.(earlier, later)).toBe(earlier);
});
