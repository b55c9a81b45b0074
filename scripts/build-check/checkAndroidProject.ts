import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { listElements, readXmlFile, type XmlElement } from "./nativeFiles";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];

/** Merges the app's manifest with those of its npm packages, as Gradle does. Maven libraries are not seen. */
function listMergedPermissions(appManifest: XmlElement): (string | undefined)[] {
  const packageDirectories = Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages);
  const libraryManifests = packageDirectories
    .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((manifestPath) => readXmlFile(manifestPath));
  const entries = [appManifest, ...libraryManifests].flatMap((manifest) =>
    listElements(manifest, "manifest", "uses-permission"),
  );
  const blockedNames = entries.filter((entry) => entry["@node"] === "remove").map((entry) => entry["@name"]);
  return [...new Set(entries.map((entry) => entry["@name"]))]
    .filter((name) => !blockedNames.includes(name))
    .sort();
}

export function checkAndroidProject(projectDirectory: string): void {
  const manifest = readXmlFile(projectDirectory, "android/app/src/main/AndroidManifest.xml");
  const [application] = listElements(manifest, "manifest", "application");

  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  assert.deepEqual(
    listElements(application, "provider").map((provider) => [provider["@name"], provider["@node"]]),
    [
      ["com.reactnativeandroidwidget.RNWidgetImageProvider", "remove"],
      ["app.verimeteo.widgetimages.WidgetImageProvider", undefined],
    ],
  );
  assert(
    existsSync(
      path.join(
        projectDirectory,
        "android/app/src/main/java/app/verimeteo/widgetimages/WidgetImageProvider.java",
      ),
    ),
  );
  assert.match(
    readFileSync(
      path.join(projectDirectory, "android/app/src/main/java/app/verimeteo/MainApplication.kt"),
      "utf8",
    ),
    /removeHeader\("api_key"\)/,
  );
  assert.equal(application["@allowBackup"], "false", "allowBackup must be false");
  assert.equal(application["@dataExtractionRules"], "@xml/secure_store_data_extraction_rules");
  assert.match(
    readFileSync(path.join(projectDirectory, "android/gradle.properties"), "utf8"),
    /^AsyncStorage_db_size_in_MB=\d{3}$/m,
  );
}
