import type { ReactNode } from "react";
import { findNationalProvider } from "@/domain/warnings";
import { useApiKeyState } from "@/hooks/api-keys";
import type { Place } from "@/types";
import { KeyProblemRow } from "./KeyProblemRow";

interface WarningKeyPromptProps {
  place: Place;
}

/** Offers warnings to a user without a key. It can stay for ever, so Today shows it below the weather. */
export function WarningKeyPrompt({ place }: WarningKeyPromptProps): ReactNode {
  const provider = findNationalProvider(place.site);
  const keyState = useApiKeyState(provider);
  if (!provider || keyState?.status !== "missing") return null;
  return <KeyProblemRow provider={provider} problem="missing" />;
}
