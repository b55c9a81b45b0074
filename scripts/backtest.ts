import { readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { sort } from "d3-array";
import { buildForecastKey, calibrateForecasts } from "@/domain/reliability";
import { parseVerificationCsv } from "./backtest/parseVerificationCsv";
import { scorePredictions, WARM_UP_DAY_COUNT } from "./backtest/scorePredictions";

const USAGE = "npm run backtest -- FILE.csv [--json]";

function runBacktest(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: "boolean" } },
  });
  if (positionals.length !== 1) throw new Error(`expected one file. Usage: ${USAGE}`);
  // npm starts a script in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", positionals[0]);
  const { forecasts, observations } = parseVerificationCsv(new TextDecoder().decode(readFileSync(filePath)));
  const predictions = calibrateForecasts(forecasts, observations);

  if (options.json) {
    const rows = predictions.map(({ forecast: { targetDate, leadDays }, tMax, tMin }) => ({
      targetDate,
      leadDays,
      tMax,
      tMin,
    }));
    console.log(JSON.stringify(sort(rows, buildForecastKey)));
    return;
  }
  const scores = scorePredictions(predictions, observations);
  if (!scores.all)
    throw new Error(
      `no best_match row after the first ${WARM_UP_DAY_COUNT} days has an observation to score`,
    );
  console.table(scores);
}

try {
  runBacktest();
} catch (error) {
  console.error(`Cannot run the backtest: ${(error as Error).message}`);
  process.exitCode = 1;
}
