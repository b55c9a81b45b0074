import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type Browser, type Page, type ViewportSize } from "playwright-core";
import type { DevState, LaunchOptions } from "../../dev/launchOptions";
import { createMockServer } from "../../dev/mock-server/createMockServer";
import { serveMockServer } from "../../dev/mock-server/serveMockServer";
import { runExpo } from "../../scripts/runExpo";
import type { TestEnvironment } from "../support/environment";
import { resolveRoute, type Route } from "../support/routes";

const PREVIEW_DIRECTORY = path.resolve("build/preview");
// The headless shell has no browser interface to load, so it opens a page faster.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function exportPreview(): void {
  runExpo(["export", "--no-minify", "--output-dir", PREVIEW_DIRECTORY, "--platform", "web", "dev"]);
}

export function launchChromium(): Promise<Browser> {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set`);
  return chromium.launch({
    executablePath,
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none", "--disable-lcd-text"],
  });
}

interface LoadOptions {
  viewport: ViewportSize;
  devState?: Partial<DevState>;
  route?: Route;
}

export interface Preview {
  page: Page;
  /** Uncaught exceptions since the last `loadApp`. */
  pageErrors: string[];
  /** Starts the app with the stored data, clock and mock handlers of `environment`. */
  loadApp(environment: TestEnvironment, options: LoadOptions): Promise<void>;
  closePreview(): Promise<void>;
}

/** Serves the exported dev entry to one page. Later loads reuse its compiled bundle, so they are faster. */
export async function openPreview(browser: Browser): Promise<Preview> {
  const mockServer = createMockServer(Date.now);
  const server = await serveMockServer(mockServer, { staticDirectory: PREVIEW_DIRECTORY });
  const page = await browser.newPage({
    locale: "en-IE",
    timezoneId: "Europe/Madrid",
    reducedMotion: "reduce",
  });
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  // React reports an error that a boundary caught on the console.
  page.on("console", (message) => /^\w*Error/.test(message.text()) && pageErrors.push(message.text()));

  const loadApp: Preview["loadApp"] = async (environment, { viewport, devState, route }) => {
    const { adapters, clock } = environment;
    await page.goto("about:blank");
    pageErrors.length = 0;
    mockServer.controls = {
      ...environment.mockServer.controls,
      timeOffsetMs: clock.now() - Date.now(),
      ...devState,
    };
    mockServer.handlers = environment.mockServer.handlers;
    const launchOptions: LaunchOptions = {
      mockServerUrl: server.url,
      devState: mockServer.controls,
      storedEntries: [...adapters.keyValueStore.entries],
      secureEntries: [...adapters.secureStore.entries],
      route: route && resolveRoute(route),
    };
    await page.setViewportSize(viewport);
    const initScript = await page.addInitScript(
      `globalThis.verimeteoLaunchOptions = ${JSON.stringify(launchOptions)};`,
    );
    await page.goto(server.url);
    await initScript.dispose();
  };

  return { page, pageErrors, loadApp, closePreview: () => page.close().finally(server.closeServer) };
}
