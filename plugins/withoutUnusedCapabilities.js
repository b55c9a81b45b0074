const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");

/** expo-notifications and expo-widgets add the push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, but expo-background-task uses only `processing`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
