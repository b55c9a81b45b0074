import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import type { AnnualAirMetric } from "@/types/airQuality";
import { airQualityYearsTable } from "@/services/air-quality";
import { TEST_KEYS } from "../../../dev/testKeys";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

const BULK_FAULTS = { archive: "500", previousRuns: "500", historicalForecast: "500" } as const;
const POLLEN_SEASON_TIME = "2027-05-06T12:20:00Z";
const DOWNLOADED_YEAR_COUNT = 5;

function arrangeCity(cityName: string): Scenario["arrangeData"] {
  return (environment) => addPlace(environment, cityName);
}

function arrangeYears(cityName: string, apiKey?: string): Scenario["arrangeData"] {
  return async (environment) => {
    const { airQuality, apiKeys } = environment.services;
    const { site } = await addPlace(environment, cityName);
    if (apiKey) await apiKeys.saveKey("openaq", apiKey);
    await airQuality.downloadModelYears(site, {});
    await airQuality.downloadStation(site, {});
    await airQuality.downloadStationBadAirDays(site, {});
  };
}

async function arrangePartialDownload(environment: TestEnvironment): Promise<void> {
  const { airQuality, apiKeys, store } = environment.services;
  const { site } = await addPlace(environment);
  await apiKeys.saveKey("openaq", TEST_KEYS.openaq);
  await airQuality.downloadModelYears(site, {});
  await store.update(
    airQualityYearsTable.getRef({ siteId: site.id }),
    (years) => years && years.slice(-DOWNLOADED_YEAR_COUNT),
  );
}

function waitForCard(page: Page, t: Translate): Promise<void> {
  return page.getByText(t("airQuality.title"), { exact: true }).waitFor();
}

function openAnnualReport(page: Page, t: Translate): Promise<void> {
  return page.getByRole("radio", { name: t("airQuality.title") }).click();
}

function selectMetric(metric: AnnualAirMetric): Scenario["performSteps"] {
  return async (page, t) => {
    await openAnnualReport(page, t);
    await page.getByRole("radio", { name: t(`airQuality.metrics.${metric}`) }).click();
  };
}

const current: Omit<Scenario, "name"> = {
  route: { name: "AirQuality" },
  arrangeData: arrangeCity("Sevilla"),
  devState: { faults: BULK_FAULTS },
};
const annual: Omit<Scenario, "name"> = {
  ...current,
  route: { name: "AnnualReports" },
  performSteps: openAnnualReport,
};

function listStateScenarios(namePrefix: string, base: Omit<Scenario, "name">): Scenario[] {
  async function openHelp(page: Page, t: Translate): Promise<void> {
    await base.performSteps?.(page, t);
    await page.getByRole("button", { name: t("common.help") }).click();
  }

  const states: Scenario[] = [
    { name: "loading", devState: { faults: { ...BULK_FAULTS, airQuality: "hang" } }, isLoadingState: true },
    { name: "empty", devState: { faults: BULK_FAULTS, hasOnlyNulls: true } },
    { name: "offline", devState: { isOffline: true } },
    { name: "error", devState: { faults: { ...BULK_FAULTS, airQuality: "500" } } },
    { name: "help", performSteps: openHelp },
  ];
  return states.map((state) => ({
    ...base,
    ...state,
    name: `${namePrefix}-${state.name}`,
  }));
}

export const scenarios: Scenario[] = [
  { ...current, name: "air-quality" },
  { ...current, name: "air-quality-card", route: undefined, performSteps: waitForCard },
  {
    name: "air-quality-card-error",
    performSteps: waitForCard,
    arrangeData: arrangeCity("Sevilla"),
    devState: { faults: { ...BULK_FAULTS, airQuality: "500" } },
  },
  { ...current, name: "air-quality-pollen", time: POLLEN_SEASON_TIME },
  { ...current, name: "air-quality-outside-europe", arrangeData: arrangeCity("Delhi") },
  ...listStateScenarios("air-quality", current),
  { ...annual, name: "annual-air", arrangeData: arrangeYears("Sevilla") },
  {
    ...annual,
    name: "annual-air-station",
    arrangeData: arrangeYears("Sevilla", TEST_KEYS.openaq),
    performSteps: selectMetric("pm25"),
  },
  {
    ...annual,
    name: "annual-air-bad-days",
    arrangeData: arrangeYears("Delhi", TEST_KEYS.openaq),
    performSteps: selectMetric("badAirDayCount"),
  },
  {
    ...annual,
    name: "annual-air-no-station",
    arrangeData: arrangeYears("Ronda", TEST_KEYS.openaq),
  },
  {
    ...annual,
    name: "annual-air-key-rejected",
    arrangeData: arrangeYears("Sydney", "wrong-key"),
  },
  {
    ...annual,
    name: "annual-air-downloading",
    arrangeData: arrangePartialDownload,
    devState: { faults: { ...BULK_FAULTS, airQuality: "hang", openaq: "hang" } },
    isLoadingState: true,
  },
  ...listStateScenarios("annual-air", annual),
];
