import type { WidgetKind } from "@/types/widgets";
import type { WidgetViewModel } from "@/types/widgetViewModels";
import type { WidgetData } from "../loadWidgetData";
import { buildChoosePlace, buildNoData } from "./buildMessages";
import { buildNextDays } from "./buildNextDays";
import { buildOnThisDay } from "./buildOnThisDay";
import { buildTodayCurve } from "./buildTodayCurve";
import { buildTodayVsNormal } from "./buildTodayVsNormal";
import { buildYearVsNormal } from "./buildYearVsNormal";
import type { ViewModelContext } from "./sharedParts";

/** A builder returns null when the stored data does not cover `now`. */
const BUILDERS: Record<WidgetKind, (context: ViewModelContext) => WidgetViewModel | null> = {
  todayVsNormal: buildTodayVsNormal,
  todayCurve: buildTodayCurve,
  nextDays: buildNextDays,
  yearVsNormal: buildYearVsNormal,
  onThisDay: buildOnThisDay,
};

export interface ViewModelRequest extends Omit<ViewModelContext, "data"> {
  /** Null for a widget without a place. */
  data: WidgetData | null;
}

export function buildViewModel({ data, ...request }: ViewModelRequest): WidgetViewModel {
  if (!data) return buildChoosePlace(request.localization);
  const context = { ...request, data };
  return BUILDERS[request.kind](context) ?? buildNoData(context);
}
