import { getDefaultUnits } from "@/domain/units";
import { LANGUAGES, settingsSchema, type DeviceAdapter, type DeviceLocale, type Settings } from "@/types";
import { defineTable, type Store } from "../storage";

const DEFAULT_ANOMALY_THRESHOLD_C = 6;

export const settingsTable = defineTable({ name: "settings", category: "user", schema: settingsSchema });

export interface SettingsService {
  /** Returns the stored settings, or the device's defaults before the first change. */
  getSettings(): Promise<Settings>;
  updateSettings(patch: Partial<Settings> | ((settings: Settings) => Partial<Settings>)): Promise<void>;
}

export function getDefaultSettings(locale: DeviceLocale): Settings {
  const supportedLanguages = locale.languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return {
    language: supportedLanguages[0] ?? "en",
    ...getDefaultUnits(locale),
    textScale: 1,
    anomalyAlertsOn: false,
    anomalyThresholdC: DEFAULT_ANOMALY_THRESHOLD_C,
    recordAlertsOn: false,
    warningAlertsOn: false,
    backgroundDownloadOn: true,
    comfortOffsetC: 0,
    currentLocationOn: false,
    isOnboardingComplete: false,
  };
}

export function createSettingsService(store: Store, device: DeviceAdapter): SettingsService {
  const settingsRef = settingsTable.getRef();
  return {
    getSettings: async () => (await store.read(settingsRef)) ?? getDefaultSettings(device.getLocale()),
    updateSettings: (patch) =>
      store.update(settingsRef, (stored) => {
        const settings = stored ?? getDefaultSettings(device.getLocale());
        return settingsSchema.parse({
          ...settings,
          ...(typeof patch === "function" ? patch(settings) : patch),
        });
      }),
  };
}
