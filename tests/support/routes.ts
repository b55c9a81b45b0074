import type { RootStackParamList, TabParamList } from "@/types";

type ParamList = Omit<RootStackParamList, "Tabs"> & TabParamList;

/** A tab or a stack screen, with its parameters. */
export type Route = { [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] } }[keyof ParamList];

const TAB_NAMES: string[] = [
  "Today",
  "Forecast",
  "Map",
  "History",
  "UsefulThings",
] satisfies (keyof TabParamList)[];

/** Returns the root stack route that opens `route`. */
export function resolveRoute(route: Route): { name: string; params?: object } {
  return TAB_NAMES.includes(route.name)
    ? { name: "Tabs", params: { screen: route.name, params: route.params } }
    : route;
}
