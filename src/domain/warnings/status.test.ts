import type { WarningReport } from "@/types/warnings";
import { HOUR_MS } from "@/utils";
import { getWarningStatus } from "./status";

type Input = Parameters<typeof getWarningStatus>[0];

const keyState = { status: "valid" as const, testedAt: 0, unsubscribedFeatures: [] };
const report: WarningReport = {
  provider: "france",
  checkedAt: 0,
  zone: { code: "75", name: "Paris" },
  warnings: [],
};

test.each<[string, string, Partial<Input>]>([
  ["a recent report", "checked", {}],
  ["no report yet", "checking", { report: null }],
  ["a report from an hour ago", "checking", { now: HOUR_MS }],
  ["a failed refresh", "failed", { hasRefreshFailed: true }],
  ["an unreadable key", "failed", { keyState: { status: "unreadable" } }],
  ["no key", "missing", { keyState: { status: "missing" } }],
  ["a rejected key", "rejected", { keyState: { ...keyState, status: "rejected" }, hasRefreshFailed: true }],
  [
    "a key without warnings",
    "unsubscribed",
    { keyState: { ...keyState, unsubscribedFeatures: ["warnings"] } },
  ],
  ["a key without stations", "checked", { keyState: { ...keyState, unsubscribedFeatures: ["stations"] } }],
  ["a French site without a zone", "needsDepartment", { report: { ...report, zone: null } }],
  ["a Spanish site without a zone", "notCovered", { report: { ...report, provider: "spain", zone: null } }],
])("%s gives the status %s", (_situation, expected, input) => {
  expect(getWarningStatus({ keyState, report, hasRefreshFailed: false, now: 0, ...input })).toBe(expected);
});
