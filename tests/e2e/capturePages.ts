import { writeFileSync } from "node:fs";
import type { Page } from "playwright-core";
import { PNG } from "pngjs";

const MAX_PAGE_COUNT = 16;
const MAX_SHEET_WIDTH = 2400;
const SHEET_GAP = 12;
const SHEET_BACKGROUND_RGBA = Buffer.from("2a2a33ff", "hex");

/** Consecutive pages overlap by the height of the tab bar, so that nothing stays hidden behind it. */
const PAGE_OVERLAP = 90;

/** Scrolls every visible vertical scroll view by one page. Returns false when none could move. */
function scrollOnePage(page: Page): Promise<boolean> {
  return page.evaluate((overlap) => {
    let hasMoved = false;
    for (const element of (document.querySelector("[aria-modal=true]") ?? document).querySelectorAll("div")) {
      const remaining = element.scrollHeight - element.clientHeight - element.scrollTop;
      if (
        remaining < 24 ||
        !/auto|scroll/.test(getComputedStyle(element).overflowY) ||
        element.closest("[aria-hidden=true]")
      )
        continue;
      element.scrollTop += element.clientHeight - overlap;
      hasMoved = true;
    }
    return hasMoved;
  }, PAGE_OVERLAP);
}

/** Lists visible text that is cut off, leaves the window, or is broken inside a word. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const findings: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element?.checkVisibility() || element.closest("[aria-hidden=true], svg")) continue;
      if (element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
        findings.push(`cut off: ${node.textContent}`);
      for (const word of node.textContent?.matchAll(/[\p{L}\d]+/gu) ?? []) {
        const range = document.createRange();
        // The hyphen of a preceding soft hyphen counts as part of the first character.
        range.setStart(node, word.index + Number(node.textContent?.[word.index - 1] === "\u00ad"));
        range.setEnd(node, word.index + word[0].length);
        const rectangles = [...range.getClientRects()];
        const isOutside =
          rectangles.some(({ right }) => right > innerWidth) &&
          !element.closest("[role=radiogroup], [role=list]");
        if (isOutside) findings.push(`outside the window: ${word[0]}`);
        if (new Set(rectangles.map(({ top }) => top)).size > 1) findings.push(`broken word: ${word[0]}`);
      }
    }
    return [...new Set(findings)];
  });
}

function composeSheet(images: PNG[]): PNG {
  const { width, height } = images[0];
  const [cellWidth, cellHeight] = [width + SHEET_GAP, height + SHEET_GAP];
  const columnCount = Math.min(images.length, Math.floor(MAX_SHEET_WIDTH / cellWidth));
  const rowCount = Math.ceil(images.length / columnCount);
  const sheet = new PNG({
    width: columnCount * cellWidth + SHEET_GAP,
    height: rowCount * cellHeight + SHEET_GAP,
  });
  sheet.data.fill(SHEET_BACKGROUND_RGBA);
  images.forEach((image, index) => {
    const x = SHEET_GAP + (index % columnCount) * cellWidth;
    const y = SHEET_GAP + Math.floor(index / columnCount) * cellHeight;
    PNG.bitblt(image, sheet, 0, 0, width, height, x, y);
  });
  return sheet;
}

/** Writes one image with the screen's scrolled pages side by side. */
export async function capturePages(page: Page, outputPath: string): Promise<void> {
  const screenshots = [await page.screenshot()];
  while (screenshots.length < MAX_PAGE_COUNT && (await scrollOnePage(page))) {
    await page.waitForTimeout(150);
    screenshots.push(await page.screenshot());
  }
  const sheet = composeSheet(screenshots.map((screenshot) => PNG.sync.read(screenshot)));
  writeFileSync(outputPath, PNG.sync.write(sheet, { filterType: 1 }));
}
