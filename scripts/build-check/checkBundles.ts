import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { runExpo } from "../runExpo";

const OUTPUT_DIRECTORY = path.resolve("build/export");
const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 9_000_000;
const HERMES_MAGIC_HEX = "c61fbc03c103191f";

/** Exports the production entry as Hermes bytecode, and checks its size and its sources. */
export function checkBundles(): void {
  runExpo(["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const bytecode = readFileSync(bundlePath);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
    const projectSources = sources.filter((source) => !source.includes("node_modules"));

    assert.equal(
      bytecode.subarray(0, 8).toString("hex"),
      HERMES_MAGIC_HEX,
      `${bundlePath} must be Hermes bytecode`,
    );
    assert(
      bytecode.length <= MAX_BYTECODE_BYTES,
      `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecode.length}`,
    );
    assert(projectSources.includes("/registerApp.tsx"), `${platform} sources must include /registerApp.tsx`);
    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|tests|scripts)\//.test(source)),
      [],
      `${platform} bundle must contain no development code`,
    );
    console.log(
      `${platform}: ${bytecode.length} bytes of bytecode from ${sources.length} modules, none from dev/`,
    );
  }
}
