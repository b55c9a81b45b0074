const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    if let groupIdentifier = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
       let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupIdentifier) {
      var libraryDirectory = container.appendingPathComponent("Library")
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? libraryDirectory.setResourceValues(resourceValues)
    }`;

/** Excludes the app group's preferences, in which expo-widgets keeps the widgets' texts, from iOS backups. */
function withoutWidgetBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: "widget-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

module.exports = { withoutWidgetBackup };
