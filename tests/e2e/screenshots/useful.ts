import type { Page } from "playwright-core";
import type { Translate, TranslationKey } from "@/i18n";
import { searchPlaces } from "@/services/places";
import { addPlace, addRefreshedPlace, type TestEnvironment } from "../../support/environment";
import { arrangeSevilla, type Scenario } from "../scenario";

type Step = NonNullable<Scenario["performSteps"]>;

const SCREEN_NAMES = {
  UsefulThings: "tab",
  AnnualReports: "annual",
  Records: "records",
  YearVsNormal: "year",
  Waves: "waves",
  AnyDay: "any-day",
  TripPlanner: "trip",
  ShareSummary: "share",
} as const;

type ScreenName = keyof typeof SCREEN_NAMES;

function pressControl(role: "button" | "radio", key: TranslationKey): Step {
  return (page, t) =>
    page
      .getByRole(role, { name: t(key), exact: role === "radio" })
      .last()
      .click();
}

async function expandYear(page: Page): Promise<void> {
  await page.locator("[aria-expanded]:visible").first().click();
}

async function tapChart(page: Page): Promise<void> {
  await page.locator("[data-testid=chart]:visible").first().click();
}

async function openRainReport(page: Page, t: Translate): Promise<void> {
  await page.getByRole("radio", { name: t("useful.annual.topics.rain"), exact: true }).click();
}

async function arrangeTripAndComparison(environment: TestEnvironment): Promise<void> {
  await arrangeSevilla(environment);
  const { http, places, compare, tripPlanner } = environment.services;
  const [paris] = await searchPlaces(http, "Paris", "en");
  const [{ site }] = await places.listPlaces();
  await tripPlanner.chooseDestination(paris);
  await tripPlanner.chooseWeek(21);
  await compare.chooseLocation(paris);
  await compare.refreshForecasts(site, paris);
}

async function arrangeNewYear(environment: TestEnvironment): Promise<void> {
  await addRefreshedPlace(environment);
  environment.clock.setTime("2027-01-02T12:00:00Z");
}

function buildScenario(screenName: ScreenName, options: Omit<Scenario, "name"> = {}): Scenario {
  return { name: `useful-${SCREEN_NAMES[screenName]}`, route: { name: screenName }, ...options };
}

function buildState(screenName: ScreenName, stateName: string, options: Omit<Scenario, "name">): Scenario {
  const scenario = buildScenario(screenName, options);
  return { ...scenario, name: `${scenario.name}-${stateName}` };
}

const downloading = { arrangeData: addRefreshedPlace, devState: { faults: { archive: "hang" } } } as const;
const loading = {
  arrangeData: addPlace,
  devState: { faults: { all: "hang" } },
  isLoadingState: true,
} as const;
const offline = { arrangeData: addPlace, devState: { isOffline: true } };
const failing: Omit<Scenario, "name"> = {
  arrangeData: addPlace,
  devState: { faults: { archive: "500" } },
  performSteps: (page, t) => page.getByRole("heading", { name: t("history.download.failed") }).waitFor(),
};

export const scenarios: Scenario[] = [
  buildScenario("UsefulThings", { arrangeData: arrangeTripAndComparison }),
  buildState("UsefulThings", "downloading", downloading),
  buildState("UsefulThings", "loading", loading),
  buildState("UsefulThings", "offline", offline),
  buildScenario("AnnualReports"),
  buildState("AnnualReports", "rain", { performSteps: openRainReport }),
  ...(["heat", "snow", "sunshine"] as const).map((topic) =>
    buildState("AnnualReports", topic, {
      performSteps: pressControl("radio", `useful.annual.topics.${topic}`),
    }),
  ),
  buildState("AnnualReports", "stripes", {
    performSteps: pressControl("button", "useful.stripes.share"),
  }),
  buildState("AnnualReports", "downloading", downloading),
  buildScenario("Records"),
  buildState("Records", "picker", {
    performSteps: pressControl("button", "history.picker.day"),
  }),
  buildState("Records", "error", failing),
  buildScenario("YearVsNormal", { performSteps: pressControl("button", "useful.year.previous") }),
  buildState("YearVsNormal", "current", { performSteps: tapChart }),
  buildState("YearVsNormal", "empty", {
    time: "2026-12-20T12:00:00Z",
    arrangeData: arrangeNewYear,
    devState: { isOffline: true },
  }),
  buildScenario("Waves", { performSteps: expandYear }),
  buildState("Waves", "dry", { performSteps: pressControl("radio", "useful.waves.drySpell.title") }),
  buildScenario("AnyDay"),
  buildState("AnyDay", "downloading", downloading),
  buildScenario("TripPlanner", { arrangeData: arrangeTripAndComparison }),
  buildState("TripPlanner", "picker", {
    arrangeData: arrangeTripAndComparison,
    performSteps: pressControl("button", "useful.week.choose"),
  }),
  buildState("TripPlanner", "empty", {
    arrangeData: ({ services }) => services.settings.updateSettings({ isOnboardingComplete: true }),
  }),
  buildState("TripPlanner", "loading", loading),
  buildState("TripPlanner", "offline", offline),
  buildScenario("ShareSummary"),
  buildState("ShareSummary", "month", {
    route: { name: "ShareSummary", params: { month: "2026-11" } },
  }),
  buildState("ShareSummary", "error", failing),
  ...(Object.keys(SCREEN_NAMES) as ScreenName[]).map((screenName) =>
    buildState(screenName, "help", { ...offline, performSteps: pressControl("button", "common.help") }),
  ),
];
