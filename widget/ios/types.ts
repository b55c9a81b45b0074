import type { ReactElement } from "react";
import type { colors } from "@/theme";
import type { MessageContent, WidgetContent, WidgetViewModel } from "@/types/widgetViewModels";

/**
 * The view model of each slot as JSON text. expo-widgets saves props in UserDefaults, which rejects `null`.
 * The props are empty while iOS shows a placeholder.
 */
export type SlotProps = Partial<Record<string, string>>;

export interface SlotConfiguration {
  slot: string;
}

export interface LabelProps {
  text: string;
  size: number;
  weight?: "light" | "regular" | "medium" | "semibold";
  color?: string;
  lineCount?: number;
}

export interface WeatherImageProps {
  iconName: string;
  size: number;
}

export interface PlotProps {
  type: "line" | "area";
  /** `y` runs from 0 to 1. A numeric `x` runs from 0 to 1 too, and text values become columns of equal width. */
  points: { x: string | number; y: number }[];
  color: string;
  isDashed?: boolean;
}

export interface StateSymbolProps {
  state: MessageContent["state"];
  color: string;
}

/** What a layout uses in place of imports. */
export interface Parts {
  colors: typeof colors;
  Label(props: LabelProps): ReactElement;
  WeatherImage(props: WeatherImageProps): ReactElement;
  Plot(props: PlotProps): ReactElement;
  StateSymbol(props: StateSymbolProps): ReactElement;
}

export interface ContentProps<Content extends WidgetContent> {
  content: Content;
  size: "small" | "medium";
  parts: Parts;
}

export interface HomeScreenProps extends Omit<ContentProps<WidgetContent>, "content"> {
  viewModel: WidgetViewModel;
  children: ReactElement;
}

export interface LockScreenProps {
  viewModel: WidgetViewModel;
  family: string;
  parts: Parts;
}

export interface Layouts {
  parts: Parts;
  HomeScreen(props: HomeScreenProps): ReactElement;
  LockScreen(props: LockScreenProps): ReactElement;
  Message(props: ContentProps<MessageContent>): ReactElement;
  /** The layout of the widget's own kind. */
  Content(props: ContentProps<WidgetContent>): ReactElement;
}
