import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { Browser, Page } from "playwright-core";
import { addPlace, createTestEnvironment, type TestEnvironment } from "../support/environment";
import type { Route } from "../support/routes";
import { exportPreview, launchChromium, openPreview } from "./preview";
import { VARIANTS } from "./scenario";

const TEMPERATURE_LABEL = /^The temperature is \d+ degrees Celsius/;

let browser: Browser;

before(async () => {
  exportPreview();
  browser = await launchChromium();
});

after(() => browser.close());

async function runFlow(
  environment: TestEnvironment,
  route: Route | undefined,
  performSteps: (page: Page) => Promise<void>,
): Promise<void> {
  const { page, pageErrors, loadApp, closePreview } = await openPreview(browser);
  await loadApp(environment, { viewport: VARIANTS.phone.viewport, route });
  await performSteps(page).finally(closePreview);
  assert.deepEqual(pageErrors, []);
}

async function pressButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name }).click();
}

test("a first launch with location allowed ends on Today for the current location", () =>
  runFlow(createTestEnvironment(), undefined, async (page) => {
    await pressButtons(page, ["Get started", "Continue", "Continue", "Use my location", "Finish"]);

    await page.getByLabel(TEMPERATURE_LABEL).waitFor();
    assert(await page.getByRole("button", { name: "Sevilla, change place" }).isVisible());
  }));

test("a first launch without location leads through search to Today", () =>
  runFlow(createTestEnvironment(), undefined, async (page) => {
    await pressButtons(page, ["Get started", "Continue", "Continue", "Not now", "Finish"]);
    await page.getByRole("textbox", { name: "Search any city" }).fill("lisboa");
    await pressButtons(page, ["Lisboa, Portugal"]);

    await page.getByLabel(TEMPERATURE_LABEL).waitFor();
    assert(await page.getByRole("button", { name: "Lisboa, change place" }).isVisible());
  }));

test("dragging a favourite by its handle changes the order in the place switcher", async () => {
  const environment = createTestEnvironment();
  for (const cityName of ["Sevilla", "Roma"]) await addPlace(environment, cityName);

  await runFlow(environment, { name: "Places" }, async (page) => {
    const handle = page.getByTestId("drag-handle").first();
    await handle.hover();
    const box = await handle.boundingBox();
    assert(box);
    await page.mouse.down();
    // A drag starts after a short hold.
    await page.waitForTimeout(500);
    await page.mouse.move(box.x + box.width / 2, box.y + 2 * box.height, { steps: 20 });
    await page.waitForTimeout(500);
    await page.mouse.up();
    await pressButtons(page, ["Back", "Roma, change place"]);

    const firstRow = page
      .getByRole("dialog")
      .getByRole("button", { name: /local time/ })
      .first();
    assert.match((await firstRow.getAttribute("aria-label")) ?? "", /^Roma/);
  });
});

test("the audio graph is a file that a real player plays to its end", async () => {
  const environment = createTestEnvironment();
  await addPlace(environment);

  await runFlow(environment, { name: "Today" }, async (page) => {
    const stopButton = page.getByRole("button", { name: "Stop audio graph" });
    await page.getByRole("button", { name: "Play audio graph" }).first().click();
    await stopButton.waitFor();
    await stopButton.waitFor({ state: "detached" });

    assert.equal(await page.getByRole("alert").count(), 0);
  });
});

test("a tap on another point of a chart moves the cursor there", async () => {
  const environment = createTestEnvironment();
  await addPlace(environment);

  await runFlow(environment, { name: "Forecast" }, async (page) => {
    const chart = page.getByRole("slider");
    await chart.click({ position: { x: 40, y: 80 } });
    await chart.getByText(/^Yesterday/).waitFor();
    await chart.click({ position: { x: 200, y: 80 } });
    await chart.getByText(/^Tomorrow/).waitFor();

    assert.match((await chart.getAttribute("aria-valuetext")) ?? "", /^Tomorrow/);
  });
});
