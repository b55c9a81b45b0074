const { cpSync, readdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod, withInfoPlist, withPlugins, withXcodeProject } = require("expo/config-plugins");
const definitions = require("../../src/config/widgets.json");

const TARGET_NAME = "ExpoWidgetsTarget";
const ICON_CATALOGUE = { fileName: "WeatherIcons.xcassets", fileType: "folder.assetcatalog" };
const STRING_CATALOGUE = { fileName: "Localizable.xcstrings", fileType: "text.json.xcstrings" };

function listSlots(catalogue) {
  return definitions.slotIds.map((value, index) => ({
    value,
    name: catalogue.slotName.replace("{{number}}", index + 1),
  }));
}

function buildLibraryOptions(appId, catalogue) {
  const slot = {
    type: "enum",
    title: catalogue.place,
    values: listSlots(catalogue),
    default: definitions.slotIds[0],
  };
  return {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: Object.entries(definitions.widgets).map(([kind, { name, lockScreenFamilies }]) => ({
      name,
      displayName: catalogue.kinds[kind].name,
      description: catalogue.kinds[kind].description,
      ios: {
        supportedFamilies: ["systemSmall", "systemMedium", ...lockScreenFamilies],
        contentMarginsDisabled: true,
        configuration: { title: catalogue.kinds[kind].name, parameters: { slot } },
      },
    })),
  };
}

/** Lists the texts that iOS itself shows, in the same order for every language. */
function listSystemTexts(catalogue) {
  return [
    catalogue.place,
    ...listSlots(catalogue).map((slot) => slot.name),
    ...Object.keys(definitions.widgets).flatMap((kind) => [
      catalogue.kinds[kind].name,
      catalogue.kinds[kind].description,
    ]),
  ];
}

/** The generated Swift holds the English texts, which are the keys of the string catalogue. */
function writeStringCatalogue(targetDirectory, catalogues) {
  const entries = listSystemTexts(catalogues.en).map((englishText, index) => {
    const localizations = Object.entries(catalogues).map(([language, catalogue]) => [
      language,
      { stringUnit: { state: "translated", value: listSystemTexts(catalogue)[index] } },
    ]);
    return [englishText, { localizations: Object.fromEntries(localizations) }];
  });
  writeFileSync(
    path.join(targetDirectory, STRING_CATALOGUE.fileName),
    JSON.stringify({ version: "1.0", sourceLanguage: "en", strings: Object.fromEntries(entries) }),
  );
}

function writeIconCatalogue(targetDirectory, iconDirectory) {
  for (const filename of readdirSync(iconDirectory).filter((name) => name.endsWith(".png"))) {
    const imageSetDirectory = path.join(
      targetDirectory,
      ICON_CATALOGUE.fileName,
      `${path.parse(filename).name}.imageset`,
    );
    cpSync(path.join(iconDirectory, filename), path.join(imageSetDirectory, filename));
    writeFileSync(
      path.join(imageSetDirectory, "Contents.json"),
      JSON.stringify({ images: [{ filename, idiom: "universal" }], info: { version: 1, author: "expo" } }),
    );
  }
}

function withResourceFiles(config, catalogues) {
  return withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
      writeStringCatalogue(targetDirectory, catalogues);
      writeIconCatalogue(targetDirectory, path.join(projectRoot, "assets/weather"));
      return modConfig;
    },
  ]);
}

/** The library gives its target no resources phase. */
function withResourcesBuildPhase(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    if (project.hasFile(ICON_CATALOGUE.fileName)) return modConfig;
    const target = project.findTargetKey(TARGET_NAME);
    const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", target);
    for (const { fileName, fileType } of [ICON_CATALOGUE, STRING_CATALOGUE]) {
      const fileReference = project.addFile(fileName, groupKey, { lastKnownFileType: fileType });
      const buildFile = { ...fileReference, uuid: project.generateUuid(), target };
      project.addToPbxBuildFileSection(buildFile);
      project.addToPbxResourcesBuildPhase(buildFile);
    }
    return modConfig;
  });
}

/** The library declares Live Activities, of which the app has none. */
function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

exports.withIosWidgets = function withIosWidgets(config, catalogues) {
  // Mods run in reverse order, so the library has created its target by the time it is extended.
  return withPlugins(config, [
    [withResourceFiles, catalogues],
    withResourcesBuildPhase,
    withoutLiveActivities,
    ["expo-widgets", buildLibraryOptions(config.ios.bundleIdentifier, catalogues.en)],
  ]);
};
