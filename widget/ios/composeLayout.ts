import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import { colors } from "@/theme";
import type { WidgetKind } from "@/types/widgets";
import { createParts } from "./createParts";
import { HomeScreen } from "./HomeScreen";
import { LockScreen } from "./LockScreen";
import { Message } from "./Message";
import { NextDays } from "./NextDays";
import { OnThisDay } from "./OnThisDay";
import { renderWidget } from "./renderWidget";
import { TodayCurve } from "./TodayCurve";
import { TodayVsNormal } from "./TodayVsNormal";
import type { SlotConfiguration, SlotProps } from "./types";
import { YearVsNormal } from "./YearVsNormal";

const CONTENT_LAYOUTS = {
  todayVsNormal: TodayVsNormal,
  todayCurve: TodayCurve,
  nextDays: NextDays,
  yearVsNormal: YearVsNormal,
  onThisDay: OnThisDay,
};

type Layout = (props: SlotProps, environment: WidgetEnvironment<SlotConfiguration>) => ReactElement;

/**
 * Babel replaces a function that has the "widget" directive with its source text, which the widget extension
 * evaluates with only the exports of @expo/ui in scope. Such functions cannot import each other, so their
 * texts are joined here, and each receives the others as arguments.
 */
export function composeLayout(kind: WidgetKind): Layout {
  const source = `function (props, environment) {
    return (${renderWidget})(props, environment, {
      parts: (${createParts})(${JSON.stringify(colors)}),
      HomeScreen: ${HomeScreen},
      LockScreen: ${LockScreen},
      Message: ${Message},
      Content: ${CONTENT_LAYOUTS[kind]},
    });
  }`;
  // `createWidget` is typed for the function as written, and receives text at run time.
  return source as unknown as Layout;
}
