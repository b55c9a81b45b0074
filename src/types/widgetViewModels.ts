import type { Instant } from "./common";

export type WidgetColor = `#${string}`;

export interface WidgetHeader {
  title: string;
  caption: string;
  /** Replaces the palette's secondary text colour. */
  captionColor?: WidgetColor;
  /** The text that holds the place name, and so is the one to shorten. */
  truncatedText: "title" | "caption";
}

/** A low and a high. `start` and `end` are their positions on a bar, from 0 to 1. */
export interface TemperatureRange {
  label: string;
  low: string;
  high: string;
  start: number;
  end: number;
  color: WidgetColor;
}

export interface TodayVsNormalContent {
  type: "todayVsNormal";
  temperature: string;
  /** A file name in assets/weather, without its extension. */
  iconName: string;
  headline: string;
  highAndLow: string;
  ranges: TemperatureRange[];
}

export interface HourLabel {
  hourIndex: number;
  text: string;
}

/** A level is a height in the plot, from 0 to 1. Both arrays have one level per hour of the local date. */
export interface TodayCurveContent {
  type: "todayCurve";
  temperatureLevels: number[];
  rainLevels: number[];
  currentHourIndex: number;
  temperatureLabels: HourLabel[];
  timeLabels: HourLabel[];
}

export interface NextDaysContent {
  type: "nextDays";
  days: { name: string; iconName: string; high: string; low: string }[];
}

export interface WidgetStatistic {
  label: string;
  value: string;
  color: WidgetColor;
}

/** Both coordinates run from 0 to 1, from the bottom left. */
export interface PlotPoint {
  x: number;
  y: number;
}

export interface YearVsNormalContent {
  type: "yearVsNormal";
  statistics: WidgetStatistic[];
  rainPoints: PlotPoint[];
  normalRainPoints: PlotPoint[];
}

export interface OnThisDayContent {
  type: "onThisDay";
  records: (WidgetStatistic & { year: string })[];
}

export interface MessageContent {
  type: "message";
  state: "choosePlace" | "downloading" | "noData";
  title: string;
  detail: string;
  /** The downloaded share of the history, from 0 to 1. */
  progress?: number;
}

export type WidgetContent =
  | TodayVsNormalContent
  | TodayCurveContent
  | NextDaysContent
  | YearVsNormalContent
  | OnThisDayContent
  | MessageContent;

/** The texts of iOS's rectangular, inline and circular lock-screen families. */
export interface LockScreenContent {
  title: string;
  lines: string[];
  inlineText?: string;
  gauge?: { text: string; caption?: string; fraction: number };
}

/** Everything that a layout draws: translated, in the user's units, and plain JSON. */
export interface WidgetViewModel<Content extends WidgetContent = WidgetContent> {
  deepLink: string;
  spokenLabel: string;
  palette: { backgroundTop: WidgetColor; backgroundBottom: WidgetColor; secondaryText: WidgetColor };
  /** Null while the widget has no place. */
  headers: { small: WidgetHeader; medium: WidgetHeader } | null;
  content: Content;
  lockScreen: LockScreenContent;
  /** The data source. Null when the widget shows no data. */
  credit: string | null;
}

/** `viewModel` is shown from `time` until the next entry. */
export interface WidgetTimelineEntry {
  time: Instant;
  viewModel: WidgetViewModel;
}
