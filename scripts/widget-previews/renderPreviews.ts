import definitions from "@/config/widgets.json";
import { LANGUAGES } from "@/types";
import { WIDGET_KINDS } from "@/types/widgets";
import { launchChromium } from "../../tests/e2e/preview";
import { ANDROID_SIZES, renderAndroidWidget } from "../../tests/support/androidWidgetRuntime";
import { buildExampleViewModel } from "../../tests/support/buildWidgetData";
import { buildLocalization } from "../../tests/support/localization";
import { buildStyleSheet, convertTreeToHtml } from "./convertTreeToHtml";

// Android's xhdpi, which is where the config plugin puts the images.
const PIXELS_PER_DP = 2;

/** Runs in the page, and does what `adjustsFontSizeToFit` does on Android. */
async function shrinkOverflowingTexts(): Promise<void> {
  await document.fonts.ready;
  for (const element of document.querySelectorAll<HTMLElement>("[data-shrinks]")) {
    while (element.scrollWidth > element.clientWidth) {
      element.style.fontSize = `${parseFloat(element.style.fontSize) - 1}px`;
    }
  }
}

async function renderPreviews(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ deviceScaleFactor: PIXELS_PER_DP });
  const styleSheet = buildStyleSheet();
  for (const language of LANGUAGES) {
    for (const kind of WIDGET_KINDS) {
      const size =
        definitions.widgets[kind].defaultSize === "small" ? ANDROID_SIZES.small : ANDROID_SIZES.medium;
      const viewModel = buildExampleViewModel(kind, { localization: buildLocalization({ language }) });
      const html = convertTreeToHtml(renderAndroidWidget(viewModel, size));
      await page.setViewportSize(size);
      await page.setContent(`<style>${styleSheet}</style><body style="margin:0;height:100vh">${html}</body>`);
      await page.evaluate(shrinkOverflowingTexts);
      await page.screenshot({ path: `assets/widgets/${language}/${kind}.png`, omitBackground: true });
    }
  }
  await browser.close();
}

void renderPreviews();
