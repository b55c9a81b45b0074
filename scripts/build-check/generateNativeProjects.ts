import { cpSync, mkdtempSync, readdirSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "../runExpo";

const EXCLUDED_NAMES = ["node_modules", "android", "ios", "build", "screenshots"];

/** Runs prebuild on a temporary copy of the project, and returns its directory. */
export function generateNativeProjects(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "verimeteo-prebuild-"));
  for (const name of readdirSync(".").filter(
    (entry) => !entry.startsWith(".") && !EXCLUDED_NAMES.includes(entry),
  )) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"), "junction");
  // The config plugin of react-native-android-widget writes relative to the working directory.
  runExpo(["prebuild", "--no-install"], {}, projectDirectory);
  return projectDirectory;
}
