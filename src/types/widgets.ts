import { z } from "zod";

export const WIDGET_KINDS = ["todayVsNormal", "todayCurve", "nextDays", "yearVsNormal", "onThisDay"] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

export const widgetConfigSchema = z.object({
  /** Android's id of one widget, or the id of a slot on iOS. Unique within `kind`. */
  widgetId: z.string(),
  kind: z.enum(WIDGET_KINDS),
  placeId: z.string(),
});

/** The link between a widget and its place. */
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

export interface WidgetInstance extends Omit<WidgetConfig, "placeId"> {
  /** Set on iOS, which tells an app nothing about its widgets except the numbered slot that each one shows. */
  slotNumber?: number;
}
