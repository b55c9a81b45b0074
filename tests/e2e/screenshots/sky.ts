import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

const SEVILLA_NIGHT = "2027-01-09T22:30:00Z";
const faults = {
  archive: "hang",
  previousRuns: "hang",
  historicalForecast: "hang",
  airQuality: "hang",
} as const;

function buildScenario(name: string, cityName: string, overrides: Partial<Scenario> = {}): Scenario {
  return {
    name: `sky-${name}`,
    route: { name: "SkyNow" },
    async arrangeData(environment: TestEnvironment) {
      await environment.services.refresh.refreshSiteForecast((await addPlace(environment, cityName)).site);
    },
    ...overrides,
    devState: { faults, ...overrides.devState },
  };
}

async function waitForFirstReading(page: Page, t: Translate): Promise<void> {
  await page.getByText(t("sky.compass.position")).waitFor();
  await page.getByText(t("sky.compass.waiting")).waitFor({ state: "hidden" });
}

function buildCompassScenario(name: string, bodyId: string, overrides: Partial<Scenario> = {}): Scenario {
  return buildScenario(name, "Sevilla", {
    route: { name: "SkyCompass", params: { bodyId } },
    time: SEVILLA_NIGHT,
    performSteps: waitForFirstReading,
    ...overrides,
  });
}

function openHelp(page: Page, t: Translate): Promise<void> {
  return page.getByRole("button", { name: t("common.help") }).click();
}

async function aimAtJupiter(page: Page): Promise<void> {
  for (let pressCount = 0; pressCount < 4; pressCount++) await page.keyboard.press("ArrowLeft+ArrowUp");
}

export const scenarios: Scenario[] = [
  buildScenario("night", "Sevilla", { time: SEVILLA_NIGHT }),
  buildScenario("day", "Sevilla"),
  buildScenario("day-no-stars", "Sevilla", {
    performSteps: (page, t) => page.getByRole("radio", { name: t("sky.filters.star") }).click(),
  }),
  buildScenario("tonight", "Sevilla", {
    performSteps: (page) => page.getByRole("radio", { name: /20[:.]00/ }).click(),
  }),
  buildScenario("southern-constellations", "Sydney", {
    time: "2027-03-20T11:00:00Z",
    performSteps: (page, t) => page.getByRole("radio", { name: t("sky.filters.constellation") }).click(),
  }),
  buildScenario("polar-night", "Tromsø", { time: "2027-01-09T11:00:00Z" }),
  buildScenario("midnight-sun", "Tromsø", { time: "2027-06-21T22:00:00Z" }),
  buildScenario("offline", "Sevilla", {
    arrangeData: addPlace,
    devState: { isOffline: true },
  }),
  buildScenario("help", "Sevilla", { performSteps: openHelp }),
  buildCompassScenario("compass", "jupiter"),
  buildCompassScenario("compass-found", "jupiter", {
    async performSteps(page, t) {
      await aimAtJupiter(page);
      await page.getByText(t("sky.guidance.found")).waitFor();
    },
  }),
  buildCompassScenario("compass-sun-location-denied", "sun", {
    time: undefined,
    devState: { isLocationDenied: true },
  }),
  buildCompassScenario("compass-no-sensor", "saturn", {
    devState: { hasHeadingSensor: false },
  }),
  buildCompassScenario("compass-below-horizon", "venus"),
  buildCompassScenario("compass-unknown-body", "pluto", { performSteps: undefined }),
  buildCompassScenario("compass-help", "jupiter", { performSteps: openHelp }),
];
