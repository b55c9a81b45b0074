import { execFileSync } from "node:child_process";
import { buildSync } from "esbuild";

// Writes assets/widgets from the Android layouts. They import images and React Native, so they are bundled for Node.
const BUNDLE_PATH = "build/renderWidgetPreviews.js";

buildSync({
  entryPoints: ["scripts/widget-previews/renderPreviews.ts"],
  outfile: BUNDLE_PATH,
  bundle: true,
  platform: "node",
  jsx: "automatic",
  alias: { "react-native": "react-native-web" },
  external: ["playwright-core", "react-native-web"],
  loader: { ".png": "dataurl" },
  logLevel: "error",
});
execFileSync(process.execPath, [BUNDLE_PATH], { stdio: "inherit" });
