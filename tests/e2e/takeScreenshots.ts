import { mkdirSync, readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { parseArgs } from "node:util";
import type { Page } from "playwright-core";
import { createTranslate } from "@/i18n";
import { createTestEnvironment, type TestEnvironment } from "../support/environment";
import { capturePages, findClippedText } from "./capturePages";
import { exportPreview, launchChromium, openPreview, type Preview } from "./preview";
import { arrangeSevilla, VARIANTS, type Scenario, type VariantName } from "./scenario";

// Usage: npm run screenshots -- [NAME_PATTERN] [--variants phone,german,…] [--skip-export]
const OUTPUT_DIRECTORY = "screenshots";
const SETTLE_MS = 500;

/** `IncrementalList` mounts one item per frame, however long a frame takes. */
const SETTLE_FRAME_COUNT = 12;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: "string", default: Object.keys(VARIANTS).join() },
    "skip-export": { type: "boolean" },
  },
});

function loadScenarios(namePattern: RegExp): Scenario[] {
  const directory = path.join(__dirname, "screenshots");
  const scenarios: Scenario[] = readdirSync(directory).flatMap(
    (fileName) => createRequire(__filename)(path.join(directory, fileName)).scenarios,
  );
  return scenarios.filter((scenario) => namePattern.test(scenario.name));
}

async function waitUntilSettled(page: Page, { isLoadingState }: Scenario): Promise<void> {
  await page.getByRole("button").first().waitFor();
  for (let index = 0; index < SETTLE_FRAME_COUNT; index++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(SETTLE_MS);
  if (isLoadingState) return;
  await page
    .locator("[aria-busy=true]:visible:not([aria-hidden=true] *)")
    .first()
    .waitFor({ state: "detached" });
  await page.waitForTimeout(SETTLE_MS);
}

/** Returns the problems found on the screen. */
async function captureVariant(
  { page, pageErrors, loadApp }: Preview,
  scenario: Scenario,
  environment: TestEnvironment,
  variantName: VariantName,
): Promise<string[]> {
  const { viewport, language, textScale } = VARIANTS[variantName];
  await environment.services.settings.updateSettings({ language, textScale });
  await loadApp(environment, { ...scenario, viewport });
  try {
    await waitUntilSettled(page, scenario);
    if (scenario.performSteps) {
      await scenario.performSteps(page, createTranslate(language));
      await waitUntilSettled(page, scenario);
    }
  } catch (error) {
    pageErrors.push(String(error));
  }
  const problems = [...pageErrors, ...(await findClippedText(page))];
  const outputPath = path.join(OUTPUT_DIRECTORY, `${scenario.name}.${variantName}.png`);
  await capturePages(page, outputPath);
  console.log([outputPath, ...problems].join("\n  "));
  return problems;
}

async function main(): Promise<void> {
  if (!options["skip-export"]) exportPreview();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  const preview = await openPreview(browser);
  try {
    for (const scenario of loadScenarios(new RegExp(positionals[0] ?? ""))) {
      const environment = createTestEnvironment({ time: scenario.time });
      await (scenario.arrangeData ?? arrangeSevilla)(environment);
      for (const variantName of options.variants.split(",") as VariantName[]) {
        const problems = await captureVariant(preview, scenario, environment, variantName);
        if (problems.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await preview.closePreview();
    await browser.close();
  }
}

void main();
