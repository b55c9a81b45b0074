import { useNow } from "@/contexts";
import { findKeyProblem, type KeyProblem } from "@/domain/api-keys";
import { chooseObservation } from "@/domain/stations";
import { findNationalProvider } from "@/domain/warnings";
import { getStationReportRef } from "@/services/stations";
import type { Site } from "@/types";
import type { StationObservation } from "@/types/stations";
import { isPresent } from "@/utils";
import { useApiKeyState } from "../api-keys";
import { useRecord } from "../useStoredQuery";

interface NearestObservationState {
  /** Undefined until a search has answered, and null when it found no station. */
  observation: StationObservation | null | undefined;
  /** Why the national stations are left out. */
  keyProblem: KeyProblem | null;
}

export function useNearestObservation(site: Site): NearestObservationState {
  const now = useNow();
  const keyState = useApiKeyState(findNationalProvider(site));
  const airportReport = useRecord(getStationReportRef(site.id, "airport"));
  const nationalReport = useRecord(getStationReportRef(site.id, "national"));
  if (!keyState || nationalReport === undefined) return { observation: undefined, keyProblem: null };

  const keyProblem = findKeyProblem(keyState, "stations");
  const reports = keyProblem ? [airportReport] : [airportReport, nationalReport];
  const observation = chooseObservation(
    reports.map((report) => report?.observation).filter(isPresent),
    site,
    now,
  );
  return { observation: observation ?? (airportReport ? null : undefined), keyProblem };
}
