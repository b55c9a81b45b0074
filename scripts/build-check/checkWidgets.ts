import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { IOSConfig } from "expo/config-plugins";
import definitions from "@/config/widgets.json";
import { fonts } from "@/theme";
import { LANGUAGES } from "@/types";
import { WIDGET_KINDS } from "@/types/widgets";
import { listElements, readPlistFile, readXmlFile } from "./nativeFiles";

const WIDGETS = WIDGET_KINDS.map((kind) => definitions.widgets[kind]);
const APP_GROUP = "group.app.verimeteo";
const IOS_TARGET_NAME = "ExpoWidgetsTarget";

function assertFileExists(...pathSegments: string[]): void {
  const filePath = path.join(...pathSegments);
  assert(existsSync(filePath), `${filePath} must exist`);
}

function checkAndroidManifest(mainDirectory: string): void {
  const [application] = listElements(
    readXmlFile(mainDirectory, "AndroidManifest.xml"),
    "manifest",
    "application",
  );
  const listNamesWithAction = (tagName: string, actionName: string): (string | undefined)[] =>
    listElements(application, tagName)
      .filter((element) =>
        listElements(element, "intent-filter", "action").some((action) => action["@name"] === actionName),
      )
      .map((element) => element["@name"]);

  assert.deepEqual(
    listNamesWithAction("receiver", "android.appwidget.action.APPWIDGET_UPDATE"),
    WIDGETS.map(({ name }) => `.widget.${name}`),
  );
  assert.deepEqual(listNamesWithAction("activity", "android.appwidget.action.APPWIDGET_CONFIGURE"), [
    ".WidgetConfigurationActivity",
  ]);
  assertFileExists(mainDirectory, "java/app/verimeteo/WidgetConfigurationActivity.java");
}

function checkAndroidProvider(mainDirectory: string, name: string): void {
  const resourceName = name.toLowerCase();
  const providerFile = readXmlFile(mainDirectory, `res/xml/widgetprovider_${resourceName}.xml`);
  const [provider] = listElements(providerFile, "appwidget-provider");

  assertFileExists(mainDirectory, `java/app/verimeteo/widget/${name}.java`);
  assert.equal(provider["@configure"], "app.verimeteo.WidgetConfigurationActivity");
  assert.equal(provider["@widgetCategory"], "home_screen|keyguard");
  assert.equal(provider["@resizeMode"], "horizontal|vertical");
  assert.equal(provider["@updatePeriodMillis"], "1800000");
  assert.equal(provider["@previewImage"], `@drawable/${resourceName}_preview`);

  for (const language of LANGUAGES) {
    const qualifier = language === "en" ? "" : `-${language}`;
    const strings = readFileSync(
      path.join(mainDirectory, `res/values${qualifier}/widget_strings.xml`),
      "utf8",
    );
    assert(strings.includes(`"${resourceName}_name"`), `${name} must have a name in ${language}`);
    assertFileExists(mainDirectory, `res/drawable${qualifier}-xhdpi/${resourceName}_preview.png`);
  }
}

function checkAppGroup(iosDirectory: string): void {
  for (const targetName of ["Verimeteo", IOS_TARGET_NAME]) {
    const entitlements = readPlistFile(iosDirectory, targetName, `${targetName}.entitlements`);
    assert.deepEqual(entitlements["com.apple.security.application-groups"], [APP_GROUP]);
    assert.equal(
      readPlistFile(iosDirectory, targetName, "Info.plist").ExpoWidgetsAppGroupIdentifier,
      APP_GROUP,
    );
  }
}

function checkIosSources(targetDirectory: string): void {
  const readTargetFile = (fileName: string): string =>
    readFileSync(path.join(targetDirectory, fileName), "utf8");
  const { strings } = JSON.parse(readTargetFile("Localizable.xcstrings"));

  assert.deepEqual(
    readTargetFile("index.swift").match(/\w+Widget(?=\(\))/g),
    WIDGETS.map(({ name }) => name),
  );
  assertFileExists(targetDirectory, "WeatherIcons.xcassets/clear.imageset/clear.png");

  for (const { name, lockScreenFamilies } of WIDGETS) {
    const source = readTargetFile(`${name}.swift`);
    const displayName = /\.configurationDisplayName\("(.+)"\)/.exec(source)?.[1] ?? "";
    const families = /\.supportedFamilies\((.+)\)/.exec(source)?.[1].match(/\w+/g);
    assert.deepEqual(families, ["systemSmall", "systemMedium", ...lockScreenFamilies]);
    assert.deepEqual(source.match(/(?<=case )\w+/g), definitions.slotIds);
    assert.deepEqual(Object.keys(strings[displayName].localizations), LANGUAGES);
  }
}

function checkIosTarget(projectDirectory: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const resources: { comment: string }[] = project.pbxResourcesBuildPhaseObj(
    project.findTargetKey(IOS_TARGET_NAME),
  ).files;

  assert.equal(
    project.pbxTargetByName(IOS_TARGET_NAME).productType,
    '"com.apple.product-type.app-extension"',
  );
  assert.deepEqual(
    resources.map((resource) => resource.comment),
    ["WeatherIcons.xcassets in Resources", "Localizable.xcstrings in Resources"],
  );
}

export function checkWidgets(projectDirectory: string): void {
  const mainDirectory = path.join(projectDirectory, "android/app/src/main");
  checkAndroidManifest(mainDirectory);
  for (const { name } of WIDGETS) checkAndroidProvider(mainDirectory, name);
  for (const fontName of Object.values(fonts))
    assertFileExists(mainDirectory, `assets/fonts/${fontName}.ttf`);

  checkIosTarget(projectDirectory);
  checkAppGroup(path.join(projectDirectory, "ios"));
  checkIosSources(path.join(projectDirectory, "ios", IOS_TARGET_NAME));
}
