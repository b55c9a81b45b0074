import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import { siteTable } from "@/services/places";
import { HOUR_MS } from "@/utils";
import { TEST_KEYS, WARNINGS_ONLY_FRANCE_KEY } from "../../../dev/testKeys";
import { addPlaceWithKey, storeClimate } from "../../support/arrangeAlerts";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

/** These sources fail at once, so that a screenshot does not wait for cards that it is not about. */
const faults = { archive: "429", previousRuns: "429", historicalForecast: "429", airQuality: "429" } as const;

const arrangeCity = (cityName: string) => (environment: TestEnvironment) =>
  addPlaceWithKey(environment, cityName);
const openKeySheet = (name: RegExp) => (page: Page) => page.getByRole("button", { name }).click();
const openHelp = (page: Page, t: Translate): Promise<void> =>
  page.getByRole("button", { name: t("common.help") }).click();

const searchDepartment = (query: string) => async (page: Page, t: Translate) => {
  await page.getByRole("button", { name: t("alerts.department.choose") }).click();
  await page.getByRole("textbox").fill(query);
};

async function arrangeStoredWarnings(environment: TestEnvironment): Promise<void> {
  const { site } = await addPlaceWithKey(environment, "Sevilla");
  for (const taskName of ["forecast", "warnings", "station"] as const)
    await environment.services.refresh.runTask(taskName, site);
  environment.clock.advanceTime(3 * HOUR_MS);
}

async function arrangeKeyResults(environment: TestEnvironment): Promise<void> {
  await addPlace(environment);
  await environment.services.apiKeys.saveKey("spain", "expired-key");
  await environment.services.apiKeys.saveKey("france", WARNINGS_ONLY_FRANCE_KEY);
  await environment.services.apiKeys.saveKey("openaq", TEST_KEYS.openaq);
}

async function arrangeUnknownDepartment(environment: TestEnvironment): Promise<void> {
  const { site } = await addPlaceWithKey(environment, "Lyon");
  await environment.services.store.write(siteTable.getRef({ siteId: site.id }), {
    ...site,
    postalCode: null,
    district: null,
  });
}

const base = { arrangeData: addPlace, devState: { faults } };
const keys: Omit<Scenario, "name"> = { ...base, route: { name: "ApiKeys" } };
const detail: Omit<Scenario, "name"> = {
  ...base,
  route: { name: "WarningDetail" },
  arrangeData: arrangeCity("Sevilla"),
};
const today: Omit<Scenario, "name"> = { ...base, arrangeData: arrangeCity("Sevilla") };

export const scenarios: Scenario[] = [
  { ...keys, name: "keys" },
  { ...keys, name: "keys-results", arrangeData: arrangeKeyResults },
  { ...keys, name: "keys-add", performSteps: openKeySheet(/^AEMET,/) },
  {
    ...keys,
    name: "keys-unsubscribed",
    arrangeData: arrangeKeyResults,
    performSteps: openKeySheet(/^Météo-France,/),
  },
  {
    ...keys,
    name: "keys-invalid-text",
    async performSteps(page, t) {
      await openKeySheet(/^OpenAQ,/)(page);
      await page.getByLabel(t("alerts.keys.field"), { exact: true }).fill("¿mi clave?");
      await page.getByRole("button", { name: t("alerts.keys.save") }).click();
    },
  },
  {
    ...keys,
    name: "keys-delete",
    arrangeData: arrangeKeyResults,
    async performSteps(page, t) {
      await openKeySheet(/^AEMET,/)(page);
      await page.getByRole("button", { name: t("common.delete") }).click();
    },
  },
  { ...keys, name: "keys-help", performSteps: openHelp },
  { ...base, name: "alert-settings", route: { name: "AlertSettings" } },
  { ...base, name: "alert-settings-help", route: { name: "AlertSettings" }, performSteps: openHelp },
  {
    name: "alert-settings-denied",
    route: { name: "AlertSettings" },
    arrangeData: arrangeCity("Sevilla"),
    devState: { faults, areNotificationsDenied: true },
  },
  { ...detail, name: "warning-detail", devState: { faults, warningLevel: "orange" } },
  {
    ...detail,
    name: "warning-detail-france",
    arrangeData: arrangeCity("Marseille"),
    devState: { faults, warningLevel: "red" },
  },
  { ...detail, name: "warning-detail-none", devState: { faults, warningLevel: null } },
  {
    ...detail,
    name: "warning-detail-failed",
    devState: { faults: { ...faults, aemet: "429" } },
  },
  {
    ...detail,
    name: "warning-detail-loading",
    devState: { faults: { ...faults, aemet: "hang" } },
    isLoadingState: true,
  },
  {
    ...detail,
    name: "warning-detail-offline",
    arrangeData: arrangeStoredWarnings,
    devState: { isOffline: true },
  },
  { ...detail, name: "warning-detail-help", performSteps: openHelp },
  {
    ...detail,
    name: "warning-department",
    arrangeData: arrangeUnknownDepartment,
    performSteps: searchDepartment("alpes"),
  },
  {
    ...detail,
    name: "warning-department-empty",
    arrangeData: arrangeUnknownDepartment,
    performSteps: searchDepartment("xyz"),
  },
  {
    ...today,
    name: "warnings-today",
    arrangeData: arrangeCity("Cádiz"),
    devState: { faults, warningLevel: "orange" },
  },
  {
    ...today,
    name: "warnings-today-none",
    arrangeData: arrangeCity("Ronda"),
    devState: { faults, warningLevel: null },
  },
  {
    ...today,
    name: "warnings-today-key-rejected",
    arrangeData: arrangeKeyResults,
    devState: { faults: { ...faults, metar: "429" } },
  },
  {
    ...today,
    name: "warnings-today-offline",
    devState: { isOffline: true },
    arrangeData: arrangeStoredWarnings,
  },
  {
    ...today,
    name: "warnings-today-not-covered",
    async arrangeData(environment) {
      await environment.services.apiKeys.saveKey("spain", TEST_KEYS.spain);
      await addPlace(environment, "Dubai");
    },
  },
  {
    ...today,
    name: "station-unsubscribed",
    async arrangeData(environment) {
      await addPlace(environment, "Paris");
      await environment.services.apiKeys.saveKey("france", WARNINGS_ONLY_FRANCE_KEY);
    },
  },
  {
    ...today,
    name: "possible-record",
    async arrangeData(environment) {
      const { siteId } = await addPlace(environment);
      await storeClimate(environment, siteId, {
        normalMeanC: 11,
        records: { highC: 22.4, lowC: -2, year: 1998 },
      });
    },
    devState: { faults, temperatureOffsetC: 9 },
  },
];
