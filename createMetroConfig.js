const { readdirSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Their loops run once per day of history, where an inlined `require` would be called on every iteration. */
const NON_INLINED_DIRECTORIES = ["src/domain", "src/utils"];

function buildInlineBlockList() {
  const filePaths = NON_INLINED_DIRECTORIES.map((name) => path.join(__dirname, name)).flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => path.join(directory, fileName)),
  );
  return Object.fromEntries(filePaths.map((filePath) => [filePath, true]));
}

/** Creates the Metro configuration for the entry in `projectRoot`: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // A module is evaluated at its first use, so a launch skips unopened screens and a background launch skips all.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList: buildInlineBlockList() } },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
