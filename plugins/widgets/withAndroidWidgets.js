const { cpSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod, withPlugins, XML } = require("expo/config-plugins");
const definitions = require("../../src/config/widgets.json");

const FONT_WEIGHTS = ["300Light", "400Regular", "500Medium", "600SemiBold"];

// The shortest period that Android allows.
const UPDATE_PERIOD_MS = 30 * 60_000;

const MIN_SIZE = "110dp";
const DEFAULT_WIDTHS = {
  small: { minWidth: MIN_SIZE, targetCellWidth: 2 },
  medium: { minWidth: "250dp", targetCellWidth: 4 },
};

const WIDGETS = Object.entries(definitions.widgets).map(([kind, definition]) => ({
  ...definition,
  kind,
  resourceName: definition.name.toLowerCase(),
}));

const LIBRARY_OPTIONS = {
  fonts: FONT_WEIGHTS.map((weight) =>
    require.resolve(`@expo-google-fonts/poppins/${weight}/Poppins_${weight}.ttf`),
  ),
  widgets: WIDGETS.map(({ name, resourceName, defaultSize }) => ({
    name,
    label: `@string/${resourceName}_name`,
    ...DEFAULT_WIDTHS[defaultSize],
    minHeight: MIN_SIZE,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    widgetFeatures: "reconfigurable",
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

/** Writes the names, descriptions and preview images of one language. */
async function writeLanguageResources({ projectRoot, resourceDirectory, language, catalogue }) {
  const qualifier = language === "en" ? "" : `-${language}`;
  const strings = WIDGETS.flatMap(({ kind, resourceName }) =>
    ["name", "description"].map((key) => ({
      $: { name: `${resourceName}_${key}` },
      _: catalogue.kinds[kind][key],
    })),
  );
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, `values${qualifier}/widget_strings.xml`),
    xml: { resources: { string: strings } },
  });
  for (const { kind, resourceName } of WIDGETS) {
    cpSync(
      path.join(projectRoot, `assets/widgets/${language}/${kind}.png`),
      path.join(resourceDirectory, `drawable${qualifier}-xhdpi/${resourceName}_preview.png`),
    );
  }
}

/** Sets what the library has no option for: the lock screen, a minimum size and translated resources. */
async function extendProviderInfo(resourceDirectory, { resourceName }) {
  const xmlPath = path.join(resourceDirectory, `xml/widgetprovider_${resourceName}.xml`);
  const xml = await XML.readXMLAsync({ path: xmlPath });
  Object.assign(xml["appwidget-provider"].$, {
    "android:widgetCategory": "home_screen|keyguard",
    "android:minResizeWidth": MIN_SIZE,
    "android:description": `@string/${resourceName}_description`,
    "android:previewImage": `@drawable/${resourceName}_preview`,
  });
  await XML.writeXMLAsync({ path: xmlPath, xml });
}

function withWidgetResources(config, catalogues) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, "app/src/main/res");
      for (const [language, catalogue] of Object.entries(catalogues)) {
        await writeLanguageResources({ projectRoot, resourceDirectory, language, catalogue });
      }
      for (const widget of WIDGETS) await extendProviderInfo(resourceDirectory, widget);
      return modConfig;
    },
  ]);
}

exports.withAndroidWidgets = function withAndroidWidgets(config, catalogues) {
  // Mods run in reverse order, so the library has written its files by the time they are extended.
  return withPlugins(config, [
    [withWidgetResources, catalogues],
    ["react-native-android-widget", LIBRARY_OPTIONS],
  ]);
};
