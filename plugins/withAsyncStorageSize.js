const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_NAME = "AsyncStorage_db_size_in_MB";

// Android's default of 6 MB holds the history of about three places.
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter((property) => property.key !== PROPERTY_NAME);
    modConfig.modResults = [
      ...otherProperties,
      { type: "property", key: PROPERTY_NAME, value: String(DATABASE_SIZE_MB) },
    ];
    return modConfig;
  });
};
