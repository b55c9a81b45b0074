import { DAY_MS } from "@/utils";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

/** Opens the app `openCount` times, `intervalDays` apart, the last time at the scenario's time. */
async function openRepeatedly(
  environment: TestEnvironment,
  cityName: string,
  openCount = 1,
  intervalDays = 1,
): Promise<void> {
  const { clock, services } = environment;
  clock.advanceTime(-openCount * intervalDays * DAY_MS);
  const { site } = await addPlace(environment, cityName);
  for (let index = 0; index < openCount; index++) {
    clock.advanceTime(intervalDays * DAY_MS);
    await services.refresh.refreshSiteForecast(site);
    await services.refresh.runTask("reliability", site);
  }
}

function arrangeWithoutBackfill(environment: TestEnvironment, dayCount: number): Promise<void> {
  environment.mockServer.controls.faults.previousRuns = "500";
  return openRepeatedly(environment, "Sevilla", dayCount);
}

const base = {
  route: { name: "Reliability" },
  arrangeData: (environment) => openRepeatedly(environment, "Sevilla"),
  devState: { faults: { archive: "hang", airQuality: "hang" } },
} satisfies Partial<Scenario>;

export const scenarios: Scenario[] = [
  { ...base, name: "reliability" },
  {
    ...base,
    name: "reliability-all-lows",
    arrangeData: (environment) => openRepeatedly(environment, "Tromsø", 6, 25),
    async performSteps(page, t) {
      for (const name of [t("common.low"), t("reliability.lead", { count: 3 }), t("reliability.all")]) {
        for (const chip of await page.getByRole("radio", { name, exact: true }).all()) await chip.click();
      }
    },
  },
  {
    ...base,
    name: "reliability-estimated",
    arrangeData: (environment) => openRepeatedly(environment, "Ronda"),
  },
  {
    ...base,
    name: "reliability-card-estimated",
    route: undefined,
    devState: { faults: { archive: "429", airQuality: "429" } },
    arrangeData: (environment) => openRepeatedly(environment, "Ronda"),
  },
  {
    ...base,
    name: "reliability-early-error",
    arrangeData: (environment) => arrangeWithoutBackfill(environment, 11),
    devState: { faults: { previousRuns: "500", archive: "500", airQuality: "hang" } },
    performSteps: (page, t) => page.getByText(t("reliability.backfill.failed")).waitFor(),
  },
  {
    ...base,
    name: "reliability-collecting",
    arrangeData: (environment) => arrangeWithoutBackfill(environment, 6),
    devState: { faults: { all: "hang" } },
  },
  {
    ...base,
    name: "reliability-collecting-offline",
    arrangeData: (environment) => arrangeWithoutBackfill(environment, 6),
    devState: { isOffline: true },
  },
  {
    ...base,
    name: "reliability-empty",
    arrangeData: addPlace,
    devState: { hasOnlyNulls: true },
    performSteps: (page, t) =>
      page
        .getByText(t("reliability.collecting.remaining", { count: 7 }))
        .last()
        .waitFor(),
  },
  {
    ...base,
    name: "reliability-error",
    arrangeData: addPlace,
    devState: { faults: { previousRuns: "500", archive: "500", airQuality: "hang" } },
    performSteps: (page, t) => page.getByRole("button", { name: t("common.retry") }).waitFor(),
  },
  { ...base, name: "reliability-offline", devState: { isOffline: true } },
  {
    ...base,
    name: "reliability-help",
    performSteps: (page, t) => page.getByRole("button", { name: t("common.help") }).click(),
  },
];
