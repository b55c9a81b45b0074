import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import type { DeviceAdapter } from "@/types";

export const device: DeviceAdapter = {
  appVersion: Constants.expoConfig?.version ?? "0.0.0",
  getLocale() {
    const locales = getLocales();
    const { regionCode, temperatureUnit, measurementSystem } = locales[0];
    const { uses24hourClock, timeZone } = getCalendars()[0];
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode,
      temperatureUnit,
      measurementSystem,
      uses24HourClock: uses24hourClock ?? true,
      timezone: timeZone,
    };
  },
};
