import { roundTo } from "@/utils";
import type { Localization, Phrase } from "./createLocalization";

/** Uses decimal units, as the phone's own storage settings do. Any size above zero is at least one kilobyte. */
export function describeByteCount(byteCount: number, { t, display }: Localization): Phrase {
  const kilobytes = Math.ceil(byteCount / 1000);
  const unit = kilobytes < 1000 ? "kilobytes" : "megabytes";
  const count = unit === "kilobytes" ? kilobytes : roundTo(kilobytes / 1000, 1);
  const value = display.formatNumber(count, { decimalCount: Number.isInteger(count) ? 0 : 1 });
  return {
    text: t(`settings.size.${unit}.display`, { value }),
    spoken: t(`settings.size.${unit}.spoken`, { value, count }),
  };
}
