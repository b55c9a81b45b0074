import type { SkyState } from "@/types";
import type { Translate } from "./translate";

export function describeSkyState(skyState: SkyState | null, isDay: boolean, t: Translate): string {
  if (skyState === "clear" && isDay) return t("common.sky.sunny");
  return t(`common.sky.${skyState ?? "unknown"}`);
}
