import { readFileSync } from "node:fs";
import path from "node:path";

export function readSampleBytes(relativePath: string): Buffer {
  return readFileSync(path.join(process.env.SAMPLES_DIRECTORY ?? "", relativePath));
}

export function readSampleJson(relativePath: string): unknown {
  return JSON.parse(readSampleBytes(relativePath).toString());
}
