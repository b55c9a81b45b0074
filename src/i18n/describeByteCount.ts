import { roundTo } from "@/utils";
import type { Localization, Phrase } from "./createLocalization";

/** Any size above zero is at least one kilobyte. */
export function roundUpToKilobyte(byteCount: number): number {
  return Math.ceil(byteCount / 1000) * 1000;
}

/** Uses decimal units, as the phone's own storage settings do. */
export function describeByteCount(byteCount: number, { t, display }: Localization): Phrase {
  const kilobytes = roundUpToKilobyte(byteCount) / 1000;
  const unit = kilobytes < 1000 ? "kilobytes" : "megabytes";
  const count = unit === "kilobytes" ? kilobytes : roundTo(kilobytes / 1000, 1);
  const value = display.formatNumber(count, { decimalCount: Number.isInteger(count) ? 0 : 1 });
  return {
    text: t(`settings.size.${unit}.display`, { value }),
    spoken: t(`settings.size.${unit}.spoken`, { value, count }),
  };
}
