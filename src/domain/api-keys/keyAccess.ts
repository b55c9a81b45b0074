import type { ApiKeyFeature, ApiKeyState } from "@/types/apiKeys";

export type KeyProblem = "missing" | "rejected" | "unsubscribed";

/** Returns what the user must fix before `feature` can load. An unreadable key is a failure, not a problem of the key. */
export function findKeyProblem(state: ApiKeyState, feature: ApiKeyFeature): KeyProblem | null {
  if (state.status === "unreadable") return null;
  if (state.status === "missing" || state.status === "rejected") return state.status;
  return state.unsubscribedFeatures.includes(feature) ? "unsubscribed" : null;
}
