import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@/types";
import { readPlistFile } from "./nativeFiles";

const USAGE_DESCRIPTION_KEYS = ["NSLocationWhenInUseUsageDescription", "NSMotionUsageDescription"];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_DESCRIPTION_KEY = "NSLocalNetworkUsageDescription";

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, "ios/Verimeteo");
  const infoPlist = readPlistFile(appDirectory, "Info.plist");
  const entitlements = readPlistFile(appDirectory, "Verimeteo.entitlements");
  const descriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(descriptionKeys.sort(), [DEVELOPMENT_DESCRIPTION_KEY, ...USAGE_DESCRIPTION_KEYS]);
  assert(
    readFileSync(`${appDirectory}.xcodeproj/project.pbxproj`, "utf8").includes(
      `Delete :${DEVELOPMENT_DESCRIPTION_KEY}`,
    ),
    `Release builds must remove ${DEVELOPMENT_DESCRIPTION_KEY}`,
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, ["processing"]);
  assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, ["UIInterfaceOrientationPortrait"]);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true, "AsyncStorage must be excluded from backup");
  assert.match(
    readFileSync(path.join(appDirectory, "AppDelegate.swift"), "utf8"),
    /isExcludedFromBackup = true/,
  );
  assert(!("aps-environment" in entitlements), "The entitlements must not include aps-environment");

  for (const language of LANGUAGES) {
    const translations = readFileSync(
      path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`),
      "utf8",
    );
    for (const key of USAGE_DESCRIPTION_KEYS)
      assert(translations.includes(key), `${key} must be translated into ${language}`);
  }
}
