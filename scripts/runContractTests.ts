import { existsSync } from "node:fs";
import path from "node:path";
import { run as runJest } from "jest";

const [samplesDirectory, ...jestArguments] = process.argv.slice(2);

if (!samplesDirectory || !existsSync(samplesDirectory)) {
  console.error(
    `Usage: npm run test:contract -- DIRECTORY. DIRECTORY must exist, received "${samplesDirectory ?? ""}"`,
  );
  process.exit(2);
}

process.env.SAMPLES_DIRECTORY = path.resolve(samplesDirectory);
process.env.JEST_SUITE = "contract";
void runJest(jestArguments);
