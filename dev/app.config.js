const { expo } = require("../app.json");

// The native project comes from the root configuration; this one only describes the dev bundle.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
