import { NavigationContainerRefContext } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef, Profiler, useContext, useImperativeHandle, type Ref } from "react";
import { Dimensions } from "react-native";
import { App } from "../../App";
import type { TestEnvironment } from "./environment";
import { resolveRoute, type Route } from "./routes";

/** Every screen of the app. The privacy test fails when a navigator has a screen that is missing here. */
export const TOUR_ROUTES: Route[] = [
  { name: "Today" },
  { name: "Forecast", params: { segment: "hourly" } },
  { name: "Forecast", params: { segment: "days" } },
  { name: "Forecast", params: { segment: "clothing" } },
  { name: "Map" },
  { name: "History" },
  { name: "HistoryDay", params: { date: "2026-12-20" } },
  { name: "UsefulThings" },
  { name: "AnnualReports" },
  { name: "Records" },
  { name: "YearVsNormal" },
  { name: "Waves" },
  { name: "AnyDay" },
  { name: "TripPlanner" },
  { name: "ShareSummary" },
  { name: "Reliability" },
  { name: "AirQuality" },
  { name: "SkyNow" },
  { name: "SkyCompass", params: { bodyId: "moon" } },
  { name: "WarningDetail" },
  { name: "Compare" },
  { name: "Places" },
  { name: "Settings" },
  { name: "AlertSettings" },
  { name: "ApiKeys" },
  { name: "WidgetSettings" },
  { name: "Storage" },
  { name: "Backup" },
  { name: "Privacy" },
  { name: "About" },
  { name: "Onboarding" },
];

interface Tour {
  /** Replaces every open screen with `route`, and waits until it has loaded. */
  openRoute(route: Route): Promise<void>;
  /** Lists the screens of the root stack, and of the tabs while one is open. */
  listScreenNames(): string[];
}

function TourHandle({ ref }: { ref: Ref<Tour> }): null {
  const container = useContext(NavigationContainerRefContext);
  useImperativeHandle(ref, () => ({
    openRoute(route) {
      act(() => container?.resetRoot({ routes: [resolveRoute(route)] }));
      // The map loads nothing until it has a size, and the test renderer lays nothing out.
      for (const map of screen.queryAllByTestId("map"))
        fireEvent(map, "layout", { nativeEvent: { layout: Dimensions.get("window") } });
      return waitUntilLoaded(route);
    },
    listScreenNames() {
      const state = container?.getRootState();
      return [...(state?.routeNames ?? []), ...(state?.routes[0].state?.routeNames ?? [])];
    },
  }));
  return null;
}

/** Waits until nothing is busy and the text is the same in two consecutive checks. */
function waitUntilLoaded({ name }: Route): Promise<void> {
  let previousText = "";
  return waitFor(() => {
    const text = listRenderedTexts().join();
    const hasChanged = text !== previousText;
    previousText = text;
    const isBusy = screen.root.findAll((node) => node.props["aria-busy"]).length > 0;
    if (hasChanged || isBusy) throw new Error(`Route ${name} is still loading`);
  });
}

/** Mounts the whole app once, for a test that visits many screens. */
export async function startTour(
  { services }: TestEnvironment,
  onRender?: (durationMs: number) => void,
): Promise<Tour> {
  const tourRef = createRef<Tour>();
  render(
    <Profiler id="app" onRender={(_id, _phase, durationMs) => onRender?.(durationMs)}>
      <App services={services} overlay={<TourHandle ref={tourRef} />} />
    </Profiler>,
  );
  return waitFor(() => {
    if (!tourRef.current) throw new Error("The navigator is not mounted");
    return tourRef.current;
  });
}

/** Lists every text, input value and spoken label that is mounted. */
export function listRenderedTexts(): string[] {
  return screen.root
    .findAll((node) => typeof node.type === "string")
    .flatMap(({ children, props }) => [
      ...children,
      props.accessibilityLabel,
      props["aria-valuetext"],
      props.value,
    ])
    .filter((text) => typeof text === "string");
}
