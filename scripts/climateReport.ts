import { readFileSync } from "node:fs";
import { z } from "zod";
import { buildClimateReport } from "./climate-report/buildClimateReport";

const [archivePath] = process.argv.slice(2);
if (!archivePath) {
  console.error("Usage: npm run climate-report -- FILE.json");
  process.exit(2);
}

try {
  // TextDecoder drops the byte order mark that some editors add.
  const body: unknown = JSON.parse(new TextDecoder().decode(readFileSync(archivePath)));
  console.log(JSON.stringify(buildClimateReport(body), null, 1));
} catch (error) {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
  console.error(`Cannot read "${archivePath}" as an Open-Meteo archive response:\n${cause}`);
  process.exitCode = 1;
}
