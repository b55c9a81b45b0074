const { withPlugins } = require("expo/config-plugins");
const { withAndroidWidgets } = require("./widgets/withAndroidWidgets");
const { withIosWidgets } = require("./widgets/withIosWidgets");
const { withoutWidgetBackup } = require("./widgets/withoutWidgetBackup");
const { withPrivateWidgetImages } = require("./widgets/withPrivateWidgetImages");

module.exports = function withWidgets(config) {
  // The widget pickers of both systems show the names that the app's own catalogues have.
  const catalogues = Object.fromEntries(
    Object.keys(config.locales).map((language) => [
      language,
      require(`../src/i18n/catalogues/${language}/widgets.json`),
    ]),
  );
  return withPlugins(config, [
    [withAndroidWidgets, catalogues],
    [withIosWidgets, catalogues],
    withPrivateWidgetImages,
    withoutWidgetBackup,
  ]);
};
