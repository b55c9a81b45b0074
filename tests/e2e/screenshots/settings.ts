import type { Page } from "playwright-core";
import type { Translate, TranslationKey, TranslationValues } from "@/i18n";
import { HOUR_MS } from "@/utils";
import { getCity } from "../../../dev/mock-server/cities";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

const BULK_FAULTS = {
  archive: "hang",
  previousRuns: "hang",
  historicalForecast: "hang",
  airQuality: "hang",
} as const;

async function arrangeSettings(environment: TestEnvironment): Promise<void> {
  const { services, adapters, clock } = environment;
  await addPlace(environment);
  await services.settings.updateSettings({ backgroundDownloadOn: false, warningAlertsOn: true });
  services.background.registerBackgroundTask();
  await adapters.backgroundScheduler.runTask();
  await services.settings.updateSettings({ backgroundDownloadOn: true, comfortOffsetC: 1.5 });
  clock.advanceTime(3 * HOUR_MS);
}

async function arrangeStorage(environment: TestEnvironment): Promise<void> {
  const { services, adapters } = environment;
  adapters.location.position = getCity("Madrid");
  await services.currentLocation.enableCurrentLocation();
  await services.currentLocation.disableCurrentLocation();
  await addPlace(environment, "Sevilla");
  await services.background.refreshOnOpen();
  await services.refresh.refreshSite((await addPlace(environment, "Paris")).site);
  await services.refresh.refreshSiteForecast((await addPlace(environment, "Tromsø")).site);
}

function completeOnboarding({ services }: TestEnvironment): Promise<void> {
  return services.settings.updateSettings({ isOnboardingComplete: true });
}

function pressButton(
  key: TranslationKey,
  values?: TranslationValues,
): (page: Page, t: Translate) => Promise<void> {
  return (page, t) => page.getByRole("button", { name: t(key, values) }).click();
}

function chooseFile(filePath: string): Scenario["performSteps"] {
  return async (page, t) => {
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton("settings.backup.import.action")(page, t);
    await (await fileChooser).setFiles(filePath);
  };
}

const base = { arrangeData: completeOnboarding, devState: { faults: BULK_FAULTS } };
const settings = { ...base, route: { name: "Settings" } } as const;
const storage = { ...base, route: { name: "Storage" } } as const;
const backup = { ...base, route: { name: "Backup" } } as const;
const about = { ...base, route: { name: "About" } } as const;

export const scenarios: Scenario[] = [
  { ...settings, name: "settings", arrangeData: arrangeSettings },
  {
    ...settings,
    name: "settings-language",
    performSteps: pressButton("settings.language"),
  },
  {
    ...settings,
    name: "settings-text-size",
    performSteps: pressButton("settings.textSize.title"),
  },
  { ...settings, name: "settings-help", performSteps: pressButton("common.help") },
  { ...storage, name: "settings-storage", arrangeData: arrangeStorage },
  {
    ...storage,
    name: "settings-storage-clear",
    arrangeData: arrangeSettings,
    performSteps: pressButton("settings.storage.clear.place", { name: "Sevilla" }),
  },
  { ...storage, name: "settings-storage-help", performSteps: pressButton("common.help") },
  {
    ...storage,
    name: "settings-storage-empty-damaged",
    arrangeData(environment) {
      environment.adapters.keyValueStore.entries.set("user/place/damaged", "{");
      return completeOnboarding(environment);
    },
  },
  {
    ...storage,
    name: "settings-storage-erase",
    performSteps: pressButton("settings.storage.erase.action"),
  },
  { ...backup, name: "settings-backup" },
  {
    ...backup,
    name: "settings-backup-preview",
    performSteps: chooseFile("tests/fixtures/export-v1.json"),
  },
  {
    ...backup,
    name: "settings-backup-wrong-file",
    performSteps: chooseFile("app.json"),
  },
  { ...backup, name: "settings-backup-help", performSteps: pressButton("common.help") },
  { name: "settings-privacy", route: { name: "Privacy" } },
  {
    ...base,
    name: "settings-privacy-help",
    route: { name: "Privacy" },
    performSteps: pressButton("common.help"),
  },
  { ...about, name: "settings-about" },
  { ...about, name: "settings-about-help", performSteps: pressButton("common.help") },
  {
    ...about,
    name: "settings-about-licences",
    async performSteps(page, t) {
      await pressButton("settings.about.libraries")(page, t);
      await page.getByRole("button", { name: "@lucide/lab" }).click();
    },
  },
];
