const { withEntitlementsPlist } = require("expo/config-plugins");

/** Removes the push entitlement that expo-notifications and expo-widgets add. Every notification is local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
