import type { MockControls } from "./mock-server/types";

/** The switches of the dev menu: the mock server's, and those of the simulated device. */
export interface DevState extends MockControls {
  isOffline: boolean;
  isLocationDenied: boolean;
  areNotificationsDenied: boolean;
  /** Whether the build has radar and satellite tile sources. */
  hasTileSources: boolean;
  /** Browser preview only. */
  hasMapKey: boolean;
  /** Browser preview only. */
  hasHeadingSensor: boolean;
}

/** What Playwright sets before the browser preview loads. */
export interface LaunchOptions {
  mockServerUrl: string;
  devState: Partial<DevState>;
  storedEntries: [string, string][];
  secureEntries: [string, string][];
  route?: { name: string; params?: object };
}

declare global {
  var verimeteoLaunchOptions: LaunchOptions | undefined;
}
