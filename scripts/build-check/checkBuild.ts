import { rmSync } from "node:fs";
import { checkAndroidProject } from "./checkAndroidProject";
import { checkBundles } from "./checkBundles";
import { checkIosProject } from "./checkIosProject";
import { checkWidgets } from "./checkWidgets";
import { generateNativeProjects } from "./generateNativeProjects";

const projectDirectory = generateNativeProjects();
try {
  checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  checkWidgets(projectDirectory);
  console.log("The generated Android and iOS projects are as expected");
} finally {
  rmSync(projectDirectory, { recursive: true });
}

if (!process.argv.includes("--skip-bundles")) checkBundles();
