import type { Page } from "playwright-core";
import type { Translate, TranslationKey } from "@/i18n";
import type { Scenario } from "../scenario";

const PAGE_NAMES = ["welcome", "language", "units", "location", "keys"];
const NEXT_BUTTON_KEYS: TranslationKey[] = [
  "onboarding.start",
  "onboarding.continue",
  "onboarding.continue",
  "onboarding.location.skip",
];

async function openPage(page: Page, t: Translate, pageIndex: number): Promise<void> {
  for (const key of NEXT_BUTTON_KEYS.slice(0, pageIndex))
    await page.getByRole("button", { name: t(key) }).click();
}

const firstLaunch = { arrangeData: () => Promise.resolve() };

export const scenarios: Scenario[] = [
  ...PAGE_NAMES.map((name, pageIndex): Scenario => ({
    ...firstLaunch,
    name: `onboarding-${name}`,
    performSteps: (page, t) => openPage(page, t, pageIndex),
  })),
  {
    ...firstLaunch,
    name: "onboarding-help",
    performSteps: (page, t) => page.getByRole("button", { name: t("common.help") }).click(),
  },
];
