import type { Page } from "playwright-core";

const MAX_PAGE_COUNT = 12;
const MAX_SHEET_WIDTH = 2400;
const SHEET_GAP = 12;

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

/** Writes one image with the screen's scrolled pages side by side. It replaces the page's content. */
export async function capturePages(page: Page, outputPath: string): Promise<void> {
  const images = [await page.screenshot()];
  while (images.length < MAX_PAGE_COUNT && (await scrollOnePage(page))) {
    await page.waitForTimeout(150);
    images.push(await page.screenshot());
  }
  const columnCount = Math.min(
    images.length,
    Math.floor(MAX_SHEET_WIDTH / ((page.viewportSize()?.width ?? 0) + SHEET_GAP)),
    6,
  );
  const tags = images.map(
    (image) => `<img style="border-radius:28px" src="data:image/png;base64,${image.toString("base64")}">`,
  );
  const style = `display:inline-grid;grid-template-columns:repeat(${columnCount},auto);gap:${SHEET_GAP}px;padding:${SHEET_GAP}px;background:#2a2a33`;
  await page.goto("about:blank");
  await page.setContent(`<main style="${style}">${tags.join("")}</main>`);
  await page.locator("main").screenshot({ path: outputPath });
}
