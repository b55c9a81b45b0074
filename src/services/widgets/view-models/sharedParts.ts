import type { Localization } from "@/i18n";
import { colors } from "@/theme";
import type { Instant } from "@/types";
import type { WidgetKind } from "@/types/widgets";
import type { WidgetHeader, WidgetViewModel } from "@/types/widgetViewModels";
import { buildDeepLink, roundTo, type DeepLink } from "@/utils";
import type { WidgetData } from "../loadWidgetData";

const LINKED_SCREENS: Record<WidgetKind, DeepLink["screen"]> = {
  todayVsNormal: "Today",
  todayCurve: "Hourly",
  nextDays: "Days",
  yearVsNormal: "YearVsNormal",
  onThisDay: "Records",
};

export const CARD_PALETTE = {
  backgroundTop: colors.card,
  backgroundBottom: colors.card,
  secondaryText: colors.secondary,
};

export interface ViewModelContext {
  kind: WidgetKind;
  data: WidgetData;
  localization: Localization;
  now: Instant;
}

export function buildDefaults({
  kind,
  data,
  localization,
}: ViewModelContext): Pick<WidgetViewModel, "deepLink" | "palette" | "credit"> {
  return {
    deepLink: buildDeepLink({ screen: LINKED_SCREENS[kind], placeId: data.place.id }),
    palette: CARD_PALETTE,
    credit: localization.t("widgets.credit"),
  };
}

/** Builds the header of a climate widget, which names its period first and its place second. */
export function buildClimateHeader(title: string, { data }: ViewModelContext): WidgetHeader {
  return { title, caption: data.place.name, truncatedText: "caption" };
}

/** Shortens a plot coordinate, because iOS stores every timeline entry as text. */
export function roundCoordinate(value: number): number {
  return roundTo(value, 3);
}
