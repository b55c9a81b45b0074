import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import { addPlace, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

async function arrangePlaces(environment: TestEnvironment): Promise<void> {
  for (const cityName of ["Paris", "Sevilla"]) {
    await environment.services.refresh.refreshSiteForecast((await addPlace(environment, cityName)).site);
  }
}

function addWidget(page: Page, t: Translate): Promise<void> {
  return page
    .getByRole("button", { name: `${t("widgets.add")}: ${t("widgets.kinds.todayVsNormal.name")}` })
    .click();
}

async function openPlacePicker(page: Page, t: Translate): Promise<void> {
  await addWidget(page, t);
  await page.getByRole("button", { name: t("widgets.instanceName", { number: 1 }) }).click();
}

const base = {
  route: { name: "WidgetSettings" },
  arrangeData: arrangePlaces,
  devState: { faults: { all: "hang" } },
} as const;

export const scenarios: Scenario[] = [
  { ...base, name: "widgets", performSteps: addWidget },
  { ...base, name: "widgets-choose-place", performSteps: openPlacePicker },
  {
    ...base,
    name: "widgets-choose-place-empty",
    arrangeData: ({ services }) => services.settings.updateSettings({ isOnboardingComplete: true }),
    performSteps: openPlacePicker,
  },
  {
    ...base,
    name: "widgets-help",
    performSteps: (page, t) => page.getByRole("button", { name: t("common.help") }).click(),
  },
  {
    ...base,
    name: "widgets-background-off",
    arrangeData: ({ services }) =>
      services.settings.updateSettings({ isOnboardingComplete: true, backgroundDownloadOn: false }),
  },
];
