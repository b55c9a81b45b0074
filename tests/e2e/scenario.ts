import type { Page } from "playwright-core";
import type { Translate } from "@/i18n";
import type { DevState } from "../../dev/launchOptions";
import { addPlace, type TestEnvironment } from "../support/environment";
import type { Route } from "../support/routes";

export const VARIANTS = {
  phone: { viewport: { width: 390, height: 844 }, language: "en", textScale: 1 },
  german: { viewport: { width: 320, height: 680 }, language: "de", textScale: 1.6 },
  tablet: { viewport: { width: 1180, height: 820 }, language: "en", textScale: 1 },
  small: { viewport: { width: 320, height: 680 }, language: "fr", textScale: 1 },
  large: { viewport: { width: 430, height: 932 }, language: "es", textScale: 1 },
  portrait: { viewport: { width: 820, height: 1180 }, language: "it", textScale: 1 },
  portuguese: { viewport: { width: 375, height: 812 }, language: "pt", textScale: 1.2 },
} as const;

export type VariantName = keyof typeof VARIANTS;

/** One screen in one state. Each file in screenshots/ exports `scenarios`. */
export interface Scenario {
  name: string;
  route?: Route;
  time?: string;
  /** Prepares the stored data in Node, before the browser starts. Defaults to `arrangeSevilla`. */
  arrangeData?(environment: TestEnvironment): Promise<unknown>;
  /** The switches in force while the browser runs. */
  devState?: Partial<DevState>;
  /** Taps or types after the screen has loaded. `t` translates into the variant's language. */
  performSteps?(page: Page, t: Translate): Promise<unknown>;
  /** The screenshot shows a skeleton, so the run does not wait for loading to end. */
  isLoadingState?: boolean;
}

/** Adds Sevilla and downloads everything that the app downloads when it opens. */
export async function arrangeSevilla(environment: TestEnvironment): Promise<void> {
  await addPlace(environment, "Sevilla");
  await environment.services.background.refreshOnOpen();
}
