import type { Settings } from "@/types";

export function isAnyAlertOn({ anomalyAlertsOn, recordAlertsOn, warningAlertsOn }: Settings): boolean {
  return anomalyAlertsOn || recordAlertsOn || warningAlertsOn;
}

/** Takes the imported settings, without undoing the onboarding that the user has done on this device. */
export function restoreSettings(stored: Settings, imported: Settings): Settings {
  return {
    ...imported,
    currentLocationOn: stored.currentLocationOn || imported.currentLocationOn,
    isOnboardingComplete: stored.isOnboardingComplete || imported.isOnboardingComplete,
  };
}
