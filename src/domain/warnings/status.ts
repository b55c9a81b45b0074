import type { Instant } from "@/types";
import type { ApiKeyState } from "@/types/apiKeys";
import type { WarningReport } from "@/types/warnings";
import { MINUTE_MS } from "@/utils";
import { findKeyProblem, type KeyProblem } from "../api-keys";

/** An older report, such as the one stored when the app opens, cannot say that there is no warning. */
const ALL_CLEAR_MAX_AGE_MS = 20 * MINUTE_MS;

/** Only `checked` means that the list of warnings is complete. */
export type WarningStatus = KeyProblem | "checked" | "checking" | "failed" | "needsDepartment" | "notCovered";

interface StatusInput {
  keyState: ApiKeyState;
  report: WarningReport | null;
  hasRefreshFailed: boolean;
  now: Instant;
}

/** Returns the status of a site in Spain or France. */
export function getWarningStatus({ keyState, report, hasRefreshFailed, now }: StatusInput): WarningStatus {
  const keyProblem = findKeyProblem(keyState, "warnings");
  if (keyProblem) return keyProblem;
  if (hasRefreshFailed || keyState.status === "unreadable") return "failed";
  if (!report || Math.abs(now - report.checkedAt) > ALL_CLEAR_MAX_AGE_MS) return "checking";
  if (report.zone) return "checked";
  return report.provider === "france" ? "needsDepartment" : "notCovered";
}
