import { getDefaultUnits } from "@/domain/units";
import type { MockControls } from "../../../dev/mock-server/types";
import { addPlace } from "../../support/environment";
import type { Scenario } from "../scenario";

/** Shows a city in the given weather, without its climate or track record, which are slow to download. */
function buildForecastScenario(
  name: string,
  cityName: string,
  controls: Partial<MockControls>,
  time?: string,
): Scenario {
  return {
    name,
    time,
    devState: { ...controls, faults: { archive: "hang", previousRuns: "hang" } },
    isLoadingState: true,
    performSteps: (page, t) =>
      page
        .getByRole("link", { name: t("common.credit") })
        .last()
        .waitFor(),
    async arrangeData(environment) {
      const { site } = await addPlace(environment, cityName);
      Object.assign(environment.mockServer.controls, controls);
      await environment.services.refresh.runTask("forecast", site);
    },
  };
}

/** Shows `scenario` in °F, mph, inches and inHg. */
function applyUsUnits(scenario: Scenario): Scenario {
  return {
    ...scenario,
    async arrangeData(environment) {
      await scenario.arrangeData?.(environment);
      await environment.services.settings.updateSettings(
        getDefaultUnits({ measurementSystem: "us", temperatureUnit: "fahrenheit" }),
      );
    },
  };
}

const AFTER_MIDNIGHT = "2027-01-08T23:10:00Z";
const DUSK = "2027-01-09T17:10:00Z";
const MOONLIT_NIGHT = "2027-01-13T18:40:00Z";
const DAYS_ROUTE = { name: "Forecast", params: { segment: "days" } } as const;
const CLOTHING_ROUTE = { name: "Forecast", params: { segment: "clothing" } } as const;

const openHelp: Scenario["performSteps"] = (page, t) =>
  page.getByRole("button", { name: t("common.help") }).click();

const loadingState: Omit<Scenario, "name"> = {
  arrangeData: addPlace,
  devState: { faults: { all: "hang" } },
  isLoadingState: true,
};
const errorState: Omit<Scenario, "name"> = { arrangeData: addPlace, devState: { faults: { all: "500" } } };

export const scenarios: Scenario[] = [
  { name: "today" },
  {
    ...buildForecastScenario("today-feedback", "London", { skyState: "showers" }),
    performSteps: (page, t) => page.getByRole("radio", { name: t("clothing.feedback.tooCold") }).click(),
  },
  buildForecastScenario("today-scene-partly-cloudy", "Sevilla", { skyState: "partlyCloudy" }),
  buildForecastScenario("today-scene-dusk", "Sevilla", { skyState: "mostlyClear" }, DUSK),
  buildForecastScenario("today-scene-night", "Sevilla", { skyState: "clear" }, MOONLIT_NIGHT),
  buildForecastScenario("today-scene-night-rain", "London", { skyState: "rain" }, MOONLIT_NIGHT),
  buildForecastScenario("today-scene-rain", "London", { skyState: "rain" }),
  buildForecastScenario("today-scene-fog", "London", { skyState: "fog" }),
  buildForecastScenario("today-scene-snow", "Berlin", { skyState: "snow", temperatureOffsetC: -8 }),
  buildForecastScenario("today-scene-thunderstorm", "Dubai", { skyState: "thunderstorm" }),
  buildForecastScenario("today-heat", "Dubai", { skyState: "clear" }, "2027-07-09T07:20:00Z"),
  buildForecastScenario("today-polar-night", "Tromsø", { skyState: "clear" }, "2027-01-09T11:00:00Z"),
  buildForecastScenario("today-midnight-sun", "Tromsø", { skyState: "clear" }, "2027-06-21T21:30:00Z"),
  buildForecastScenario("today-early-morning", "Sevilla", {}, "2027-01-09T06:00:00Z"),
  buildForecastScenario("today-late-evening", "Sevilla", {}, "2027-01-09T22:30:00Z"),
  buildForecastScenario("today-after-midnight", "Sevilla", {}, AFTER_MIDNIGHT),
  applyUsUnits(buildForecastScenario("today-us-units", "New York", { skyState: "showers" })),
  buildForecastScenario("today-no-values", "London", { hasOnlyNulls: true }),
  { name: "today-offline", devState: { isOffline: true } },
  { name: "today-offline-empty", arrangeData: addPlace, devState: { isOffline: true } },
  { ...loadingState, name: "today-loading" },
  { ...errorState, name: "today-error" },
  {
    name: "today-no-place",
    arrangeData: ({ services }) => services.settings.updateSettings({ isOnboardingComplete: true }),
  },
  {
    ...buildForecastScenario("today-help", "Sevilla", {}),
    performSteps: openHelp,
  },
  {
    ...buildForecastScenario("forecast-hourly", "London", {}),
    route: { name: "Forecast" },
  },
  {
    ...applyUsUnits(buildForecastScenario("forecast-hourly-past", "New York", { skyState: "showers" })),
    route: { name: "Forecast" },
    performSteps: (page, t) => page.getByText(t("forecast.hourly.showPast")).click(),
  },
  {
    name: "forecast-days",
    route: DAYS_ROUTE,
    performSteps: (page) => page.getByRole("button", { expanded: false }).nth(1).click(),
  },
  {
    ...buildForecastScenario("forecast-clothing-after-midnight", "Sevilla", {}, AFTER_MIDNIGHT),
    route: CLOTHING_ROUTE,
  },
  {
    ...buildForecastScenario("forecast-clothing", "Sevilla", {}),
    route: CLOTHING_ROUTE,
  },
  {
    ...buildForecastScenario("forecast-help", "London", {}),
    route: DAYS_ROUTE,
    performSteps: openHelp,
  },
  { ...buildForecastScenario("forecast-no-values", "London", { hasOnlyNulls: true }), route: DAYS_ROUTE },
  {
    ...buildForecastScenario("forecast-offline", "London", {}),
    route: DAYS_ROUTE,
    devState: { isOffline: true },
  },
  { ...loadingState, name: "forecast-loading", route: DAYS_ROUTE },
  { ...errorState, name: "forecast-error", route: DAYS_ROUTE },
];
