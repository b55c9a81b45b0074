import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import { CITIES } from "../../../dev/mock-server/cities";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

const BULK_FAULTS = { archive: "hang", previousRuns: "hang", airQuality: "hang" } as const;

async function arrangePlaces(environment: TestEnvironment): Promise<void> {
  for (const cityName of ["Paris", "Tromsø", "Sydney", "Dubai"]) {
    await environment.services.refresh.refreshSiteForecast((await addPlace(environment, cityName)).site);
  }
  await environment.services.currentLocation.enableCurrentLocation();
}

async function arrangeManyPlaces(environment: TestEnvironment): Promise<void> {
  for (const { name } of CITIES.slice(0, 9).reverse()) {
    await environment.services.refresh.refreshSiteForecast((await addPlace(environment, name)).site);
  }
}

async function arrangePlacesWithoutWeather(environment: TestEnvironment): Promise<void> {
  await addPlace(environment, "Paris");
  const { id } = await addPlace(environment, "Tromsø");
  await environment.services.places.renamePlace(id, "Our cabin on the far side of the fjord");
}

function openSwitcher(page: Page, t: Translate): Promise<void> {
  return page.getByRole("button", { name: t("places.switcher.open", { name: "Sevilla" }) }).click();
}

function openEditSheet(page: Page, t: Translate): Promise<void> {
  return page.getByRole("button", { name: t("places.edit.open", { name: "Tromsø" }) }).click();
}

const base = {
  route: { name: "Places" },
  arrangeData: arrangePlaces,
  devState: { faults: BULK_FAULTS },
} as const;

const switcher = { ...base, route: { name: "Forecast" }, performSteps: openSwitcher } as const;

export const scenarios: Scenario[] = [
  { ...base, name: "places" },
  {
    ...base,
    name: "places-loading",
    arrangeData: arrangePlacesWithoutWeather,
    devState: { faults: { all: "hang" } },
  },
  { ...base, name: "places-offline", devState: { isOffline: true } },
  { ...base, name: "places-search", performSteps: (page) => page.getByRole("textbox").fill("Par") },
  {
    ...base,
    name: "places-search-loading",
    devState: { faults: { all: "hang" } },
    isLoadingState: true,
    performSteps: (page) => page.getByRole("textbox").fill("Par"),
  },
  {
    ...base,
    name: "places-search-empty",
    performSteps: (page) => page.getByRole("textbox").fill("Atlantis"),
  },
  {
    ...base,
    name: "places-search-error",
    devState: { faults: { ...BULK_FAULTS, geocoding: "500" } },
    performSteps: (page) => page.getByRole("textbox").fill("Par"),
  },
  { ...base, name: "places-edit", performSteps: openEditSheet },
  {
    ...base,
    name: "places-edit-invalid",
    async performSteps(page, t) {
      await openEditSheet(page, t);
      await page.getByRole("dialog").getByRole("textbox").clear();
      await page.getByRole("button", { name: t("common.save") }).click();
    },
  },
  {
    ...base,
    name: "places-delete",
    async performSteps(page, t) {
      await openEditSheet(page, t);
      await page.getByRole("button", { name: t("places.edit.delete") }).click();
    },
  },
  { ...switcher, name: "places-switcher" },
  { ...switcher, name: "places-switcher-many", arrangeData: arrangeManyPlaces },
  {
    ...base,
    name: "places-help",
    performSteps: (page, t) => page.getByRole("button", { name: t("common.help") }).click(),
  },
  {
    ...base,
    name: "places-empty-location-denied",
    arrangeData: ({ services }) => services.settings.updateSettings({ isOnboardingComplete: true }),
    devState: { isLocationDenied: true },
    performSteps: (page) => page.getByRole("switch").click(),
  },
];
