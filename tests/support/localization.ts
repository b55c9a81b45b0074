import { createLocalization, type Localization } from "@/i18n";
import type { DeviceLocale, Language, Units } from "@/types";

/** Returns English with metric units and a 24-hour clock, with the given overrides. */
export function buildLocalization(
  settings: Partial<Units & { language: Language }> = {},
  locale: Partial<DeviceLocale> = {},
): Localization {
  return createLocalization(
    { language: "en", tempUnit: "C", windUnit: "kmh", rainUnit: "mm", pressureUnit: "hPa", ...settings },
    { uses24HourClock: true, regionCode: "IE", ...locale },
  );
}
