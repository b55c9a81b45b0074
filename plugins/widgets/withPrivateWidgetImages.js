const { cpSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require("expo/config-plugins");

const LIBRARY_PROVIDER_CLASS = "com.reactnativeandroidwidget.RNWidgetImageProvider";
const PROVIDER_CLASS = "app.verimeteo.widgetimages.WidgetImageProvider";

function withProviderSource(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const javaDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/java");
      cpSync(
        path.join(__dirname, "WidgetImageProvider.java"),
        `${path.join(javaDirectory, ...PROVIDER_CLASS.split("."))}.java`,
      );
      return modConfig;
    },
  ]);
}

function withProviderDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherProviders = (application.provider ?? []).filter(
      (provider) => ![LIBRARY_PROVIDER_CLASS, PROVIDER_CLASS].includes(provider.$["android:name"]),
    );
    application.provider = [
      ...otherProviders,
      { $: { "android:name": LIBRARY_PROVIDER_CLASS, "tools:node": "remove" } },
      {
        $: {
          "android:name": PROVIDER_CLASS,
          "android:authorities": "${applicationId}.rnwidget.imageprovider",
          "android:exported": "true",
        },
      },
    ];
    return modConfig;
  });
}

/** Replaces react-native-android-widget's image provider, which lets every installed app read the widgets. */
function withPrivateWidgetImages(config) {
  return withPlugins(config, [withProviderSource, withProviderDeclaration]);
}

module.exports = { withPrivateWidgetImages };
