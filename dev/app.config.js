const { existsSync } = require("node:fs");
const path = require("node:path");
const { getConfig } = require("expo/config");

const ROOT_DIRECTORY = path.join(__dirname, "..");
const ENV_FILE = path.join(ROOT_DIRECTORY, ".env");

// Expo looks for .env only in the project that it serves, which is dev/.
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const { exp: expo } = getConfig(ROOT_DIRECTORY, { skipPlugins: true });

// The native project comes from the root configuration; this one only describes the dev bundle.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  // A development build reads `extra` from the served manifest, and shows no map without its settings.
  extra: expo.extra,
  platforms: ["ios", "android", "web"],
};
