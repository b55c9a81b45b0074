import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { dependencies } from "../package.json";

// Lists the licence and the notice of each runtime library for the About screen.
// Run it after changing `dependencies`: npx tsx scripts/generateLicences.ts
const OUTPUT_PATH = "src/config/licences.generated.json";

/** Development dependencies whose artwork or data a generator copies into the app. */
const ASSET_PACKAGE_NAMES = ["@meteocons/svg-static", "d3-celestial"];

function readLibrary(name: string): { name: string; licence: string; notice: string } {
  const directory = path.join("node_modules", name);
  const readFile = (fileName: string): string => readFileSync(path.join(directory, fileName), "utf8");
  const { license } = JSON.parse(readFile("package.json"));
  if (typeof license !== "string") throw new Error(`Package "${name}" has no "license" field`);
  const noticeFileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  return { name, licence: license, notice: unwrapParagraphs(noticeFileNames.map(readFile).join("\n\n")) };
}

/** Joins the lines of each paragraph, because text wrapped at 80 columns breaks badly on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

const libraries = [...Object.keys(dependencies), ...ASSET_PACKAGE_NAMES].sort().map(readLibrary);
// Many libraries share one notice, which is stored once.
const notices = [...new Set(libraries.map(({ notice }) => notice))];
const output = {
  libraries: libraries.map(({ notice, ...library }) => ({
    ...library,
    noticeIndex: notices.indexOf(notice),
  })),
  notices,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 1)}\n`);
